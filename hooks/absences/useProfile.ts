import { useQuery } from '@tanstack/react-query';

import { useSession } from '@/context/SessionContext';
import { readData } from '@/services/api/readData';
import { persistRecent } from '@/services/cache/cachePersistence';
import { queryKeys } from '@/services/cache/queryKeys';

export function useProfile(userId: string) {
  const { api } = useSession();
  return useQuery({
    ...persistRecent,
    queryKey: queryKeys.profile(userId),
    queryFn: () => readData(api.GET('/users/{user_id}', { params: { path: { user_id: userId } } })),
  });
}
