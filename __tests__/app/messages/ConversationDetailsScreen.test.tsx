import { act, screen, userEvent } from '@testing-library/react-native';

import { buildConversation, OMAR } from '../../support/fixtures/conversations';
import { createErrorResponse, StubServer } from '../../support/StubServer';
import { pressButton, pressTab } from '../../support/TestPhone';

const CHANNEL = buildConversation();

let server: StubServer;

beforeEach(async () => {
  server = new StubServer();
  stubChannel(CHANNEL);
  await server.launchApp();
  await pressTab('Messages');
  await pressButton(/^operations/);
  await pressButton('Conversation details');
});

function stubChannel(channel: typeof CHANNEL | null) {
  server.stubRoute('get', '/conversations', () => ({
    items: channel ? [channel] : [],
    nextCursor: null,
  }));
  server.stubRoute(
    'get',
    '/conversations/{conversation_id}',
    () => channel ?? createErrorResponse(404, 'not_found'),
  );
}

async function muteChannel() {
  await userEvent.press(await screen.findByRole('radio', { name: 'Nothing' }));
}

test('a notification level is saved', async () => {
  const setLevel = server.stubRoute(
    'put',
    '/conversations/{conversation_id}/notification-level',
    () => ({ ...CHANNEL, notificationLevel: 'none' }),
  );

  await muteChannel();

  expect(await screen.findByRole('radio', { name: 'Nothing', checked: true })).toBeOnTheScreen();
  expect(setLevel.mock.lastCall?.[0].body).toEqual({ notificationLevel: 'none' });
});

test('a notification level that was not saved is reverted', async () => {
  server.stubRoute('put', '/conversations/{conversation_id}/notification-level', () =>
    createErrorResponse(429, 'rate_limited'),
  );

  await muteChannel();

  await screen.findByText(/Too many attempts/);
  expect(
    await screen.findByRole('radio', { name: 'All messages', checked: true }),
  ).toBeOnTheScreen();
});

test('the selected colleagues are added', async () => {
  server.stubRoute('get', '/conversations/{conversation_id}/non-members', () => ({
    items: [OMAR],
    nextCursor: null,
  }));
  const addMembers = server.stubRoute(
    'post',
    '/conversations/{conversation_id}/members',
    () => CHANNEL,
  );
  await pressButton('Add members');
  await userEvent.press(await screen.findByRole('checkbox', { name: /Omar Haddad/ }));

  await pressButton('Add 1 member');

  expect(await screen.findByText('1 member added')).toBeOnTheScreen();
  expect(addMembers.mock.lastCall?.[0].body).toEqual({ memberIds: [OMAR.id] });
});

test('leaving returns to a list without the channel', async () => {
  server.stubRoute('post', '/conversations/{conversation_id}/leave', () => {
    stubChannel(null);
    return null;
  });
  await pressButton('Leave channel');

  await pressButton('Leave');

  expect(await screen.findByText('No conversations yet')).toBeOnTheScreen();
});

test('a member who is removed no longer sees the details', async () => {
  stubChannel(null);
  const event = { conversationId: CHANNEL.id, isMember: false, conversation: null };

  act(() => server.realtime.emitServerEvent('conversation.updated', event));

  expect(await screen.findByText(/no longer a member/)).toBeOnTheScreen();
});
