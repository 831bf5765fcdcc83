import { screen, waitFor } from '@testing-library/react-native';

import type { Attachment } from '@/services/attachments/types';

import { buildAttachment } from '../../support/fixtures/attachments';
import { buildConversation, buildMessage } from '../../support/fixtures/conversations';
import { createErrorResponse, StubServer } from '../../support/StubServer';
import { pressButton, pressTab } from '../../support/TestPhone';

const PHOTO = buildAttachment({
  kind: 'image',
  fileName: 'dock.jpg',
  mime: 'image/jpeg',
  width: 1600,
  height: 1200,
  thumbnailUrl: '/attachments/attachment-1/thumbnail',
});

function createServer(attachment: Attachment) {
  const server = new StubServer();
  const conversation = buildConversation({
    lastSequenceNumber: 1,
    lastReadSequenceNumber: 1,
    revision: 1,
  });
  server.stubRoute('get', '/conversations', () => ({ items: [conversation], nextCursor: null }));
  server.stubRoute('get', '/conversations/{conversation_id}', () => conversation);
  server.stubRoute('get', '/conversations/{conversation_id}/messages', () => ({
    items: [buildMessage(1, { attachments: [attachment] })],
    nextCursor: null,
    previousCursor: null,
  }));
  const respond = () => new Response('content');
  const getContent = server.stubRoute('get', '/attachments/{attachment_id}', respond);
  const getThumbnail = server.stubRoute('get', '/attachments/{attachment_id}/thumbnail', respond);
  return { server, getContent, getThumbnail };
}

async function launchIntoConversation(server: StubServer) {
  const phone = await server.launchApp();
  await pressTab('Messages');
  await pressButton(/^operations/);
  return phone;
}

test('a failed file download can be retried', async () => {
  const { server, getContent } = createServer(buildAttachment());
  getContent.mockReturnValueOnce(createErrorResponse(429, 'rate_limited'));
  const phone = await launchIntoConversation(server);
  await pressButton(/PDF · 184 KB/);

  await pressButton(/Couldn't download/);

  await waitFor(() => expect(phone.sharedFiles).toMatchObject([{ fileName: 'Shift plan.pdf' }]));
});

test('a failed thumbnail can be reloaded', async () => {
  const { server, getThumbnail } = createServer(PHOTO);
  getThumbnail.mockReturnValueOnce(createErrorResponse(429, 'rate_limited'));
  await launchIntoConversation(server);

  await pressButton('Reload photo dock.jpg');

  expect(
    await screen.findByRole('button', { name: 'Photo dock.jpg', busy: false }),
  ).toBeOnTheScreen();
});

test('a photo can be shared from the viewer', async () => {
  const phone = await launchIntoConversation(createServer(PHOTO).server);
  await pressButton('Photo dock.jpg');

  await pressButton('Share');

  await waitFor(() => expect(phone.sharedFiles).toMatchObject([{ fileName: 'dock.jpg' }]));
});
