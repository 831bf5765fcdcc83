import { act, screen, waitFor } from '@testing-library/react-native';

import type { TimelineRow } from '@/services/messages/timelineRows';

import {
  createChannelServer,
  emitEvent,
  launchIntoConversation,
  MESSAGES_PATH,
  openConversation,
  scrollMessages,
} from '../../support/conversationScreen';
import { advanceTime, installFakeTimeouts } from '../../support/fakeTimeouts';
import { buildMessage, OMAR } from '../../support/fixtures/conversations';
import { buildMessagePage, buildMessageRange } from '../../support/fixtures/timelines';
import { createErrorResponse } from '../../support/StubServer';
import { pressButton } from '../../support/TestPhone';

/** Returns the bodies of all rows, including those that FlashList has not mounted. */
function listRowBodies(): string[] {
  const rows: TimelineRow[] = screen.UNSAFE_getByProps({ testID: 'message-list' }).props.data;
  return rows.map(({ item }) => item.body);
}

test('an empty conversation invites the first message', async () => {
  await launchIntoConversation(createChannelServer([]).server);

  expect(await screen.findByText('Send the first message to #operations.')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const { server } = createChannelServer([]);
  server
    .stubRoute('get', MESSAGES_PATH, () => buildMessagePage(buildMessageRange(1, 1)))
    .mockReturnValueOnce(createErrorResponse(429, 'rate_limited'));
  await launchIntoConversation(server);

  await pressButton('Try again');

  expect(await screen.findByText('Message 1')).toBeOnTheScreen();
});

test('a cached conversation opens without waiting for the network', async () => {
  const { server } = createChannelServer(buildMessageRange(1, 2));
  const phone = await launchIntoConversation(server);
  await screen.findByText('Message 1');
  await pressButton('Back');
  phone.network.fetch = () => new Promise(() => undefined);
  await act(async () => server.realtime.simulateReconnection());

  await openConversation();

  expect(screen.getByText('Message 1')).toBeOnTheScreen();
});

test('edits and reactions made while the socket was down appear after it reconnects', async () => {
  const { server } = createChannelServer(buildMessageRange(1, 1));
  await launchIntoConversation(server);
  await screen.findByText('Message 1');
  const reactions = [{ emoji: '🎉', userIds: [OMAR.id], users: [OMAR] }];
  const changedMessage = buildMessage(1, { revision: 3, body: 'Corrected', reactions });
  server.stubRoute('get', MESSAGES_PATH, () => buildMessagePage([changedMessage]));

  await act(async () => server.realtime.simulateReconnection());

  expect(await screen.findByText('Corrected')).toBeOnTheScreen();
  expect(screen.getByText('🎉 1')).toBeOnTheScreen();
});

test('new messages are fetched while the socket cannot connect', async () => {
  const { server } = createChannelServer(buildMessageRange(1, 1));
  await server.launchApp();
  installFakeTimeouts();
  await openConversation();
  await screen.findByText('Message 1');
  server.stubRoute('get', MESSAGES_PATH, () => buildMessagePage(buildMessageRange(1, 2)));
  await advanceTime(5000);

  server.realtime.simulateFailure();

  expect(await screen.findByText('Message 2')).toBeOnTheScreen();
});

test('more than a page of missed messages appears with no gap', async () => {
  const { server } = createChannelServer(buildMessageRange(1, 2));
  await launchIntoConversation(server);
  await screen.findByText('Message 2');
  server.stubRoute('get', MESSAGES_PATH, ({ url }) =>
    url.searchParams.has('cursor')
      ? buildMessagePage(buildMessageRange(1, 20), { previousCursor: 'newer' })
      : buildMessagePage(buildMessageRange(21, 70), { nextCursor: 'older' }),
  );

  await act(async () => server.realtime.simulateReconnection());
  await waitFor(() => expect(listRowBodies()).toContain('Message 70'));
  await scrollMessages(0, 50);

  const expectedBodies = buildMessageRange(1, 70).map(({ body }) => body);
  await waitFor(() => expect(listRowBodies()).toEqual(expectedBodies));
});

test('a refetch does not overwrite the events that arrived during it', async () => {
  const { server } = createChannelServer(buildMessageRange(1, 1));
  await launchIntoConversation(server);
  await screen.findByText('Message 1');
  server.stubRoute('get', MESSAGES_PATH, () => {
    server.realtime.emitServerEvent('message.created', buildMessage(3));
    server.realtime.emitServerEvent(
      'message.updated',
      buildMessage(1, { revision: 4, body: 'Corrected' }),
    );
    return buildMessagePage(buildMessageRange(1, 2));
  });

  await act(async () => server.realtime.simulateReconnection());

  await waitFor(() => expect(listRowBodies()).toEqual(['Corrected', 'Message 2', 'Message 3']));
});

test('a removed member no longer sees the messages', async () => {
  const { server } = createChannelServer(buildMessageRange(1, 1));
  await launchIntoConversation(server);
  await screen.findByText('Message 1');
  server.stubRoute('get', '/conversations/{conversation_id}', () =>
    createErrorResponse(404, 'not_found'),
  );

  await emitEvent(server, 'conversation.updated', {
    conversationId: 'conversation-1',
    isMember: false,
    conversation: null,
  });

  expect(
    await screen.findByText('You are no longer a member of this conversation.'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Message 1')).not.toBeOnTheScreen();
});
