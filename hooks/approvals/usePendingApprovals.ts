import { useInfiniteQuery } from '@tanstack/react-query';

import { useSession } from '@/context/SessionContext';
import type { ApprovalPages } from '@/services/approvals/approvalCache';
import { getApprovalListOptions } from '@/services/approvals/approvalListOptions';
import type { ApprovalFilter } from '@/services/approvals/types';

/** Selects the first page of the requests that wait for the user, with their `totalCount`. */
export function usePendingApprovals(category: ApprovalFilter['category'] = 'all') {
  const { api } = useSession();
  return useInfiniteQuery({
    ...getApprovalListOptions(api, { status: 'pending', category }),
    select: getFirstPage,
  });
}

function getFirstPage(data: ApprovalPages) {
  return data.pages[0];
}
