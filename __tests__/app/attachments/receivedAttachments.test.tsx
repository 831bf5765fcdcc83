import { screen, waitFor } from '@testing-library/react-native';

import type { Attachment } from '@/services/attachments/types';

import { createChannelServer, launchIntoConversation } from '../../support/conversationScreen';
import { buildAttachment } from '../../support/fixtures/attachments';
import { buildMessage } from '../../support/fixtures/conversations';
import { createErrorResponse } from '../../support/StubServer';
import { pressButton } from '../../support/TestPhone';

const PHOTO = buildAttachment({
  kind: 'image',
  fileName: 'dock.jpg',
  mime: 'image/jpeg',
  width: 1600,
  height: 1200,
  thumbnailUrl: '/attachments/attachment-1/thumbnail',
});

function createServer(attachment: Attachment) {
  const { server } = createChannelServer([buildMessage(1, { attachments: [attachment] })]);
  const respond = () => new Response('content');
  const getContent = server.stubRoute('get', '/attachments/{attachment_id}', respond);
  const getThumbnail = server.stubRoute('get', '/attachments/{attachment_id}/thumbnail', respond);
  return { server, getContent, getThumbnail };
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
