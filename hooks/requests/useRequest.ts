import { useQuery } from '@tanstack/react-query';

import { useSession } from '@/context/SessionContext';
import { readData } from '@/services/api/readData';
import { queryKeys } from '@/services/cache/queryKeys';
import { findListedRequest } from '@/services/requests/requestCache';

export function useRequest(requestId: string) {
  const { api, queryClient } = useSession();
  return useQuery({
    queryKey: queryKeys.request(requestId),
    queryFn: () =>
      readData(api.GET('/requests/{request_id}', { params: { path: { request_id: requestId } } })),
    // A request that was opened from a list shows at once, also offline, and is then refetched.
    initialData: () => findListedRequest(queryClient, requestId),
    initialDataUpdatedAt: 0,
  });
}
