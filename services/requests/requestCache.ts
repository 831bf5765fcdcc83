import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

import type { Page, ServerEvents } from '@/services/api/types';
import { isDecisionInFlight } from '@/services/approvals/approvalCache';
import { refreshQueries, updateQueries } from '@/services/cache/cacheUpdates';
import { flattenPages } from '@/services/cache/pagination';
import { queryKeys } from '@/services/cache/queryKeys';

import type { EmployeeRequest } from './types';

type RequestPages = InfiniteData<Page<EmployeeRequest>>;

/** The event has no content, because a request looks different to each viewer. */
export function handleRequestUpdated(
  queryClient: QueryClient,
  userId: string,
  event: ServerEvents['request.updated'],
): void {
  refreshDetails(queryClient, queryKeys.request(event.requestId));
  if (event.requesterId === userId) refreshOwnRequests(queryClient);
  else refreshApprovals(queryClient);
}

export function handleRequestsInvalidated(queryClient: QueryClient): void {
  refreshDetails(queryClient, queryKeys.allRequests);
  refreshOwnRequests(queryClient);
  refreshApprovals(queryClient);
}

/** Refetches everything that is computed from the user's own requests. */
export function refreshOwnRequests(queryClient: QueryClient): void {
  for (const queryKey of [queryKeys.myRequests, queryKeys.balances, queryKeys.requestForm]) {
    void refreshQueries(queryClient, queryKey);
  }
}

/** Stores the server's response to a submit or a cancellation, so that it shows at once. */
export function storeOwnRequest(queryClient: QueryClient, request: EmployeeRequest): void {
  queryClient.setQueryData(queryKeys.request(request.id), request);
  updateQueries<RequestPages>(queryClient, queryKeys.myRequests, (data) =>
    insertRequest(data, request),
  );
  refreshOwnRequests(queryClient);
}

export function findListedRequest(
  queryClient: QueryClient,
  requestId: string,
): EmployeeRequest | undefined {
  return [queryKeys.myRequests, queryKeys.approvals]
    .flatMap((queryKey) => queryClient.getQueriesData<RequestPages>({ queryKey, type: 'active' }))
    .flatMap(([, data]) => (data ? flattenPages(data) : []))
    .find(({ id }) => id === requestId);
}

function refreshDetails(queryClient: QueryClient, queryKey: QueryKey): void {
  // A closed detail screen then reopens with the refreshed list's copy, not with its outdated one.
  queryClient.removeQueries({ queryKey, type: 'inactive' });
  void refreshQueries(queryClient, queryKey);
}

function refreshApprovals(queryClient: QueryClient): void {
  // A decision refreshes the lists itself, once its row has finished its exit animation.
  if (!isDecisionInFlight(queryClient)) void refreshQueries(queryClient, queryKeys.approvals);
}

function insertRequest(data: RequestPages, request: EmployeeRequest): RequestPages {
  if (flattenPages(data).some(({ id }) => id === request.id)) return data;
  const pages = data.pages.map((page, index) =>
    index === 0 ? { ...page, items: [request, ...page.items] } : page,
  );
  return { ...data, pages };
}
