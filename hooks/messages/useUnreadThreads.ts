import { useQuery } from '@tanstack/react-query';

import { useSession } from '@/context/SessionContext';
import { readData } from '@/services/api/readData';
import { queryKeys } from '@/services/cache/queryKeys';
import type { Conversation } from '@/services/conversations/types';
import type { UnreadThread } from '@/services/messages/types';

const NO_THREADS: UnreadThread[] = [];

/** Returns the first page of the threads with unread replies, newest reply first. */
export function useUnreadThreads(conversation: Conversation): UnreadThread[] {
  const { api } = useSession();
  const hasUnreadReplies = conversation.unreadReplyCount > 0;
  const { data } = useQuery({
    queryKey: queryKeys.unreadThreads(conversation.id),
    queryFn: () =>
      readData(
        api.GET('/conversations/{conversation_id}/unread-threads', {
          params: { path: { conversation_id: conversation.id } },
        }),
      ),
    enabled: hasUnreadReplies,
  });
  return hasUnreadReplies && data ? data.items : NO_THREADS;
}
