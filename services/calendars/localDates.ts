/** Local dates are `YYYY-MM-DD` strings and times are `HH:mm`, so no time zone can shift them. */

import dayjs, { type Dayjs } from 'dayjs';

import { formatDate, formatTime, formatWeekdayDate } from '@/utils/dates';

/** Both dates are inclusive. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

export function getDateRange({ start, end }: { start: string; end: string }): DateRange {
  return { startDate: start.slice(0, 10), endDate: end.slice(0, 10) };
}

export function getLocalTime(localDateTime: string): string {
  return localDateTime.slice(11, 16);
}

/** Returns the `YYYY-MM` of `date`. */
export function getMonth(date: string): string {
  return date.slice(0, 7);
}

/** Returns the first and last date of a `YYYY-MM` month. */
export function getMonthRange(month: string): DateRange {
  const startDate = `${month}-01`;
  return { startDate, endDate: dayjs(startDate).endOf('month').format('YYYY-MM-DD') };
}

export function hasCommonDate(first: DateRange, second: DateRange): boolean {
  return first.startDate <= second.endDate && second.startDate <= first.endDate;
}

/** Without a common date, the result ends before it starts and so includes no date. */
export function intersectRanges(first: DateRange, second: DateRange): DateRange {
  return {
    startDate: first.startDate > second.startDate ? first.startDate : second.startDate,
    endDate: first.endDate < second.endDate ? first.endDate : second.endDate,
  };
}

export function includesDate({ startDate, endDate }: DateRange, date: string): boolean {
  return startDate <= date && date <= endDate;
}

export function listDates({ startDate, endDate }: DateRange): string[] {
  const dates = [];
  for (let date = startDate; date <= endDate; date = addDays(date, 1)) dates.push(date);
  return dates;
}

export function addDays(date: string, dayCount: number): string {
  return dayjs(date).add(dayCount, 'day').format('YYYY-MM-DD');
}

/** Puts `time` on a date with no daylight-saving change, on which every time of day exists. */
export function parseLocalTime(time: string): Dayjs {
  return dayjs(`2020-06-15T${time}`);
}

/** A no-break space keeps "AM" or "PM" on the line of its time. */
export function formatLocalTime(time: string): string {
  return formatTime(parseLocalTime(time)).replace(' ', '\u00a0');
}

/** Formats a range as "Fri 15 Jan", "15–19 Feb" or "29 Mar – 2 Apr". */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  if (startDate === endDate) return formatWeekdayDate(startDate);
  const start = dayjs(startDate);
  if (start.isSame(endDate, 'month')) return `${start.date()}–${formatDate(endDate)}`;
  const startText = start.isSame(endDate, 'year') ? start.format('D MMM') : formatDate(start);
  return `${startText} – ${formatDate(endDate)}`;
}
