import { useQuery } from '@tanstack/react-query';

import { useSession } from '@/context/SessionContext';
import { readData } from '@/services/api/readData';
import { persistRecent } from '@/services/cache/cachePersistence';
import { flattenPages } from '@/services/cache/pagination';
import { queryKeys } from '@/services/cache/queryKeys';
import type { MessageHistory } from '@/services/messages/messageHistory';

export function useThreadRoot(conversationId: string, threadRootId: string) {
  const { api, queryClient } = useSession();

  function findInConversation() {
    const queryKey = queryKeys.timeline({ conversationId, threadRootId: null });
    return queryClient
      .getQueriesData<MessageHistory>({ queryKey })
      .flatMap(([, history]) => (history ? flattenPages(history) : []))
      .find(({ id }) => id === threadRootId);
  }

  return useQuery({
    ...persistRecent,
    queryKey: queryKeys.threadRoot(conversationId, threadRootId),
    queryFn: () =>
      readData(
        api.GET('/messages/{message_id}', { params: { path: { message_id: threadRootId } } }),
      ),
    initialData: findInConversation,
    initialDataUpdatedAt: 0,
  });
}
