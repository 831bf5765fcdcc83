import { infiniteQueryOptions, useInfiniteQuery } from '@tanstack/react-query';

import { useSession } from '@/context/SessionContext';
import type { ApiClient } from '@/services/api/createApiClient';
import { readData } from '@/services/api/readData';
import type { ApprovalFilter } from '@/services/approvals/types';
import { persistAlways, persistRecent } from '@/services/cache/cachePersistence';
import { cursorPagination, flattenPages } from '@/services/cache/pagination';
import { queryKeys } from '@/services/cache/queryKeys';

export function useApprovals(filter: ApprovalFilter) {
  const { api } = useSession();
  return useInfiniteQuery({ ...createApprovalsQuery(api, filter), select: flattenPages });
}

export function createApprovalsQuery(api: ApiClient, filter: ApprovalFilter) {
  const { status } = filter;
  const category = filter.category === 'all' ? null : filter.category;
  const isShownOnHome = status === 'pending' && category === null;

  return infiniteQueryOptions({
    ...(isShownOnHome ? persistAlways : persistRecent),
    ...cursorPagination,
    queryKey: queryKeys.approvalList(filter),
    queryFn: ({ pageParam: cursor }) =>
      readData(api.GET('/approvals', { params: { query: { status, category, cursor } } })),
  });
}
