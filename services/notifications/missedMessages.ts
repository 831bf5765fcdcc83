import type { ApiClient } from '@/services/api/createApiClient';
import { readData } from '@/services/api/readData';
import type { Conversation } from '@/services/conversations/types';
import { summarizeMessage } from '@/services/messages/messageTexts';
import type { Message } from '@/services/messages/types';
import type { NotificationPreview } from '@/services/native/PushService';

interface MissedMessage {
  sentAt: string;
  preview: NotificationPreview;
}

/** Fetches the newest unread message after `since` of each conversation and thread, oldest first. */
export async function fetchMissedMessages(
  api: ApiClient,
  userId: string,
  since: string,
): Promise<MissedMessage[]> {
  const isNew = (sentAt: string | null) =>
    sentAt !== null && Date.parse(sentAt) > Date.parse(since);

  async function fetchNewMessage(conversation: Conversation): Promise<Message | undefined> {
    if (!isNew(conversation.lastMessageAt)) return undefined;
    const params = { path: { conversation_id: conversation.id } };
    const page = await readData(api.GET('/conversations/{conversation_id}/messages', { params }));
    return page.items.find(
      ({ sequenceNumber, mentions, deletedAt }) =>
        !deletedAt &&
        sequenceNumber > conversation.lastReadSequenceNumber &&
        (conversation.notificationLevel === 'all' || mentions.some(({ id }) => id === userId)),
    );
  }

  async function fetchNewReplies(conversation: Conversation): Promise<(Message | undefined)[]> {
    if (conversation.unreadReplyCount === 0) return [];
    const params = { path: { conversation_id: conversation.id } };
    const page = await readData(
      api.GET('/conversations/{conversation_id}/unread-threads', { params }),
    );
    const threads = page.items.filter(({ root }) => isNew(root.lastReplyAt));
    return Promise.all(threads.map(({ root }) => fetchNewestReply(api, root.id)));
  }

  async function fetchConversation(conversation: Conversation): Promise<MissedMessage[]> {
    const messages = await Promise.all([
      fetchNewMessage(conversation),
      fetchNewReplies(conversation),
    ]);
    return messages
      .flat()
      .filter((message) => message !== undefined)
      .filter(({ sentAt, authorId }) => isNew(sentAt) && authorId !== userId)
      .map((message) => ({ sentAt: message.sentAt, preview: buildPreview(message, conversation) }));
  }

  const page = await readData(
    api.GET('/conversations', { params: { query: { filter: 'unread' } } }),
  );
  const conversations = page.items.filter(({ notificationLevel }) => notificationLevel !== 'none');
  const missedMessages = (await Promise.all(conversations.map(fetchConversation))).flat();
  return missedMessages.sort(
    (first, second) => Date.parse(first.sentAt) - Date.parse(second.sentAt),
  );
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
