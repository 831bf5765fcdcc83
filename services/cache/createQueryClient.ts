import { QueryClient } from '@tanstack/react-query';

import { dropLaterPages } from './pagination';

const STALE_TIME_MS = 5000;

export function createQueryClient(): QueryClient {
  // `networkMode: 'always'` makes an offline call fail at once instead of running later by itself.
  const queryClient = new QueryClient({
    defaultOptions: {
      // The session refetches when the server is reachable again, so a query needs no retry.
      queries: { networkMode: 'always', retry: false, staleTime: STALE_TIME_MS },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (type === 'observerRemoved' && query.getObserversCount() === 0) {
      dropLaterPages(queryClient, query.queryKey);
    }
  });
  return queryClient;
}
