import type { ApiClient } from '@/services/api/createApiClient';
import { readData } from '@/services/api/readData';
import type { Conversation } from '@/services/conversations/types';
import { summarizeMessage } from '@/services/messages/messageTexts';
import type { Message } from '@/services/messages/types';
import type { NotificationPreview } from '@/services/native/PushService';
import { isInstantAfter } from '@/utils/dates';

interface MissedMessage {
  sentAt: string;
  preview: NotificationPreview;
}

interface MessageFilter {
  userId: string;
  /** Only messages that were sent after this instant match. */
  since: string;
}

/** Fetches the newest matching unread message of each conversation and thread, oldest first. */
export async function fetchMissedMessages(
  api: ApiClient,
  filter: MessageFilter,
): Promise<MissedMessage[]> {
  const params = { query: { filter: 'unread' } } as const;
  const { items } = await readData(api.GET('/conversations', { params }));
  const results = await Promise.all(
    items
      .filter(({ notificationLevel }) => notificationLevel !== 'none')
      .map((conversation) => fetchFromConversation(api, conversation, filter)),
  );
  return results
    .flat()
    .sort((first, second) => Date.parse(first.sentAt) - Date.parse(second.sentAt));
}

async function fetchFromConversation(
  api: ApiClient,
  conversation: Conversation,
  filter: MessageFilter,
): Promise<MissedMessage[]> {
  const [topLevelMessage, replies] = await Promise.all([
    fetchTopLevelMessage(api, conversation, filter),
    fetchThreadReplies(api, conversation, filter),
  ]);
  return [topLevelMessage, ...replies]
    .filter((message) => message !== undefined)
    .filter(
      ({ sentAt, authorId }) => isInstantAfter(sentAt, filter.since) && authorId !== filter.userId,
    )
    .map((message) => ({ sentAt: message.sentAt, preview: buildPreview(message, conversation) }));
}

async function fetchTopLevelMessage(
  api: ApiClient,
  conversation: Conversation,
  { userId, since }: MessageFilter,
): Promise<Message | undefined> {
  if (!isInstantAfter(conversation.lastMessageAt, since)) return undefined;
  const params = { path: { conversation_id: conversation.id } };
  const page = await readData(api.GET('/conversations/{conversation_id}/messages', { params }));
  return page.items.find(
    ({ sequenceNumber, mentions, deletedAt }) =>
      !deletedAt &&
      sequenceNumber > conversation.lastReadSequenceNumber &&
      (conversation.notificationLevel === 'all' || mentions.some(({ id }) => id === userId)),
  );
}

async function fetchThreadReplies(
  api: ApiClient,
  conversation: Conversation,
  { since }: MessageFilter,
): Promise<(Message | undefined)[]> {
  if (conversation.unreadReplyCount === 0) return [];
  const params = { path: { conversation_id: conversation.id } };
  const page = await readData(
    api.GET('/conversations/{conversation_id}/unread-threads', { params }),
  );
  const threads = page.items.filter(({ root }) => isInstantAfter(root.lastReplyAt, since));
  return Promise.all(threads.map(({ root }) => fetchNewestReply(api, root.id)));
}

async function fetchNewestReply(api: ApiClient, rootId: string): Promise<Message | undefined> {
  const params = { path: { message_id: rootId } };
  const page = await readData(api.GET('/messages/{message_id}/replies', { params }));
  return page.items.find(({ deletedAt }) => !deletedAt);
}

function buildPreview(message: Message, conversation: Conversation): NotificationPreview {
  const channelSuffix = conversation.kind === 'channel' ? ` in #${conversation.title}` : '';
  return {
    type: 'message',
    title: message.author.displayName + channelSuffix,
    body: summarizeMessage(message),
    conversationId: conversation.id,
    // iOS stores a notification's data as a property list, which cannot hold null.
    ...(message.threadRootId && { threadRootId: message.threadRootId }),
  };
}
