import { describeAttachmentError } from '@/services/attachments/describeAttachmentError';
import { pickFiles } from '@/services/attachments/pickFiles';
import type { AttachmentSource } from '@/services/attachments/types';
import type { PickedAsset } from '@/services/native/MediaPicker';
import { openServerSession } from '@/services/servers/openServerSession';
import type { ServerSession } from '@/services/servers/ServerSession';

import { buildDocumentAsset, PHOTO_ASSET } from '../../support/fixtures/attachments';
import { StubServer } from '../../support/StubServer';
import type { TestPhone } from '../../support/TestPhone';

let phone: TestPhone;
let session: ServerSession;

beforeEach(async () => {
  const enrollment = await new StubServer().enrollPhone();
  phone = enrollment.phone;
  session = await openServerSession(enrollment.profile, phone, jest.fn());
});

afterEach(() => session.dispose());

async function pickAssets(assets: PickedAsset[], source: AttachmentSource = 'documents') {
  const { mediaPicker } = phone;
  mediaPicker.assets = assets;
  const { files, errors } = await pickFiles(source, {
    attachments: session.attachments,
    mediaPicker,
    maxCount: 10,
  });
  return { files, messages: errors.map(describeAttachmentError) };
}

test.each([
  [25 * 1024 ** 2, []],
  [25 * 1024 ** 2 + 1, ['“Scan.pdf” is too large. Files can be up to 25 MB.']],
])('a file of %d bytes gives the messages %j', async (sizeBytes, expectedMessages) => {
  jest.spyOn(phone.files, 'moveFile').mockResolvedValue(sizeBytes);

  const { messages } = await pickAssets([buildDocumentAsset('Scan.pdf')]);

  expect(messages).toEqual(expectedMessages);
});

test('a refused file is deleted and the others are kept', async () => {
  const result = await pickAssets([
    buildDocumentAsset('Empty.pdf', ''),
    buildDocumentAsset('Plan.pdf'),
  ]);

  expect(result).toMatchObject({
    files: [{ fileName: 'Plan.pdf' }],
    messages: ['“Empty.pdf” is empty.'],
  });
  expect(phone.files.entries.size).toBe(1);
});

test('only the first 10 files are attached', async () => {
  const { files, messages } = await pickAssets(Array(12).fill(PHOTO_ASSET));

  expect(files).toHaveLength(10);
  expect(messages).toEqual(['You can attach up to 10 files.']);
});

test('an image over 50 megapixels is refused', async () => {
  phone.mediaPicker.imageSize = { width: 10_000, height: 5001 };

  const { messages } = await pickAssets([PHOTO_ASSET]);

  expect(messages).toEqual(['“dock.png” is too large. Photos can be up to 50 megapixels.']);
});

test('an image that cannot be decoded is refused', async () => {
  jest.spyOn(phone.mediaPicker, 'measureImage').mockRejectedValue(new Error('Decoding failed'));

  const { messages } = await pickAssets([PHOTO_ASSET]);

  expect(messages).toEqual(["“dock.png” is damaged and can't be opened as a photo."]);
});

test('a HEIC photo becomes a JPEG of at most 2048 px', async () => {
  const resizeImage = jest.spyOn(phone.mediaPicker, 'resizeImage');

  const { files } = await pickAssets([
    { ...PHOTO_ASSET, fileName: 'IMG_1.HEIC', mime: 'image/heic' },
  ]);

  expect(files).toMatchObject([{ kind: 'image', fileName: 'IMG_1.jpg', mime: 'image/jpeg' }]);
  expect(resizeImage).toHaveBeenCalledWith(PHOTO_ASSET.uri, {
    maxEdgeLength: 2048,
    format: 'jpeg',
  });
});

test('a denied camera permission is explained', async () => {
  phone.hasCameraPermission = false;

  const message = await pickAssets([PHOTO_ASSET], 'camera').catch(describeAttachmentError);

  expect(message).toBe(
    "To take a photo, allow Staffroom to use the camera in your phone's settings.",
  );
});
