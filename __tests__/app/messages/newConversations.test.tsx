import { screen, userEvent } from '@testing-library/react-native';

import { buildConversation, OMAR } from '../../support/fixtures/conversations';
import { CURRENT_USER } from '../../support/fixtures/users';
import { createErrorResponse, StubServer } from '../../support/StubServer';
import { fillField, pressButton, pressTab } from '../../support/TestPhone';

const CONVERSATION = buildConversation();

let server: StubServer;

beforeEach(() => {
  server = new StubServer();
  server.stubRoute('get', '/conversations/{conversation_id}', () => CONVERSATION);
});

async function openScreen(...buttonNames: string[]) {
  await server.launchApp();
  await pressTab('Messages');
  for (const name of buttonNames) await pressButton(name);
}

test('picking a colleague opens the DM', async () => {
  server.stubRoute('get', '/users', () => ({ items: [OMAR], nextCursor: null }));
  const createConversation = server.stubRoute('post', '/conversations', () => CONVERSATION);
  await openScreen('New message');

  await pressButton(/Omar Haddad/);

  await screen.findByRole('button', { name: 'Conversation details' });
  expect(createConversation.mock.lastCall?.[0].body).toEqual({ kind: 'dm', memberIds: [OMAR.id] });
});

test('a joined channel offers Leave instead of Join', async () => {
  const channel = { ...CONVERSATION, isMember: false };
  server.stubRoute('get', '/channels', () => ({ items: [channel], nextCursor: null }));
  server.stubRoute('post', '/conversations/{conversation_id}/join', () => {
    channel.isMember = true;
    return CONVERSATION;
  });
  await openScreen('Browse channels');

  await pressButton('Join operations');

  expect(await screen.findByRole('button', { name: 'Leave operations' })).toBeOnTheScreen();
});

test('creating a private channel leads to adding members', async () => {
  const createConversation = server.stubRoute('post', '/conversations', () => CONVERSATION);
  await openScreen('New message', 'New channel');
  await fillField('Name', 'leads');
  await userEvent.press(screen.getByRole('radio', { name: /Private/ }));

  await pressButton('Create channel');

  expect(await screen.findByRole('heading', { name: 'Add members' })).toBeOnTheScreen();
  expect(createConversation.mock.lastCall?.[0].body).toMatchObject({
    title: 'leads',
    isPrivate: true,
  });
});

test.each([
  ['# ', 'Enter a name for the channel.'],
  ['operations', 'A channel with this name already exists.'],
])('the channel name "%s" gives the error "%s"', async (title, expectedError) => {
  server.stubRoute('post', '/conversations', () =>
    createErrorResponse(422, 'validation_failed', { reason: 'title_taken' }),
  );
  await openScreen('New message', 'New channel');
  await fillField('Name', title);

  await pressButton('Create channel');

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
});

test.each([
  ['employee', 0],
  ['hr', 1],
] as const)('the role %s has %d announcement switches', async (role, expectedCount) => {
  server.stubRoute('get', '/me', () => ({ ...CURRENT_USER, role }));

  await openScreen('New message', 'New channel');

  expect(screen.queryAllByRole('switch')).toHaveLength(expectedCount);
});

test('leaving a filled channel form asks first', async () => {
  await openScreen('New message', 'New channel');
  await fillField('Name', 'leads');

  await pressButton('Back');

  expect(await screen.findByText('Discard this channel?')).toBeOnTheScreen();
});
