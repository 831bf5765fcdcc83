import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { useSession } from '@/context/SessionContext';
import { useSearchQuery } from '@/hooks/ui/useSearchQuery';
import { readData } from '@/services/api/readData';
import { persistRecent } from '@/services/cache/cachePersistence';
import { cursorPagination, flattenPages } from '@/services/cache/pagination';
import { queryKeys } from '@/services/cache/queryKeys';

/** Lists the members whose name contains `searchText`, the user included. */
export function useConversationMembers(conversationId: string, searchText = '') {
  const { api } = useSession();
  const query = useSearchQuery(searchText);

  return useInfiniteQuery({
    ...cursorPagination,
    ...(query === '' && persistRecent),
    queryKey: queryKeys.memberList(conversationId, query),
    queryFn: ({ pageParam: cursor, signal }) =>
      readData(
        api.GET('/conversations/{conversation_id}/members', {
          params: { path: { conversation_id: conversationId }, query: { query, cursor } },
          signal,
        }),
      ),
    select: flattenPages,
    placeholderData: keepPreviousData,
  });
}
