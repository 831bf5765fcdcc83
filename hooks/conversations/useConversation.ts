import { useQuery } from '@tanstack/react-query';

import { useSession } from '@/context/SessionContext';
import { persistRecent } from '@/services/cache/cachePersistence';
import { queryKeys } from '@/services/cache/queryKeys';

/** Starts from the list's copy, so that a cached conversation opens at once, also offline. */
export function useConversation(conversationId: string) {
  const { conversations } = useSession();
  return useQuery({
    ...persistRecent,
    queryKey: queryKeys.conversation(conversationId),
    queryFn: () => conversations.fetchConversation(conversationId),
    initialData: () => conversations.findConversation(conversationId),
    initialDataUpdatedAt: 0,
  });
}
