import { useInfiniteQuery } from '@tanstack/react-query';

import { useSession } from '@/context/SessionContext';
import { readData } from '@/services/api/readData';
import { persistAlways } from '@/services/cache/cachePersistence';
import { cursorPagination, flattenPages } from '@/services/cache/pagination';
import { queryKeys } from '@/services/cache/queryKeys';

export function useMyRequests() {
  const { api } = useSession();
  return useInfiniteQuery({
    ...persistAlways,
    ...cursorPagination,
    queryKey: queryKeys.myRequests,
    queryFn: ({ pageParam: cursor, signal }) =>
      readData(api.GET('/requests', { params: { query: { cursor } }, signal })),
    select: flattenPages,
  });
}
