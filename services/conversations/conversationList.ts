import { flattenPages } from '@/services/cache/pagination';
import { normalizeSearchText } from '@/utils/normalizeSearchText';

import { isOutdated } from './conversationUpdates';
import type { Conversation, ConversationFilter, ConversationPages } from './types';

const FILTER_PREDICATES: Record<ConversationFilter, (conversation: Conversation) => boolean> = {
  all: () => true,
  unread: ({ unreadCount }) => unreadCount > 0,
  channels: ({ kind }) => kind === 'channel',
  direct: ({ kind }) => kind === 'dm',
};

/** Returns each conversation of `lists` once, in its newest copy. */
export function mergeLists(...lists: (ConversationPages | undefined)[]): Conversation[] {
  const conversationsById = new Map<string, Conversation>();
  for (const conversation of lists.flatMap((list) => (list ? flattenPages(list) : []))) {
    const previousCopy = conversationsById.get(conversation.id);
    if (!previousCopy || isOutdated(previousCopy, conversation))
      conversationsById.set(conversation.id, conversation);
  }
  return [...conversationsById.values()];
}

/** Returns the matching conversations, the most recently active first. Only a search finds archived ones. */
export function selectConversations(
  conversations: Conversation[],
  filter: ConversationFilter,
  searchText: string,
): Conversation[] {
  const query = normalizeSearchText(searchText.trim().replace(/^#+/, ''));
  return conversations
    .filter(FILTER_PREDICATES[filter])
    .filter(({ title, isArchived }) =>
      query ? normalizeSearchText(title).includes(query) : !isArchived,
    )
    .sort((first, second) => Date.parse(second.lastActivityAt) - Date.parse(first.lastActivityAt));
}

/** Sums the unread messages of the conversations that are neither muted nor archived. */
export function countUnreadMessages(conversations: Conversation[]): number {
  return conversations
    .filter(({ notificationLevel, isArchived }) => notificationLevel !== 'none' && !isArchived)
    .reduce((sum, { unreadCount }) => sum + unreadCount, 0);
}
