import { findException, type WorkSchedule } from '@/services/calendars/dayCounting';
import { getMonth, includesDate } from '@/services/calendars/localDates';
import {
  type CalendarMark,
  createExceptionMark,
  deduplicateMarks,
} from '@/services/requests/calendarMarks';
import { CATEGORY_LABELS } from '@/services/requests/describeRequest';

import type { Absence } from './types';

const MAX_MARK_COUNT = 4;

/** Lists a date's holiday, and one mark for each absent person. */
export function listTeamDateMarks(
  date: string,
  absences: Absence[],
  schedule: WorkSchedule,
): CalendarMark[] {
  const exception = findException(schedule, date);
  const absenceMarks = absences
    .filter((absence) => includesDate(absence, date))
    .map(({ category, user }) => ({ kind: category, label: `${user.displayName} is away` }));
  const marks = exception ? [createExceptionMark(exception), ...absenceMarks] : absenceMarks;
  return deduplicateMarks(marks).slice(0, MAX_MARK_COUNT);
}

export function listTeamMonthMarks(month: string, schedule: WorkSchedule): CalendarMark[] {
  const exceptions = schedule.exceptions.filter(({ date }) => getMonth(date) === month);
  return deduplicateMarks([
    { kind: 'leave', label: CATEGORY_LABELS.leave },
    { kind: 'duty', label: CATEGORY_LABELS.duty },
    ...exceptions.map(createExceptionMark),
  ]);
}
