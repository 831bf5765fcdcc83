import { findCurrentStatus, formatStatusLabel } from '@/services/absences/statuses';

import { buildStatus } from '../../support/fixtures/absences';
import { OMAR } from '../../support/fixtures/conversations';

const LEAVE = buildStatus();
const DUTY = buildStatus({ dutyLabel: 'Remote work' });

test.each([
  ['2021-02-28T22:45Z', undefined],
  ['2021-02-28T23:00Z', LEAVE],
  ['2021-03-05T22:45Z', LEAVE],
  ['2021-03-05T23:00Z', undefined],
])('a status includes its start and excludes its end: %s', (instant, expectedStatus) => {
  expect(findCurrentStatus([LEAVE], OMAR.id, Date.parse(instant))).toBe(expectedStatus);
});

test('looking up 100 users reads the list of statuses once', () => {
  const getUserId = jest.fn(() => OMAR.id);
  const statuses = [Object.defineProperty(buildStatus(), 'userId', { get: getUserId })];

  for (let index = 0; index < 100; index++) findCurrentStatus(statuses, `user-${index}`, 0);

  expect(getUserId).toHaveBeenCalledTimes(1);
});

test('leave takes precedence over duty', () => {
  expect(findCurrentStatus([DUTY, LEAVE], OMAR.id, Date.parse(LEAVE.startsAt))).toBe(LEAVE);
});

test.each([
  ['Remote', DUTY],
  ['Business trip', buildStatus({ dutyLabel: 'Business trip' })],
  ['Back today', buildStatus({ returnDate: '2021-03-02' })],
])('a badge reads %s', (expectedLabel, status) => {
  expect(formatStatusLabel(status, '2021-03-02')).toBe(expectedLabel);
});
