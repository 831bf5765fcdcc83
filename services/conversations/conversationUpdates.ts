/** Pure, idempotent updates of cached conversations. */

import type { Schemas } from '@/services/api/types';
import { flattenPages } from '@/services/cache/pagination';

import type { Conversation, ConversationPages } from './types';

type Message = Schemas['MessageResponse'];

const MAX_PREVIEW_LENGTH = 200;

export function isOutdated(conversation: Conversation, cached: Conversation | undefined): boolean {
  return (
    cached !== undefined &&
    (conversation.revision < cached.revision ||
      conversation.lastReadSequenceNumber < cached.lastReadSequenceNumber)
  );
}

/** Applies a message that was sent, edited or reacted to. The server counts unread replies. */
export function applyMessage(
  conversation: Conversation,
  message: Message,
  userId: string,
): Conversation {
  const { revision, sequenceNumber, sentAt } = message;
  if (revision <= conversation.revision) return conversation;
  if (message.id === conversation.lastMessage?.id) {
    const lastMessage = message.deletedAt ? null : createPreview(message);
    return { ...conversation, revision, lastMessage };
  }
  if (sequenceNumber <= conversation.lastSequenceNumber) return { ...conversation, revision };

  const updated = { ...conversation, revision, lastSequenceNumber: sequenceNumber };
  if (message.threadRootId) return updated;
  return {
    ...updated,
    lastMessage: createPreview(message),
    lastMessageAt: sentAt,
    lastActivityAt: sentAt,
    unreadCount: conversation.unreadCount + (message.authorId === userId ? 0 : 1),
  };
}

export function removeFromPages(
  data: ConversationPages,
  conversationId: string,
): ConversationPages {
  const pages = data.pages.map((page) => ({
    ...page,
    items: page.items.filter(({ id }) => id !== conversationId),
  }));
  return { ...data, pages };
}

/** Moves `conversation` to the first page, which is the persisted one. Rows are sorted on display. */
export function storeInPages(
  data: ConversationPages,
  conversation: Conversation,
): ConversationPages {
  const cached = flattenPages(data).find(({ id }) => id === conversation.id);
  if (isOutdated(conversation, cached)) return data;

  const pages = removeFromPages(data, conversation.id).pages.map((page, index) =>
    index === 0 ? { ...page, items: [conversation, ...page.items] } : page,
  );
  return { ...data, pages };
}

function createPreview(message: Message): Schemas['MessagePreview'] {
  const { id, sequenceNumber, author, body, attachments, sentAt } = message;
  return {
    id,
    sequenceNumber,
    author,
    body: body.slice(0, MAX_PREVIEW_LENGTH),
    attachmentKind: attachments[0]?.kind ?? null,
    sentAt,
  };
}
