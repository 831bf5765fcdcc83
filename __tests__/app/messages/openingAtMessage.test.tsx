import { screen, userEvent } from '@testing-library/react-native';

import {
  createChannelServer,
  launchIntoConversation,
  MESSAGES_PATH,
  sendText,
} from '../../support/conversationScreen';
import { buildMessage } from '../../support/fixtures/conversations';
import { buildMessagePage, buildMessageRange } from '../../support/fixtures/timelines';
import { pressButton } from '../../support/TestPhone';

const SEARCH_RESULT = {
  ...buildMessage(7),
  conversationKind: 'channel',
  conversationTitle: 'operations',
} as const;

beforeEach(async () => {
  const { server } = createChannelServer(buildMessageRange(500, 501));
  server.stubRoute('get', '/messages/search', () => ({ items: [SEARCH_RESULT], nextCursor: null }));
  server.stubRoute('get', MESSAGES_PATH, ({ url }) => {
    return url.searchParams.get('around') === '7'
      ? buildMessagePage(buildMessageRange(6, 40), { previousCursor: 'newer' })
      : buildMessagePage(buildMessageRange(500, 501));
  });
  await launchIntoConversation(server);
  await pressButton('Search in conversation');
  await userEvent.paste(await screen.findByRole('searchbox'), 'Message');
  await pressButton(/Message 7/);
});

test('a search result opens among the messages around it', async () => {
  expect(await screen.findByText('Message 8')).toBeOnTheScreen();
  expect(screen.queryByText('Message 501')).not.toBeOnTheScreen();
});

test('Jump to latest leaves a search result for the newest messages', async () => {
  await pressButton('Jump to latest');

  expect(await screen.findByText('Message 501')).toBeOnTheScreen();
});

test('sending from a search result shows the newest messages', async () => {
  await screen.findByText('Message 8');

  await sendText('Hello');

  expect(await screen.findByText('Message 501')).toBeOnTheScreen();
});
