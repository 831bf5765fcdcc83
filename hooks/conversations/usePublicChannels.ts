import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { useSession } from '@/context/SessionContext';
import { useSearchQuery } from '@/hooks/ui/useSearchQuery';
import { readData } from '@/services/api/readData';
import { persistRecent } from '@/services/cache/cachePersistence';
import { cursorPagination, flattenPages } from '@/services/cache/pagination';
import { queryKeys } from '@/services/cache/queryKeys';

/** Lists the public channels whose name contains `searchText`. */
export function usePublicChannels(searchText: string) {
  const { api } = useSession();
  const query = useSearchQuery(searchText);

  return useInfiniteQuery({
    ...cursorPagination,
    ...(query === '' && persistRecent),
    queryKey: queryKeys.channelList(query),
    queryFn: ({ pageParam: cursor, signal }) =>
      readData(api.GET('/channels', { params: { query: { query, cursor } }, signal })),
    select: flattenPages,
    placeholderData: keepPreviousData,
  });
}
