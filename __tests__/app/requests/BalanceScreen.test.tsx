import { screen } from '@testing-library/react-native';

import type { LedgerEntry } from '@/services/balances/types';

import { ANNUAL_TYPE, buildBalance, STUDY_TYPE } from '../../support/fixtures/requests';
import { selectOption } from '../../support/requestScreens';
import { OFFLINE_MESSAGE, stubBalances } from '../../support/requestStubs';
import { StubServer } from '../../support/StubServer';
import { pressButton } from '../../support/TestPhone';

const LEDGER_ENTRIES: LedgerEntry[] = [
  { kind: 'carryover', days: 5, date: '2021-01-01', endDate: '2021-03-31', note: 'Carried over' },
  { kind: 'accrual', days: 20, date: '2021-01-01', endDate: '2021-12-31', note: 'Allowance' },
  { kind: 'taken', days: -3, date: '2021-01-04', endDate: '2021-01-06', note: null },
];

let server: StubServer;

beforeEach(async () => {
  server = new StubServer();
  stubBalances(server, [
    buildBalance({ unusedCarryOverDays: 2, carryOverExpiresOn: '2021-03-31' }),
    buildBalance({ typeId: STUDY_TYPE.id, type: STUDY_TYPE, isAnnual: false, remaining: 4 }),
    buildBalance({ year: 2022, remaining: 20 }),
  ]);
  const ledger = { items: LEDGER_ENTRIES, nextCursor: null, year: 2021, typeId: ANNUAL_TYPE.id };
  server.stubRoute('get', '/annual-ledger', () => ledger);
  await server.launchApp();
  await pressButton('17 of 25 days left');
  await screen.findByText('Taken');
});

test('shows the figures of each type', () => {
  for (const label of ['Entitlement: 25', 'Used: 3', 'Pending: 5', 'Remaining: 17']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
  expect(screen.getByText('4 of 12 left')).toBeOnTheScreen();
});

test('warns of carried days that will expire', () => {
  expect(screen.getByText('2 carried-over days expire on 31 March')).toBeOnTheScreen();
});

test('breaks annual leave down into carry-over, accrual periods and taken days', () => {
  for (const text of ['Valid until 31 Mar 2021', '+5', '1 Jan – 31 Dec 2021', '+20', '−3']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('the year selector loads that year', async () => {
  await selectOption('Year', '2022');

  expect(await screen.findByLabelText('Remaining: 20')).toBeOnTheScreen();
});

test('a year that is not cached shows an error while offline', async () => {
  server.isReachable = false;

  await selectOption('Year', '2022');

  expect(await screen.findByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
});
