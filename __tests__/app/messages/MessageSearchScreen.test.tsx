import { screen, waitFor } from '@testing-library/react-native';

import { lightColors } from '@/theme/colors';

import { buildConversation, buildMessage } from '../../support/fixtures/conversations';
import { StubServer } from '../../support/StubServer';
import { fillField, pressButton, pressTab } from '../../support/TestPhone';

const MESSAGE = buildMessage(7, { body: 'The gate is open' });

let server: StubServer;

beforeEach(() => {
  server = new StubServer();
  server.stubRoute('get', '/conversations/{conversation_id}', () => buildConversation());
  server.stubRoute('get', '/messages/{message_id}', () => buildMessage(1, { id: 'root' }));
});

async function searchMessages(...matches: (typeof MESSAGE)[]) {
  server.stubRoute('get', '/messages/search', () => ({
    items: matches.map((match) => ({
      ...match,
      conversationKind: 'channel' as const,
      conversationTitle: 'operations',
    })),
    nextCursor: null,
  }));
  await server.launchApp();
  await pressTab('Messages');
  await fillField('Search', 'GAT');
  await pressButton('Search messages for “GAT”');
}

test('the matching word is highlighted', async () => {
  await searchMessages(MESSAGE);

  expect(await screen.findByText('gate')).toHaveStyle({ backgroundColor: lightColors.warningTint });
});

test('a search without results says so', async () => {
  await searchMessages();

  expect(await screen.findByText('No messages found')).toBeOnTheScreen();
});

test.each([
  [null, '/conversations/{conversation_id}/messages'],
  ['root', '/messages/{message_id}/replies'],
] as const)('a result with threadRootId=%s opens %s at the message', async (threadRootId, path) => {
  const message = { ...MESSAGE, threadRootId };
  const listMessages = server.stubRoute('get', path, () => ({
    items: [message],
    nextCursor: null,
    previousCursor: null,
  }));
  await searchMessages(message);

  await pressButton(/The gate is open/);

  await waitFor(() =>
    expect(listMessages.mock.calls[0]?.[0].url.searchParams.get('around')).toBe('7'),
  );
});
