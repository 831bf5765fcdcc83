import { infiniteQueryOptions } from '@tanstack/react-query';

import type { ApiClient } from '@/services/api/createApiClient';
import { readData } from '@/services/api/readData';
import { persistAlways, persistRecent } from '@/services/cache/cachePersistence';
import { cursorPagination } from '@/services/cache/pagination';
import { queryKeys } from '@/services/cache/queryKeys';

import type { ApprovalFilter } from './types';

export function getApprovalListOptions(api: ApiClient, filter: ApprovalFilter) {
  const { status } = filter;
  const category = filter.category === 'all' ? null : filter.category;
  const isShownOnHome = status === 'pending' && category === null;

  return infiniteQueryOptions({
    ...(isShownOnHome ? persistAlways : persistRecent),
    ...cursorPagination,
    queryKey: queryKeys.approvalList(filter),
    queryFn: ({ pageParam: cursor, signal }) =>
      readData(api.GET('/approvals', { params: { query: { status, category, cursor } }, signal })),
  });
}
