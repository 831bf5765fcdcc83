import { projectBalances } from '@/services/balances/balanceProjection';
import { listDates } from '@/services/calendars/localDates';

import { buildBalance } from '../../support/fixtures/requests';

function listFullDays(startDate: string, endDate: string) {
  return listDates({ startDate, endDate }).map((date) => ({ date, days: 1 }));
}

test('a request that uses the whole balance misses no days', () => {
  const balance = buildBalance({ remaining: 3 });

  const projections = projectBalances([balance], listFullDays('2021-03-01', '2021-03-03'));

  expect(projections).toEqual([{ year: 2021, remaining: 0, missingDays: 0 }]);
});

test('a request across New Year charges each date to its own year', () => {
  const balances = [buildBalance({ remaining: 1 }), buildBalance({ year: 2022, remaining: 20 })];

  const projections = projectBalances(balances, listFullDays('2021-12-30', '2022-01-03'));

  expect(projections).toEqual([
    { year: 2021, remaining: -1, missingDays: 1 },
    { year: 2022, remaining: 17, missingDays: 0 },
  ]);
});

test('only the days that accrue by the last date are added', () => {
  const balance = buildBalance({
    remaining: 0.55,
    upcomingAccruals: [
      { startDate: '2021-11-01', endDate: '2021-11-30', days: 1.67 },
      { startDate: '2021-12-01', endDate: '2021-12-31', days: 1.67 },
    ],
    limits: [
      { startDate: '2021-01-01', endDate: '2021-10-31', availableDays: 0.55 },
      { startDate: '2021-01-01', endDate: '2021-11-30', availableDays: 2.22 },
      { startDate: '2021-01-01', endDate: '2021-12-31', availableDays: 3.89 },
    ],
  });

  const projections = projectBalances([balance], listFullDays('2021-11-01', '2021-11-02'));

  expect(projections).toEqual([{ year: 2021, remaining: 0.22, missingDays: 0 }]);
});

test('carried days do not fund dates after their expiry', () => {
  const balance = buildBalance({
    remaining: 6,
    limits: [
      { startDate: '2021-01-01', endDate: '2021-12-31', availableDays: 6 },
      { startDate: '2021-04-01', endDate: '2021-12-31', availableDays: 1 },
    ],
  });

  const projections = projectBalances([balance], listFullDays('2021-03-31', '2021-04-03'));

  expect(projections).toEqual([{ year: 2021, remaining: 2, missingDays: 2 }]);
});

test('a negative balance that the server accepts still counts as missing days', () => {
  const balance = buildBalance({
    remaining: 1,
    maxNegativeDays: 5,
    limits: [{ startDate: '2021-01-01', endDate: '2021-12-31', availableDays: 6 }],
  });

  const projections = projectBalances([balance], listFullDays('2021-10-11', '2021-10-15'));

  expect(projections).toEqual([{ year: 2021, remaining: -4, missingDays: 4 }]);
});
