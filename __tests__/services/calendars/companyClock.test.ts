import { getZonedDate } from '@/services/calendars/companyClock';

test.each([
  ['Europe/Berlin', '2022-01-01'],
  ['America/Los_Angeles', '2021-12-31'],
])("the company's date in %s is %s", (timeZone, expectedDate) => {
  expect(getZonedDate(Date.parse('2021-12-31T23:00Z'), timeZone)).toBe(expectedDate);
});

test("a time zone that the system lacks gives the phone's date", () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);

  expect(getZonedDate(Date.parse('2021-12-31T12:00'), 'Europe/Unknown')).toBe('2021-12-31');
});

test('100 rows share one formatting of the date', () => {
  const formatToParts = jest.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts');

  for (let index = 0; index < 100; index++) getZonedDate(0, 'Europe/Berlin');

  expect(formatToParts).toHaveBeenCalledTimes(1);
});
