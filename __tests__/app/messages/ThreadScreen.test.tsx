import { screen } from '@testing-library/react-native';

import { createChannelServer, launchIntoConversation } from '../../support/conversationScreen';
import { buildMessage } from '../../support/fixtures/conversations';
import { buildMessagePage } from '../../support/fixtures/timelines';
import { createErrorResponse } from '../../support/StubServer';
import { pressButton } from '../../support/TestPhone';

const REPLIES_PATH = '/messages/{message_id}/replies';
const ROOT = buildMessage(1, { replyCount: 1 });
const REPLY = buildMessage(2, { threadRootId: ROOT.id });

test('replies that fail to load show an error, and load after a retry', async () => {
  const { server } = createChannelServer([ROOT]);
  server.stubRoute('get', '/messages/{message_id}', () => ROOT);
  server.stubRoute('get', REPLIES_PATH, () => createErrorResponse(500, 'internal_error'));
  await launchIntoConversation(server);
  await pressButton(/1 reply/);
  await screen.findByText("Couldn't load this");
  server.stubRoute('get', REPLIES_PATH, () => buildMessagePage([REPLY]));

  await pressButton('Try again');

  expect(await screen.findByText('Message 2')).toBeOnTheScreen();
});
