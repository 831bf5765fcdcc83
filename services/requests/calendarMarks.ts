import { type CalendarException, findException } from '@/services/calendars/dayCounting';
import { getDateRange, getMonth, includesDate } from '@/services/calendars/localDates';
import { deduplicateBy } from '@/utils/deduplicateBy';
import { joinWords, lowercaseInitial } from '@/utils/text';

import type { BookedRequest, RequestCategory, RequestFormContext, RequestType } from './types';

/** A dot under a date of a calendar, or a line of its legend. */
export interface CalendarMark {
  kind: CalendarException['kind'] | RequestCategory;
  label: string;
}

const EXCEPTION_SUFFIXES: Record<CalendarException['kind'], string> = {
  holiday: '',
  half_day: ' is a half day',
  working_day: ' is a working day',
};

export function listDateMarks(date: string, context: RequestFormContext): CalendarMark[] {
  const exception = findException(context.calendar, date);
  const requestMarks = listRequestMarks(
    context.bookedRequests.filter((request) => includesDate(getDateRange(request), date)),
  );
  return exception ? [createExceptionMark(exception), ...requestMarks] : requestMarks;
}

/** Lists the legend of `month`, in which all holidays share one line. */
export function listMonthMarks(
  month: string,
  type: RequestType,
  context: RequestFormContext,
): CalendarMark[] {
  const exceptions = context.calendar.exceptions.filter(({ date }) => getMonth(date) === month);
  const exceptionMarks = deduplicateMarks(exceptions.map(createExceptionMark));
  const holidayMarks = exceptionMarks.filter(({ kind }) => kind === 'holiday');
  const requests = context.bookedRequests.filter(
    ({ start, end }) => getMonth(start) <= month && month <= getMonth(end),
  );
  return [
    ...(holidayMarks.length > 0 ? [mergeHolidayMarks(holidayMarks, type)] : []),
    ...exceptionMarks.filter(({ kind }) => kind !== 'holiday'),
    ...listRequestMarks(requests),
  ];
}

export function createExceptionMark({ kind, name }: CalendarException): CalendarMark {
  return { kind, label: name + EXCEPTION_SUFFIXES[kind] };
}

function mergeHolidayMarks(marks: CalendarMark[], type: RequestType): CalendarMark {
  const labels = marks.map(({ label }) => label);
  const names = joinWords(labels, 'and');
  const predicate = marks.length === 1 ? "doesn't count" : "don't count";
  return { kind: 'holiday', label: type.countsCalendarDays ? names : `${names} ${predicate}` };
}

function listRequestMarks(requests: BookedRequest[]): CalendarMark[] {
  return deduplicateMarks(
    requests.map(({ category, label }) => ({
      kind: category,
      label: `Your ${lowercaseInitial(label)}`,
    })),
  );
}

export function deduplicateMarks(marks: CalendarMark[]): CalendarMark[] {
  return deduplicateBy(marks, ({ label }) => label);
}
