import { formatDate, formatWeekdayDate } from '@/utils/dates';

import type { AbsenceStatus } from './types';

/** Returns the user's status at `timeMs`. Leave takes precedence over duty. */
export function findCurrentStatus(
  statuses: AbsenceStatus[],
  userId: string | undefined,
  timeMs: number,
): AbsenceStatus | undefined {
  const currentStatuses = statuses.filter(
    (status) =>
      status.userId === userId &&
      Date.parse(status.startsAt) <= timeMs &&
      timeMs < Date.parse(status.endsAt),
  );
  return currentStatuses.find(isLeave) ?? currentStatuses[0];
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
