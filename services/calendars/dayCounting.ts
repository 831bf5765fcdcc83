/** Counts a request's days as the server does, so that the form needs no call per change. */

import dayjs from 'dayjs';

import type { Schemas } from '@/services/api/types';

import { type DateRange, includesDate, intersectRanges, listDates } from './localDates';

export type DayPart = Schemas['DayPart'];
export type CalendarException = Schemas['CalendarExceptionResponse'];
export type WorkSchedule = Pick<Schemas['CalendarResponse'], 'workingWeekdays' | 'exceptions'>;

export interface RequestPeriod extends DateRange {
  halfDayPart: DayPart | null;
}

export interface CountedDate {
  date: string;
  days: number;
}

const DAYS_PER_PART = 0.5;
const ISO_SUNDAY = 7;
const FULL_DAY: DayPart[] = ['morning', 'afternoon'];

const EXCEPTION_PARTS: Record<CalendarException['kind'], DayPart[]> = {
  holiday: [],
  half_day: ['morning'],
  working_day: FULL_DAY,
};

export function findException(schedule: WorkSchedule, date: string): CalendarException | undefined {
  return schedule.exceptions.find((exception) => exception.date === date);
}

export function getWorkingParts(schedule: WorkSchedule, date: string): DayPart[] {
  const exception = findException(schedule, date);
  if (exception) return EXCEPTION_PARTS[exception.kind];
  return schedule.workingWeekdays.includes(dayjs(date).day() || ISO_SUNDAY) ? FULL_DAY : [];
}

/** A half day is the morning of the last date or the afternoon of the first. */
export function getHalfDayDate(range: DateRange, halfDayPart: DayPart): string {
  return halfDayPart === 'morning' ? range.endDate : range.startDate;
}

export function getCoveredParts(period: RequestPeriod, date: string): DayPart[] {
  const { halfDayPart } = period;
  if (!includesDate(period, date)) return [];
  return halfDayPart && date === getHalfDayDate(period, halfDayPart) ? [halfDayPart] : FULL_DAY;
}

export function countDaysByDate(
  period: RequestPeriod,
  schedule: WorkSchedule,
  { countsCalendarDays }: { countsCalendarDays: boolean },
): CountedDate[] {
  return listDates(period).map((date) => {
    const countedParts = countsCalendarDays ? FULL_DAY : getWorkingParts(schedule, date);
    const parts = getCoveredParts(period, date).filter((part) => countedParts.includes(part));
    return { date, days: parts.length * DAYS_PER_PART };
  });
}

export function sumDays(items: { days: number }[]): number {
  return items.reduce((sum, { days }) => sum + days, 0);
}

/** Returns whether both periods cover the same half of any date. */
export function hasOverlap(first: RequestPeriod, second: RequestPeriod): boolean {
  return listDates(intersectRanges(first, second)).some((date) =>
    getCoveredParts(first, date).some((part) => getCoveredParts(second, date).includes(part)),
  );
}
