import { applyMessage } from '@/services/conversations/conversationUpdates';

import { buildConversation, buildMessage } from '../../support/fixtures/conversations';

const USER_ID = 'user-maya';

function applyMessages(...messages: ReturnType<typeof buildMessage>[]) {
  return messages.reduce(
    (conversation, message) => applyMessage(conversation, message, USER_ID),
    buildConversation(),
  );
}

test("a colleague's message becomes the unread preview", () => {
  const conversation = applyMessages(buildMessage(1, { body: 'Hello' }));

  expect(conversation).toMatchObject({ unreadCount: 1, lastMessage: { body: 'Hello' } });
});

test('a repeated event is counted once', () => {
  expect(applyMessages(buildMessage(1), buildMessage(1)).unreadCount).toBe(1);
});

test("the user's own message is not unread", () => {
  expect(applyMessages(buildMessage(1, { authorId: USER_ID })).unreadCount).toBe(0);
});

test('a thread reply changes neither the preview nor the count', () => {
  const conversation = applyMessages(buildMessage(1, { threadRootId: 'root' }));

  expect(conversation).toMatchObject({ unreadCount: 0, lastMessage: null });
});

test('an edit of the last message changes only the preview', () => {
  const conversation = applyMessages(
    buildMessage(1),
    buildMessage(1, { revision: 2, body: 'Edited' }),
  );

  expect(conversation).toMatchObject({ unreadCount: 1, lastMessage: { body: 'Edited' } });
});

test('an edit of an earlier message keeps the preview', () => {
  const conversation = applyMessages(
    buildMessage(1),
    buildMessage(2),
    buildMessage(1, { revision: 3 }),
  );

  expect(conversation).toMatchObject({ unreadCount: 2, lastMessage: { sequenceNumber: 2 } });
});
