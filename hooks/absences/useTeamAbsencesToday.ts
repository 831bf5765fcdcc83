import { useQuery } from '@tanstack/react-query';

import { useSession } from '@/context/SessionContext';
import { useCompanyClock } from '@/hooks/calendars/useCompanyClock';
import { fetchTeamAbsences } from '@/services/absences/fetchTeamAbsences';
import { persistAlways } from '@/services/cache/cachePersistence';
import { queryKeys } from '@/services/cache/queryKeys';
import { addDays, includesDate } from '@/services/calendars/localDates';

// Keeps a cached result right on the following days.
const LOOKAHEAD_DAYS = 7;

/** Lists the absences of the user's teammates on the company's current date. */
export function useTeamAbsencesToday() {
  const { api, userId } = useSession();
  const { today } = useCompanyClock();
  // Until the company's time zone is loaded, `today` is the phone's date, which can be ahead.
  const range = { startDate: addDays(today, -1), endDate: addDays(today, LOOKAHEAD_DAYS) };

  return useQuery({
    ...persistAlways,
    queryKey: queryKeys.upcomingTeamAbsences,
    queryFn: () => fetchTeamAbsences(api, range),
    select: (absences) =>
      absences.filter((absence) => absence.user.id !== userId && includesDate(absence, today)),
  });
}
