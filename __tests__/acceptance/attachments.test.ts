import { describeAttachmentError } from '@/services/attachments/describeAttachmentError';
import { prepareAsset } from '@/services/attachments/prepareAsset';
import type { PickedAsset } from '@/services/native/MediaPicker';
import { openServerSession } from '@/services/servers/openServerSession';
import { loadProfileStore } from '@/services/servers/profileStore';
import type { ServerSession } from '@/services/servers/ServerSession';

import { buildDocumentAsset } from '../support/fixtures/attachments';
import { createUser, enrollUser } from '../support/realServer';
import { TestPhone } from '../support/TestPhone';

let phone: TestPhone;
let session: ServerSession;

beforeEach(async () => {
  phone = new TestPhone();
  await enrollUser(await createUser(), phone);
  const [profile] = (await loadProfileStore(phone.keyValueStore)).getState();
  session = await openServerSession(profile!, phone, jest.fn());
});

afterEach(() => session.dispose());

async function uploadAsset(asset: PickedAsset) {
  const file = await session.attachments.importAsset(await prepareAsset(asset, phone.mediaPicker));
  return session.attachments.uploadFile(file);
}

test.each(['Отчёт.pdf', '测试.txt', 'İzin Formu ığş.pdf', "Q&A #1 + Ann's.pdf"])(
  '%s keeps its name and content from the upload to the share sheet',
  async (fileName) => {
    const attachment = await uploadAsset(buildDocumentAsset(fileName, 'Shift plan'));

    await session.attachments.shareAttachment(attachment);

    expect(attachment.fileName).toBe(fileName);
    expect(phone.sharedFiles).toMatchObject([{ fileName, mime: 'application/pdf' }]);
    expect(new TextDecoder().decode(phone.sharedFiles[0]?.bytes)).toBe('Shift plan');
  },
);

test("the server's refusal of a corrupt image is explained", async () => {
  const asset = { ...buildDocumentAsset('photo.jpg'), mime: 'image/jpeg' };

  const message = await uploadAsset(asset).catch(describeAttachmentError);

  expect(message).toBe("A file is damaged and can't be opened as a photo.");
});
