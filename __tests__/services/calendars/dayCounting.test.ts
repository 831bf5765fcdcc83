/** @jest-environment ./__tests__/support/timeZoneEnvironment.js */

import {
  type CalendarException,
  countDaysByDate,
  type DayPart,
  hasOverlap,
  sumDays,
} from '@/services/calendars/dayCounting';

import { getUtcOffsetHours, setPhoneTimeZone, TIME_ZONES } from '../../support/timeZones';

interface CountOptions {
  workingWeekdays?: number[];
  exceptions?: CalendarException[];
  halfDayPart?: DayPart;
  countsCalendarDays?: boolean;
}

const SIX_DAY_WEEK = { workingWeekdays: [1, 2, 3, 4, 5, 6] };
const SEVEN_DAY_WEEK = { workingWeekdays: [1, 2, 3, 4, 5, 6, 7] };
const TUESDAY_HOLIDAY = buildExceptions('holiday', ['2027-12-07']);
const HOLIDAY_WEEK = buildExceptions(
  'holiday',
  [15, 16, 17, 18, 19].map((day) => `2027-11-${day}`),
);
const HALF_FRIDAY = buildExceptions('half_day', ['2027-10-15']);
const HALF_SATURDAYS = {
  ...SIX_DAY_WEEK,
  ...buildExceptions('half_day', ['2027-04-03', '2027-04-10', '2027-04-17', '2027-04-24']),
};
const WORKED_SATURDAY = buildExceptions('working_day', ['2027-06-19']);
const CALENDAR_DAYS = { ...SIX_DAY_WEEK, countsCalendarDays: true };
const FIRST_AFTERNOON: CountOptions = { ...SEVEN_DAY_WEEK, halfDayPart: 'afternoon' };
const FREE_AFTERNOON: CountOptions = { ...HALF_FRIDAY, halfDayPart: 'afternoon' };

const DAY_COUNT_CASES: [string, number, string, string, CountOptions][] = [
  ['Monday to Sunday', 5, '2027-06-14', '2027-06-20', {}],
  ['one Wednesday', 1, '2027-01-13', '2027-01-13', {}],
  ['one Monday', 1, '2027-01-11', '2027-01-11', {}],
  ['one Friday', 1, '2027-01-15', '2027-01-15', {}],
  ['Wednesday to the next Wednesday', 6, '2027-01-13', '2027-01-20', {}],
  ['a week without a holiday', 5, '2027-12-06', '2027-12-10', {}],
  ['a week with a holiday', 4, '2027-12-06', '2027-12-10', TUESDAY_HOLIDAY],
  ['a week of holidays', 0, '2027-11-15', '2027-11-19', HOLIDAY_WEEK],
  ['Sunday to Wednesday of a six-day week', 3, '2027-02-07', '2027-02-10', SIX_DAY_WEEK],
  ['Sunday to Wednesday in calendar days', 4, '2027-02-07', '2027-02-10', CALENDAR_DAYS],
  ['one morning', 0.5, '2027-03-10', '2027-03-10', { halfDayPart: 'morning' }],
  ['eleven dates from an afternoon', 10.5, '2027-03-23', '2027-04-02', FIRST_AFTERNOON],
  ['a date whose afternoon is not worked', 0.5, '2027-10-15', '2027-10-15', HALF_FRIDAY],
  ['an afternoon that is not worked', 0, '2027-10-15', '2027-10-15', FREE_AFTERNOON],
  ['a month with four half Saturdays', 24, '2027-04-01', '2027-04-30', HALF_SATURDAYS],
  ['a week with a worked Saturday', 6, '2027-06-14', '2027-06-20', WORKED_SATURDAY],
  ['a year, across both daylight-saving changes', 261, '2027-01-01', '2027-12-31', {}],
  ['a year in calendar days', 365, '2027-01-01', '2027-12-31', CALENDAR_DAYS],
];

function buildExceptions(kind: CalendarException['kind'], dates: string[]) {
  return { exceptions: dates.map((date) => ({ date, kind, name: 'Exception' })) };
}

function countDays(startDate: string, endDate: string, options: CountOptions) {
  const { workingWeekdays = [1, 2, 3, 4, 5], exceptions = [] } = options;
  const { halfDayPart = null, countsCalendarDays = false } = options;
  const period = { startDate, endDate, halfDayPart };
  return sumDays(countDaysByDate(period, { workingWeekdays, exceptions }, { countsCalendarDays }));
}

describe.each(TIME_ZONES)('in $timeZone', ({ timeZone, januaryOffsetHours, julyOffsetHours }) => {
  beforeAll(() => setPhoneTimeZone(timeZone));

  test('the time zone is in effect', () => {
    expect(getUtcOffsetHours('2027-01-13')).toBe(januaryOffsetHours);
    expect(getUtcOffsetHours('2027-07-13')).toBe(julyOffsetHours);
  });

  test.each(DAY_COUNT_CASES)('%s counts %d', (_name, expectedDays, startDate, endDate, options) => {
    expect(countDays(startDate, endDate, options)).toBe(expectedDays);
  });
});

test.each([
  ['morning', 'morning', true],
  ['morning', 'afternoon', false],
  ['morning', null, true],
  [null, null, true],
] as const)('halfDayPart=%s and halfDayPart=%s overlap: %s', (first, second, expectedResult) => {
  const range = { startDate: '2027-04-08', endDate: '2027-04-08' };

  const result = hasOverlap({ ...range, halfDayPart: first }, { ...range, halfDayPart: second });

  expect(result).toBe(expectedResult);
});

test('a range that ends at noon does not overlap one that starts that afternoon', () => {
  const result = hasOverlap(
    { startDate: '2027-04-06', endDate: '2027-04-08', halfDayPart: 'morning' },
    { startDate: '2027-04-08', endDate: '2027-04-09', halfDayPart: 'afternoon' },
  );

  expect(result).toBe(false);
});
