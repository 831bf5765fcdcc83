import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSession } from '@/context/SessionContext';
import { getApprovalListOptions } from '@/services/approvals/approvalListOptions';
import type { ApprovalFilter } from '@/services/approvals/types';
import { dropLaterPages, flattenPages } from '@/services/cache/pagination';
import { queryKeys } from '@/services/cache/queryKeys';

export function useApprovals(filter: ApprovalFilter) {
  const { api, queryClient } = useSession();
  // Home goes on observing the pending list, but shows only its first page.
  useEffect(
    () => () => dropLaterPages(queryClient, queryKeys.approvalList(filter)),
    [queryClient, filter],
  );

  return useInfiniteQuery({ ...getApprovalListOptions(api, filter), select: flattenPages });
}
