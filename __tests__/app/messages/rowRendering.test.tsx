import { screen, userEvent } from '@testing-library/react-native';

import * as SentMessageModule from '@/components/messages/row/SentMessageContent';

import {
  COMPOSER_LABEL,
  createChannelServer,
  emitEvent,
  launchIntoConversation,
} from '../../support/conversationScreen';
import { buildMessage, OMAR } from '../../support/fixtures/conversations';
import { buildMessageRange } from '../../support/fixtures/timelines';
import type { StubServer } from '../../support/StubServer';

const renderContent = jest.spyOn(SentMessageModule, 'SentMessageContent');
let server: StubServer;

function listRenderedBodies() {
  return renderContent.mock.calls.map(([props]) => props.message.body);
}

beforeEach(async () => {
  ({ server } = createChannelServer(buildMessageRange(1, 8)));
  await launchIntoConversation(server);
  await screen.findByText('Message 1');
  renderContent.mockClear();
});

test('a new message renders only its own row', async () => {
  await emitEvent(server, 'message.created', buildMessage(9));
  await screen.findByText('Message 9');

  expect(listRenderedBodies()).toEqual(['Message 9']);
});

test('a reaction re-renders only its row', async () => {
  const reactions = [{ emoji: '🎉', userIds: [OMAR.id], users: [OMAR] }];

  await emitEvent(server, 'reaction.changed', buildMessage(4, { revision: 9, reactions }));
  await screen.findByText('🎉 1');

  expect(listRenderedBodies()).toEqual(['Message 4']);
});

test('a keystroke re-renders no row', async () => {
  await userEvent.type(screen.getByLabelText(COMPOSER_LABEL), 'Hello');

  expect(listRenderedBodies()).toEqual([]);
});
