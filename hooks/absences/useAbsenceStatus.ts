import { useQuery } from '@tanstack/react-query';

import { useSession } from '@/context/SessionContext';
import { useCompanyClock } from '@/hooks/calendars/useCompanyClock';
import { findCurrentStatus, formatStatusLabel } from '@/services/absences/statuses';
import { readData } from '@/services/api/readData';
import { persistAlways } from '@/services/cache/cachePersistence';
import { queryKeys } from '@/services/cache/queryKeys';

// Events keep the statuses current, so a row that mounts has no reason to fetch them again.
const STALE_TIME_MS = 10 * 60 * 1000;

/** Returns the absence that a user is in now, from one query for the whole company. */
export function useAbsenceStatus(userId: string | undefined) {
  const { api } = useSession();
  const { timeMs, today } = useCompanyClock();
  const { data: status } = useQuery({
    ...persistAlways,
    staleTime: STALE_TIME_MS,
    queryKey: queryKeys.absenceStatuses,
    queryFn: async () => (await readData(api.GET('/absences/statuses'))).items,
    select: (statuses) => findCurrentStatus(statuses, userId, timeMs),
  });
  return status && { ...status, label: formatStatusLabel(status, today) };
}

export type LabeledStatus = ReturnType<typeof useAbsenceStatus>;
