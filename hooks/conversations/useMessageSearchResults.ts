import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { useSession } from '@/context/SessionContext';
import { readData } from '@/services/api/readData';
import { cursorPagination, flattenPages } from '@/services/cache/pagination';
import { queryKeys } from '@/services/cache/queryKeys';

/** Searches one conversation, or all of the user's when `conversationId` is absent. */
export function useMessageSearchResults(query: string, conversationId?: string) {
  const { api } = useSession();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: queryKeys.messageSearch(query, conversationId),
    queryFn: ({ pageParam: cursor, signal }) =>
      readData(
        api.GET('/messages/search', {
          params: { query: { query, conversationId, cursor } },
          signal,
        }),
      ),
    select: flattenPages,
    placeholderData: keepPreviousData,
  });
}
