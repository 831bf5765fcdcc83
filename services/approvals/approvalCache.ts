import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { Schemas } from '@/services/api/types';
import { updateQueries } from '@/services/cache/cacheUpdates';
import { flattenPages } from '@/services/cache/pagination';
import { queryKeys } from '@/services/cache/queryKeys';
import type { EmployeeRequest } from '@/services/requests/types';

export type ApprovalPages = InfiniteData<Schemas['ApprovalPage']>;

export const DECISION_MUTATION_KEY = ['decision'];

export function isDecisionInFlight(queryClient: QueryClient): boolean {
  return queryClient.isMutating({ mutationKey: DECISION_MUTATION_KEY }) > 0;
}

/** Stores the server's response to a decision, and takes the request off the pending lists. */
export function storeDecidedRequest(queryClient: QueryClient, request: EmployeeRequest): void {
  queryClient.setQueryData(queryKeys.request(request.id), request);
  updateQueries<ApprovalPages>(queryClient, queryKeys.approvalList({ status: 'pending' }), (data) =>
    removeApproval(data, request.id),
  );
}

function removeApproval(data: ApprovalPages, requestId: string): ApprovalPages {
  if (!flattenPages(data).some(({ id }) => id === requestId)) return data;
  const pages = data.pages.map((page) => ({
    ...page,
    items: page.items.filter(({ id }) => id !== requestId),
    totalCount: page.totalCount - 1,
  }));
  return { ...data, pages };
}
