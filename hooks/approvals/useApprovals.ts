import { useInfiniteQuery } from '@tanstack/react-query';

import { useSession } from '@/context/SessionContext';
import { getApprovalListOptions } from '@/services/approvals/approvalListOptions';
import type { ApprovalFilter } from '@/services/approvals/types';
import { flattenPages } from '@/services/cache/pagination';

export function useApprovals(filter: ApprovalFilter) {
  const { api } = useSession();
  return useInfiniteQuery({ ...getApprovalListOptions(api, filter), select: flattenPages });
}
