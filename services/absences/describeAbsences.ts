import type { UserSummary } from '@/services/api/types';
import { getCoveredParts } from '@/services/calendars/dayCounting';
import { formatDateRange } from '@/services/calendars/localDates';
import { deduplicateBy } from '@/utils/deduplicateBy';
import { getFirstName, joinDetails, joinWords, lowercaseInitial } from '@/utils/text';

import type { Absence, TeamOverlap } from './types';

const MAX_NAME_COUNT = 3;
const MULTI_DAY_HALF_TEXTS = { morning: 'until midday', afternoon: 'from midday' };

/** Describes an absence as "On leave · 18–22 Jan" or "Remote work · Fri 15 Jan · morning". */
export function describeAbsence(absence: Absence): string {
  return joinDetails(getAbsenceLabel(absence), describePeriod(absence));
}

export function getAbsenceLabel({ dutyLabel }: Absence): string {
  return dutyLabel ?? 'On leave';
}

export function describePeriod(absence: Absence): string {
  const { startDate, endDate, halfDayPart } = absence;
  const halfText =
    halfDayPart && (startDate === endDate ? halfDayPart : MULTI_DAY_HALF_TEXTS[halfDayPart]);
  return joinDetails(formatDateRange(absence), halfText);
}

export function listAbsentUsers(absences: Absence[]): UserSummary[] {
  return deduplicateBy(absences, ({ user }) => user.id).map(({ user }) => user);
}

/** Summarizes the absences that cover `today`: "Priya is on leave, Tom is on remote work". */
export function summarizeToday(absences: Absence[], today: string): string {
  if (absences.length > MAX_NAME_COUNT) {
    const users = listAbsentUsers(absences);
    return `${joinFirstNames(users)} ${users.length === 1 ? 'is' : 'are'} away`;
  }
  return absences.map((absence) => describeToday(absence, today)).join(', ');
}

function describeToday(absence: Absence, today: string): string {
  const name = getFirstName(absence.user.displayName);
  const sentence = `${name} is on ${lowercaseInitial(absence.dutyLabel ?? 'leave')}`;
  const parts = getCoveredParts(absence, today);
  return parts.length === 1 ? `${sentence} this ${parts[0]}` : sentence;
}

/** Lists `users` as "Tom and Sofia", or as "Tom, Sofia and 5 more" when `totalCount` is large. */
export function joinFirstNames(users: UserSummary[], totalCount = users.length): string {
  const nameCount = totalCount > MAX_NAME_COUNT ? MAX_NAME_COUNT - 1 : MAX_NAME_COUNT;
  const names = users.slice(0, nameCount).map(({ displayName }) => getFirstName(displayName));
  const remainingCount = totalCount - names.length;
  return joinWords(remainingCount > 0 ? [...names, `${remainingCount} more`] : names, 'and');
}

export function describeTeamOverlap({ absentCount, teammateCount }: TeamOverlap): string {
  if (absentCount === 0) return 'No one else in the team is away';
  return `${absentCount} of ${teammateCount} in the team ${absentCount === 1 ? 'is' : 'are'} away`;
}
