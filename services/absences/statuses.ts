import { formatDate, formatWeekdayDate } from '@/utils/dates';

import type { AbsenceStatus } from './types';

// Each row of a list looks up one user among the statuses of the whole company.
const userIndexes = new WeakMap<AbsenceStatus[], Map<string, AbsenceStatus[]>>();

/** Returns the user's status at `timeMs`. Leave takes precedence over duty. */
export function findCurrentStatus(
  statuses: AbsenceStatus[],
  userId: string | undefined,
  timeMs: number,
): AbsenceStatus | undefined {
  if (userId === undefined) return undefined;
  const statusesByUserId = userIndexes.get(statuses) ?? groupByUserId(statuses);
  userIndexes.set(statuses, statusesByUserId);

  const currentStatuses = (statusesByUserId.get(userId) ?? []).filter(
    ({ startsAt, endsAt }) => Date.parse(startsAt) <= timeMs && timeMs < Date.parse(endsAt),
  );
  return currentStatuses.find(isLeave) ?? currentStatuses[0];
}

function groupByUserId(statuses: AbsenceStatus[]): Map<string, AbsenceStatus[]> {
  const groups = new Map<string, AbsenceStatus[]>();
  for (const status of statuses) {
    const { userId } = status;
    groups.set(userId, [...(groups.get(userId) ?? []), status]);
  }
  return groups;
}

export function isLeave(status: AbsenceStatus | undefined): boolean {
  return status?.dutyLabel === null;
}

/** Returns the text of a badge: "Back 18 Jan", or "Remote" for the duty "Remote work". */
export function formatStatusLabel({ dutyLabel, returnDate }: AbsenceStatus, today: string): string {
  if (dutyLabel !== null) return dutyLabel.replace(/ (work|duty)$/i, '');
  return returnDate === today ? 'Back today' : `Back ${formatDate(returnDate)}`;
}

export function describeReturn({ returnDate }: AbsenceStatus, today: string): string {
  return returnDate === today ? 'back this afternoon' : `back ${formatWeekdayDate(returnDate)}`;
}
