import { useQuery } from '@tanstack/react-query';

import { useSession } from '@/context/SessionContext';
import { readData } from '@/services/api/readData';
import { persistAlways } from '@/services/cache/cachePersistence';
import { queryKeys } from '@/services/cache/queryKeys';

/** A null `year` selects the current year in the company's time zone. */
export function useBalances(year: number | null = null) {
  const { api } = useSession();
  return useQuery({
    ...persistAlways,
    queryKey: queryKeys.yearBalances(year),
    queryFn: () => readData(api.GET('/balance', { params: { query: { year } } })),
  });
}
