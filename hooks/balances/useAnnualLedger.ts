import { useQuery } from '@tanstack/react-query';

import { useSession } from '@/context/SessionContext';
import { readData } from '@/services/api/readData';
import { persistRecent } from '@/services/cache/cachePersistence';
import { queryKeys } from '@/services/cache/queryKeys';

export function useAnnualLedger(year: number) {
  const { api } = useSession();
  return useQuery({
    ...persistRecent,
    queryKey: queryKeys.annualLedger(year),
    queryFn: () => readData(api.GET('/annual-ledger', { params: { query: { year } } })),
  });
}
