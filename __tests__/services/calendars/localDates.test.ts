import { formatDateRange } from '@/services/calendars/localDates';

jest.useFakeTimers({ now: new Date('2027-06-15T12:00') });

test.each([
  ['2027-01-15', '2027-01-15', 'Fri 15 Jan'],
  ['2027-02-15', '2027-02-19', '15–19 Feb'],
  ['2027-03-29', '2027-04-02', '29 Mar – 2 Apr'],
  ['2027-12-27', '2028-01-04', '27 Dec – 4 Jan 2028'],
  ['2028-01-31', '2028-02-04', '31 Jan – 4 Feb 2028'],
])('formatDateRange formats %s to %s as "%s"', (startDate, endDate, expectedText) => {
  expect(formatDateRange({ startDate, endDate })).toBe(expectedText);
});
