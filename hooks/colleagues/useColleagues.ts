import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { useSession } from '@/context/SessionContext';
import { useSearchQuery } from '@/hooks/ui/useSearchQuery';
import { readData } from '@/services/api/readData';
import { persistRecent } from '@/services/cache/cachePersistence';
import { cursorPagination, flattenPages } from '@/services/cache/pagination';
import { queryKeys } from '@/services/cache/queryKeys';

/** Lists the colleagues whose name contains `searchText`, except members of `excludedChannelId`. */
export function useColleagues(searchText: string, excludedChannelId?: string) {
  const { api } = useSession();
  const query = useSearchQuery(searchText);

  function fetchPage(cursor: string | null, signal: AbortSignal) {
    if (!excludedChannelId)
      return readData(api.GET('/users', { params: { query: { query, cursor } }, signal }));
    const params = { path: { conversation_id: excludedChannelId }, query: { query, cursor } };
    return readData(api.GET('/conversations/{conversation_id}/non-members', { params, signal }));
  }

  return useInfiniteQuery({
    ...cursorPagination,
    ...(query === '' && !excludedChannelId && persistRecent),
    queryKey: excludedChannelId
      ? queryKeys.nonMemberList(excludedChannelId, query)
      : queryKeys.colleagueList(query),
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    select: flattenPages,
    placeholderData: keepPreviousData,
  });
}
