import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import type { Schemas, ServerEvents } from '@/services/api/types';
import type { Conversation } from '@/services/conversations/types';
import type { Message } from '@/services/messages/types';

import { buildConversation, buildMessage } from './fixtures/conversations';
import { buildMessagePage, OWN_AUTHOR_FIELDS } from './fixtures/timelines';
import { StubServer } from './StubServer';
import { fillField, pressButton, pressTab } from './TestPhone';

export const MESSAGES_PATH = '/conversations/{conversation_id}/messages';
export const COMPOSER_LABEL = /^(Message .+|Reply in thread)$/;

/** Returns a server with the channel #operations, which holds `messages` and accepts each send. */
export function createChannelServer(messages: Message[], fields: Partial<Conversation> = {}) {
  const server = new StubServer();
  const lastSequenceNumber = messages.at(-1)?.sequenceNumber ?? 0;
  const conversation = buildConversation({
    id: 'conversation-1',
    title: 'operations',
    lastMessage: null,
    lastSequenceNumber,
    lastReadSequenceNumber: lastSequenceNumber,
    revision: lastSequenceNumber,
    unreadCount: 0,
    ...fields,
  });
  server.stubRoute('get', '/conversations/{conversation_id}', () => conversation);
  server.stubRoute('get', '/conversations/unread-count', () => ({ totalUnreadCount: 0 }));
  server.stubRoute('get', '/conversations', () => ({ items: [conversation], nextCursor: null }));
  const sentMessages: Message[] = [];
  server.stubRoute('get', MESSAGES_PATH, () => buildMessagePage([...messages, ...sentMessages]));
  const markRead = server.stubRoute(
    'post',
    '/conversations/{conversation_id}/read',
    () => conversation,
  );
  const postMessage = server.stubRoute('post', MESSAGES_PATH, ({ body }) => {
    const message = buildSentMessage(body);
    sentMessages.push(message);
    return message;
  });
  return { server, conversation, markRead, postMessage };
}

/** Builds the message that the server stores for the request body of a send. */
export function buildSentMessage(requestBody: unknown): Message {
  const { idempotencyKey, body, threadRootId } = requestBody as Required<Schemas['MessageInput']>;
  return buildMessage(1000, {
    id: idempotencyKey,
    idempotencyKey,
    body,
    threadRootId,
    ...OWN_AUTHOR_FIELDS,
  });
}

export async function openConversation(title = 'operations') {
  await pressTab('Messages');
  await pressButton(new RegExp(`^${title}`));
  await screen.findByRole('button', { name: 'Conversation details' });
}

export async function launchIntoConversation(server: StubServer) {
  const phone = await server.launchApp();
  await openConversation();
  return phone;
}

export async function sendText(text: string) {
  await fillField(COMPOSER_LABEL, text);
  await pressButton('Send');
}

export async function openMessageMenu(body: string) {
  await userEvent.longPress(await screen.findByText(body), { duration: 400 });
}

export async function emitEvent<Name extends keyof ServerEvents>(
  server: StubServer,
  name: Name,
  payload: ServerEvents[Name],
) {
  await act(async () => server.realtime.emitServerEvent(name, payload));
}

/** Scrolls to `offset`. The mocked layout has rows of 60 dp in a viewport of 900 dp. */
export async function scrollMessages(offset: number, rowCount: number) {
  const nativeEvent = {
    contentOffset: { x: 0, y: offset },
    contentSize: { width: 400, height: rowCount * 60 },
    layoutMeasurement: { width: 400, height: 900 },
  };
  await act(async () => fireEvent.scroll(screen.getByTestId('message-list'), { nativeEvent }));
}
