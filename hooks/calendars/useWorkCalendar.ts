import { useQuery } from '@tanstack/react-query';

import { useSession } from '@/context/SessionContext';
import { readData } from '@/services/api/readData';
import { persistAlways } from '@/services/cache/cachePersistence';
import { queryKeys } from '@/services/cache/queryKeys';

export function useWorkCalendar() {
  const { api } = useSession();
  return useQuery({
    ...persistAlways,
    queryKey: queryKeys.workCalendar,
    queryFn: () => readData(api.GET('/calendar')),
  });
}
