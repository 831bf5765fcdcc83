import { screen, waitFor } from '@testing-library/react-native';

import { setAppState } from '../../support/appState';
import {
  createChannelServer,
  emitEvent,
  launchIntoConversation,
  MESSAGES_PATH,
} from '../../support/conversationScreen';
import { createDeferred } from '../../support/createDeferred';
import { buildMessage } from '../../support/fixtures/conversations';
import { buildMessagePage, buildMessageRange } from '../../support/fixtures/timelines';
import type { StubServer } from '../../support/StubServer';
import { pressButton } from '../../support/TestPhone';

function listReadPositions(markRead: jest.Mock) {
  return markRead.mock.calls.map(([call]) => call.body.sequenceNumber);
}

async function receiveMessage(server: StubServer, sequenceNumber: number) {
  await emitEvent(server, 'message.created', buildMessage(sequenceNumber));
  await screen.findByText(`Message ${sequenceNumber}`, { includeHiddenElements: true });
}

test('opening a conversation marks it as read up to its newest message', async () => {
  const { server, markRead } = createChannelServer(buildMessageRange(1, 3), {
    unreadCount: 2,
    lastReadSequenceNumber: 1,
  });

  await launchIntoConversation(server);

  await waitFor(() => expect(listReadPositions(markRead)).toEqual([3]));
});

test('the messages that arrive during one read call share the next call', async () => {
  const { server, conversation, markRead } = createChannelServer(buildMessageRange(1, 1));
  const response = createDeferred<typeof conversation>();
  markRead.mockReturnValueOnce(response.promise);
  await launchIntoConversation(server);
  await screen.findByText('Message 1');

  for (const sequenceNumber of [2, 3, 4, 5]) await receiveMessage(server, sequenceNumber);
  response.resolve(conversation);

  await waitFor(() => expect(listReadPositions(markRead)).toEqual([2, 5]));
});

test('a message that follows missed ones fetches them', async () => {
  const { server } = createChannelServer(buildMessageRange(1, 1));
  await launchIntoConversation(server);
  await screen.findByText('Message 1');
  server.stubRoute('get', MESSAGES_PATH, () => buildMessagePage(buildMessageRange(1, 3)));

  await receiveMessage(server, 3);

  expect(await screen.findByText('Message 2')).toBeOnTheScreen();
});

test('the New divider precedes the first unread message', async () => {
  const { server } = createChannelServer(buildMessageRange(1, 3), {
    unreadCount: 2,
    lastReadSequenceNumber: 1,
  });

  await launchIntoConversation(server);
  await screen.findByText('New');

  expect(screen.getByTestId('message-list')).toHaveTextContent(/NewOHOmar Haddad[\d:]+Message 2/);
});

test('a message that arrives in the background is marked as read only on return', async () => {
  const { server, markRead } = createChannelServer(buildMessageRange(1, 1));
  await launchIntoConversation(server);
  await screen.findByText('Message 1');
  server.stubRoute('get', MESSAGES_PATH, () => buildMessagePage(buildMessageRange(1, 3)));

  await setAppState('background');
  await receiveMessage(server, 2);
  await receiveMessage(server, 3);
  await setAppState('active');

  await waitFor(() => expect(listReadPositions(markRead)).toEqual([3]));
});

test('a message that arrives under another screen is marked as read only on return', async () => {
  const { server, markRead } = createChannelServer(buildMessageRange(1, 1));
  await launchIntoConversation(server);
  await screen.findByText('Message 1');
  server.stubRoute('get', MESSAGES_PATH, () => buildMessagePage(buildMessageRange(1, 3)));

  await pressButton('Search in conversation');
  await receiveMessage(server, 2);
  await receiveMessage(server, 3);
  await pressButton('Back');

  await waitFor(() => expect(listReadPositions(markRead)).toEqual([3]));
});

test('the banner opens an old thread with an unread reply and marks it as read', async () => {
  const { server, conversation } = createChannelServer(buildMessageRange(90, 91), {
    unreadCount: 1,
    unreadReplyCount: 1,
  });
  const root = buildMessage(1, { replyCount: 1 });
  const items = [{ root, unreadCount: 1, lastReadSequenceNumber: 1 }];
  server.stubRoute('get', '/conversations/{conversation_id}/unread-threads', () => ({
    items,
    nextCursor: null,
  }));
  server.stubRoute('get', '/messages/{message_id}', () => root);
  server.stubRoute('get', '/messages/{message_id}/replies', () =>
    buildMessagePage([buildMessage(92, { threadRootId: root.id })]),
  );
  const markThreadRead = server.stubRoute(
    'post',
    '/messages/{message_id}/replies/read',
    () => conversation,
  );
  await launchIntoConversation(server);

  await pressButton('1 new reply in 1 thread');

  expect(await screen.findByText('Message 92')).toBeOnTheScreen();
  await waitFor(() => expect(listReadPositions(markThreadRead)).toEqual([92]));
});
