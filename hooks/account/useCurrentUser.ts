import { useQuery } from '@tanstack/react-query';

import { useSession } from '@/context/SessionContext';
import { readData } from '@/services/api/readData';
import { persistAlways } from '@/services/cache/cachePersistence';
import { queryKeys } from '@/services/cache/queryKeys';

export function useCurrentUser({ refetchOnMount = true } = {}) {
  const { api } = useSession();
  return useQuery({
    ...persistAlways,
    refetchOnMount,
    queryKey: queryKeys.currentUser,
    queryFn: () => readData(api.GET('/me')),
  });
}
