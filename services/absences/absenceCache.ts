import type { QueryClient } from '@tanstack/react-query';

import type { ServerEvents } from '@/services/api/types';
import { refreshQueries, updateQueries } from '@/services/cache/cacheUpdates';
import { queryKeys } from '@/services/cache/queryKeys';

import type { Absence, AbsenceStatus } from './types';

export function handleStatusesUpdated(
  queryClient: QueryClient,
  { userIds, statuses }: ServerEvents['statuses.updated'],
): void {
  updateQueries<AbsenceStatus[]>(queryClient, queryKeys.absenceStatuses, (cachedStatuses) => [
    ...cachedStatuses.filter(({ userId }) => !userIds.includes(userId)),
    ...statuses,
  ]);
  // Only a phone that is showing one of these profiles makes a call.
  for (const userId of userIds) void refreshQueries(queryClient, queryKeys.profile(userId));
}

/** Every cached range gets the absence, since each reader selects by date. */
export function handleAbsenceUpdated(
  queryClient: QueryClient,
  { id, absence }: ServerEvents['absence.updated'],
): void {
  updateQueries<Absence[]>(queryClient, queryKeys.teamAbsences, (absences) => {
    const otherAbsences = absences.filter((item) => item.id !== id);
    return absence ? [...otherAbsences, absence].sort(compareByStartDate) : otherAbsences;
  });
}

function compareByStartDate(first: Absence, second: Absence): number {
  return Date.parse(first.startDate) - Date.parse(second.startDate);
}
