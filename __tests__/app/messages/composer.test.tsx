import { screen, userEvent } from '@testing-library/react-native';

import {
  COMPOSER_LABEL,
  createChannelServer,
  emitEvent,
  launchIntoConversation,
  openConversation,
} from '../../support/conversationScreen';
import { advanceTime, installFakeTimeouts } from '../../support/fakeTimeouts';
import { buildMessage, OMAR } from '../../support/fixtures/conversations';
import { fillField, pressButton } from '../../support/TestPhone';

const TYPING_EVENT = { conversationId: 'conversation-1', threadRootId: null, user: OMAR };

test('a draft survives a restart', async () => {
  const phone = await launchIntoConversation(createChannelServer([]).server);
  await fillField(COMPOSER_LABEL, 'For February I suggest');

  await phone.restartApp();
  await openConversation();

  expect(screen.getByLabelText(COMPOSER_LABEL)).toHaveDisplayValue('For February I suggest');
});

test('selecting a suggestion completes the mention', async () => {
  const { server } = createChannelServer([]);
  server.stubRoute('get', '/conversations/{conversation_id}/members', () => ({
    items: [OMAR],
    nextCursor: null,
  }));
  await launchIntoConversation(server);

  await userEvent.type(screen.getByLabelText(COMPOSER_LABEL), 'Hi @om');
  await pressButton('Mention Omar Haddad');

  expect(screen.getByLabelText(COMPOSER_LABEL)).toHaveDisplayValue('Hi @Omar Haddad ');
});

test('a burst of keystrokes emits one typing event', async () => {
  const { server } = createChannelServer([]);
  await launchIntoConversation(server);

  await userEvent.type(screen.getByLabelText(COMPOSER_LABEL), 'Hi');

  expect(server.realtime.sentEvents).toEqual([
    { eventName: 'typing', payload: { conversationId: 'conversation-1', threadRootId: null } },
  ]);
});

test("a colleague's message ends their typing indicator", async () => {
  const { server } = createChannelServer([]);
  await launchIntoConversation(server);
  await emitEvent(server, 'typing', TYPING_EVENT);
  await screen.findByText('Omar is typing…');

  await emitEvent(server, 'message.created', buildMessage(1));

  expect(screen.queryByText('Omar is typing…')).not.toBeOnTheScreen();
});

test('a typing indicator ends after 5 s', async () => {
  const { server } = createChannelServer([]);
  await launchIntoConversation(server);
  installFakeTimeouts();
  await emitEvent(server, 'typing', TYPING_EVENT);
  await screen.findByText('Omar is typing…');

  await advanceTime(5000);

  expect(screen.queryByText('Omar is typing…')).not.toBeOnTheScreen();
});

test.each([
  ['Only HR and administrators can post here.', { isAnnouncement: true, canPost: false }],
  ['Omar Haddad no longer has an account.', { otherUser: { ...OMAR, isActive: false } }],
  ['This channel is archived.', { isArchived: true, canPost: false }],
])('the notice %j replaces the composer', async (expectedNotice, fields) => {
  const { server, conversation } = createChannelServer([]);
  await launchIntoConversation(server);

  await emitEvent(server, 'conversation.updated', {
    conversationId: conversation.id,
    isMember: true,
    conversation: { ...conversation, ...fields },
  });

  expect(await screen.findByText(expectedNotice)).toBeOnTheScreen();
  expect(screen.queryByLabelText(COMPOSER_LABEL)).not.toBeOnTheScreen();
});
