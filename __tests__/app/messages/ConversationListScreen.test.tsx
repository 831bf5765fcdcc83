import { act, screen } from '@testing-library/react-native';

import type { Conversation } from '@/services/conversations/types';

import { buildConversation, buildMessage, OMAR } from '../../support/fixtures/conversations';
import { createErrorResponse, StubServer } from '../../support/StubServer';
import { fillField, pressButton, pressTab } from '../../support/TestPhone';

const CHANNEL = buildConversation({ unreadCount: 2 });
const DM = buildConversation({
  id: 'dm',
  kind: 'dm',
  title: 'José Álvarez',
  otherUser: { ...OMAR, isActive: true },
});
const OLD_CHANNEL = buildConversation({ id: 'audit', title: 'audit', unreadCount: 5 });

let server: StubServer;

beforeEach(() => {
  server = new StubServer();
});

function stubList(...items: Conversation[]) {
  return server.stubRoute('get', '/conversations', () => ({ items, nextCursor: null }));
}

/** Puts `OLD_CHANNEL` beyond the first page, where only a filter or a search reaches it. */
function stubLongList() {
  server.stubRoute('get', '/conversations', ({ url }) => {
    if (url.searchParams.has('cursor')) return createErrorResponse(429, 'rate_limited');
    return url.search === '?filter=all&query='
      ? { items: [CHANNEL], nextCursor: 'page-2' }
      : { items: [OLD_CHANNEL], nextCursor: null };
  });
}

async function openMessagesTab() {
  await server.launchApp();
  await pressTab('Messages');
}

test.each([
  ['Unread', 'operations', 'José Álvarez'],
  ['Channels', 'operations', 'José Álvarez'],
  ['Direct', 'José Álvarez', 'operations'],
])('the %s filter shows %s and hides %s', async (filter, shownTitle, hiddenTitle) => {
  stubList(CHANNEL, DM);
  await openMessagesTab();

  await pressTab(filter);

  expect(await screen.findByText(shownTitle)).toBeOnTheScreen();
  expect(screen.queryByText(hiddenTitle)).toBeNull();
});

test('name search works offline', async () => {
  stubList(CHANNEL, DM);
  await openMessagesTab();
  await screen.findByText('operations');
  server.isReachable = false;

  await fillField('Search', 'JOSE');

  await screen.findByText('Offline');
  expect(screen.getByText('José Álvarez')).toBeOnTheScreen();
  expect(screen.queryByText('operations')).toBeNull();
});

test('name search finds a conversation beyond the first page', async () => {
  stubLongList();
  await openMessagesTab();

  await fillField('Search', 'aud');

  expect(await screen.findByText('audit')).toBeOnTheScreen();
});

test('the badge counts unread messages beyond the first page', async () => {
  stubLongList();

  await server.launchApp();

  expect(await screen.findByRole('tab', { name: 'Messages, 7 new' })).toBeOnTheScreen();
});

test('a new message updates its row and the badge without a call', async () => {
  const listConversations = stubList(CHANNEL);
  const getConversation = server.stubRoute(
    'get',
    '/conversations/{conversation_id}',
    () => CHANNEL,
  );
  await openMessagesTab();
  await screen.findByText('operations');
  listConversations.mockClear();
  getConversation.mockClear();

  act(() => server.realtime.emitServerEvent('message.created', buildMessage(1, { body: 'Hello' })));

  expect(await screen.findByText('Omar: Hello')).toBeOnTheScreen();
  expect(await screen.findByRole('tab', { name: 'Messages, 3 new' })).toBeOnTheScreen();
  expect(listConversations).not.toHaveBeenCalled();
  expect(getConversation).not.toHaveBeenCalled();
});

test('a missed revision makes the row fetch its count', async () => {
  stubList(CHANNEL);
  server.stubRoute('get', '/conversations/{conversation_id}', () => ({
    ...CHANNEL,
    revision: 4,
    unreadCount: 6,
  }));
  await openMessagesTab();
  await screen.findByText('operations');

  act(() => server.realtime.emitServerEvent('message.created', buildMessage(4)));

  expect(await screen.findByRole('button', { name: /^operations, 6 unread/ })).toBeOnTheScreen();
});

test('the first message of an unknown conversation adds its row', async () => {
  server.stubRoute('get', '/conversations/{conversation_id}', () => DM);
  await openMessagesTab();
  await screen.findByText('No conversations yet');

  act(() =>
    server.realtime.emitServerEvent('message.created', buildMessage(1, { conversationId: DM.id })),
  );

  expect(await screen.findByText('José Álvarez')).toBeOnTheScreen();
});

test('a channel disappears when the user is removed from it', async () => {
  stubList(CHANNEL);
  await openMessagesTab();
  await screen.findByText('operations');
  const event = { conversationId: CHANNEL.id, isMember: false, conversation: null };

  act(() => server.realtime.emitServerEvent('conversation.updated', event));

  expect(await screen.findByText('No conversations yet')).toBeOnTheScreen();
});

test('unread thread replies are named in the row', async () => {
  stubList({ ...CHANNEL, unreadReplyCount: 2 });

  await openMessagesTab();

  expect(await screen.findByText('2 new thread replies')).toBeOnTheScreen();
});

test('a cached conversation opens offline, and its draft appears in the row', async () => {
  stubList(CHANNEL);
  await openMessagesTab();
  await screen.findByText('operations');
  server.isReachable = false;

  await pressButton(/^operations/);
  await fillField('Message #operations', 'For February');
  await pressButton('Back');

  expect(await screen.findByText('Draft: For February')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  server.stubRoute('get', '/conversations', () => createErrorResponse(429, 'rate_limited'));
  await openMessagesTab();
  await screen.findByText("Couldn't load this");
  stubList(CHANNEL);

  await pressButton('Try again');

  expect(await screen.findByText('operations')).toBeOnTheScreen();
});
