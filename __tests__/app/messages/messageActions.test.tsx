import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';

import {
  createChannelServer,
  launchIntoConversation,
  openMessageMenu,
} from '../../support/conversationScreen';
import { createDeferred } from '../../support/createDeferred';
import { buildMessage, OMAR } from '../../support/fixtures/conversations';
import { MAYA, OWN_AUTHOR_FIELDS } from '../../support/fixtures/timelines';
import { createErrorResponse } from '../../support/StubServer';
import { fillField, pressButton } from '../../support/TestPhone';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const REACTIONS_PATH = '/messages/{message_id}/reactions';
const OWN_MESSAGE = buildMessage(1, OWN_AUTHOR_FIELDS);
const REACTED_MESSAGE = buildMessage(1, {
  reactions: [{ emoji: '👍', userIds: [OMAR.id, MAYA.id], users: [OMAR, MAYA] }],
});

async function launchWithMessage(message = buildMessage(1)) {
  const { server } = createChannelServer([message]);
  await launchIntoConversation(server);
  return server;
}

test('a reaction shows before the response, and is undone by a refusal', async () => {
  const server = await launchWithMessage();
  const response = createDeferred<Response>();
  server.stubRoute('post', REACTIONS_PATH, () => response.promise);
  await openMessageMenu('Message 1');
  await pressButton('React with 👍');
  await screen.findByText('👍 1');

  response.resolve(createErrorResponse(404, 'not_found'));

  await screen.findByText('This is no longer available.');
  await waitFor(() => expect(screen.queryByText('👍 1')).not.toBeOnTheScreen());
});

test('pressing an own reaction removes it', async () => {
  const server = await launchWithMessage(REACTED_MESSAGE);
  const removeReaction = server.stubRoute('delete', REACTIONS_PATH, () =>
    buildMessage(1, {
      revision: 2,
      reactions: [{ emoji: '👍', userIds: [OMAR.id], users: [OMAR] }],
    }),
  );

  await pressButton('👍 Omar Haddad, You');

  expect(await screen.findByText('👍 1')).toBeOnTheScreen();
  await waitFor(() =>
    expect(removeReaction.mock.lastCall?.[0].url.searchParams.get('emoji')).toBe('👍'),
  );
});

test('the emoji picker adds the selected emoji', async () => {
  const server = await launchWithMessage(REACTED_MESSAGE);
  const addReaction = server.stubRoute('post', REACTIONS_PATH, () => REACTED_MESSAGE);

  await pressButton('Add reaction');
  await userEvent.press(await screen.findByText('😀'));

  await waitFor(() => expect(addReaction.mock.lastCall?.[0].body).toEqual({ emoji: '😀' }));
});

test('the menu shows who reacted', async () => {
  await launchWithMessage(REACTED_MESSAGE);

  await openMessageMenu('Message 1');
  await pressButton('See who reacted');

  expect(screen.getByText('Omar Haddad, You')).toBeOnTheScreen();
});

test('a screen reader action opens the menu', async () => {
  await launchWithMessage();

  fireEvent(await screen.findByText('Message 1'), 'accessibilityAction', {
    nativeEvent: { actionName: 'longpress' },
  });

  expect(screen.getByRole('button', { name: 'Reply in thread' })).toBeOnTheScreen();
});

test("the menu of a colleague's message has neither Edit nor Delete", async () => {
  await launchWithMessage();

  await openMessageMenu('Message 1');
  await screen.findByText('Copy text');

  expect(screen.queryByRole('button', { name: /^(Edit|Delete)$/ })).not.toBeOnTheScreen();
});

test('Copy text writes the body to the clipboard', async () => {
  await launchWithMessage();

  await openMessageMenu('Message 1');
  await pressButton('Copy text');

  await screen.findByText('Copied');
  expect(setStringAsync).toHaveBeenCalledWith('Message 1');
});

async function editOwnMessage(body: string) {
  await openMessageMenu('Message 1');
  await pressButton('Edit');
  await fillField('Edit message', body);
  await pressButton('Save changes');
}

test('an edited message shows its new text and a label', async () => {
  const server = await launchWithMessage(OWN_MESSAGE);
  server.stubRoute('patch', '/messages/{message_id}', ({ body }) => ({
    ...OWN_MESSAGE,
    ...(body as object),
    revision: 2,
    editedAt: '2020-03-02T12:05:00Z',
  }));

  await editOwnMessage('Corrected');

  expect(await screen.findByText('Corrected (edited)')).toBeOnTheScreen();
});

test('a failed edit keeps the typed text', async () => {
  const server = await launchWithMessage(OWN_MESSAGE);
  await screen.findByText('Message 1');
  server.isReachable = false;

  await editOwnMessage('Corrected');

  expect(await screen.findByText(/^Can't reach the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Edit message')).toHaveDisplayValue('Corrected');
});

test('a message is deleted after a confirmation', async () => {
  const server = await launchWithMessage(OWN_MESSAGE);
  server.stubRoute('delete', '/messages/{message_id}', () => ({
    ...OWN_MESSAGE,
    revision: 2,
    body: '',
    deletedAt: '2020-03-02T12:05:00Z',
  }));
  await openMessageMenu('Message 1');
  await pressButton('Delete');
  await screen.findByText('Delete this message?');

  await pressButton('Delete');

  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
});

test('pressing a link opens it', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await launchWithMessage(buildMessage(1, { body: 'See https://acme.example/plan.' }));

  await userEvent.press(await screen.findByRole('link'));

  expect(openUrl).toHaveBeenCalledWith('https://acme.example/plan');
});
