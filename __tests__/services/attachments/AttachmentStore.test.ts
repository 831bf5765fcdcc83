import { NetworkError } from '@/services/api/errors';
import { prepareAsset } from '@/services/attachments/prepareAsset';
import { deleteServerData } from '@/services/servers/deleteServerData';
import { openServerSession } from '@/services/servers/openServerSession';
import type { ServerProfile } from '@/services/servers/profileStore';
import type { ServerSession } from '@/services/servers/ServerSession';

import { buildAttachment, PHOTO_ASSET } from '../../support/fixtures/attachments';
import { createErrorResponse, StubServer } from '../../support/StubServer';
import type { TestPhone } from '../../support/TestPhone';

let server: StubServer;
let phone: TestPhone;
let profile: ServerProfile;
let session: ServerSession;
let onRevoked: jest.Mock;

beforeEach(async () => {
  server = new StubServer();
  onRevoked = jest.fn();
  ({ phone, profile } = await server.enrollPhone());
  session = await openServerSession(profile, phone, onRevoked);
});

afterEach(() => session.dispose());

function stubDownload(respond = async () => new Response('content')) {
  return server.stubRoute('get', '/attachments/{attachment_id}', respond);
}

function downloadFile() {
  return session.attachments.downloadAttachment(buildAttachment(), 'content');
}

async function importPhoto() {
  return session.attachments.importAsset(await prepareAsset(PHOTO_ASSET, phone.mediaPicker));
}

test('a cached file is not downloaded again', async () => {
  const download = stubDownload();

  await downloadFile();
  await downloadFile();

  expect(download).toHaveBeenCalledTimes(1);
});

test('a download that completes after the session has closed is not stored', async () => {
  stubDownload(async () => {
    await session.dispose();
    return new Response('content');
  });

  await expect(downloadFile()).rejects.toThrow(NetworkError);
  expect(phone.files.entries.size).toBe(0);
});

test.each([
  ["a captive portal's page", '<html>', { 'Content-Type': 'text/html' }],
  ['a truncated body', 'cont', { 'Content-Length': '7' }],
])('%s is not stored as the file', async (_name, body, headers) => {
  stubDownload(async () => new Response(body, { headers }));

  await expect(downloadFile()).rejects.toThrow(NetworkError);
  expect(phone.files.entries.size).toBe(0);
});

test('a download detects a revocation', async () => {
  stubDownload(async () => createErrorResponse(401, 'device_revoked'));

  await expect(downloadFile()).rejects.toThrow('device_revoked');
  expect(onRevoked).toHaveBeenCalled();
});

test("a wipe deletes only that server's files", async () => {
  stubDownload();
  await downloadFile();
  await importPhoto();
  phone.files.writeFile(
    { serverId: 'other', directory: 'downloads', path: 'file' },
    new Uint8Array(1),
  );

  await deleteServerData(profile, phone);

  expect([...phone.files.entries.keys()]).toEqual(['other/downloads/file']);
});

test('a picked file that was never sent is deleted by the next session', async () => {
  await importPhoto();
  await session.dispose();

  session = await openServerSession(profile, phone, onRevoked);

  expect(phone.files.entries.size).toBe(0);
});

test('a file that the outbox references is not deleted as an orphan', async () => {
  const file = await importPhoto();

  session.attachments.deleteOrphanedFiles([file]);

  expect(phone.files.entries.size).toBe(1);
});

test('an upload is signed again after its token is refused', async () => {
  const upload = server.stubRoute('post', '/uploads', () => buildAttachment());
  upload.mockReturnValueOnce(createErrorResponse(401, 'token_invalid'));

  const attachment = await session.attachments.uploadFile(await importPhoto());

  expect(attachment.id).toBe('attachment-1');
});
