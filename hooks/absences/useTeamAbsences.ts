import { useQuery } from '@tanstack/react-query';

import { useSession } from '@/context/SessionContext';
import { fetchTeamAbsences } from '@/services/absences/fetchTeamAbsences';
import { persistRecent } from '@/services/cache/cachePersistence';
import { queryKeys } from '@/services/cache/queryKeys';
import { type DateRange, hasCommonDate } from '@/services/calendars/localDates';

/** Lists the absences of the user and their team that cover a date of `range`. */
export function useTeamAbsences(range: DateRange) {
  const { api } = useSession();
  return useQuery({
    ...persistRecent,
    queryKey: queryKeys.teamAbsenceRange(range),
    queryFn: () => fetchTeamAbsences(api, range),
    select: (absences) => absences.filter((absence) => hasCommonDate(absence, range)),
  });
}
