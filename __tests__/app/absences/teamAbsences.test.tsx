import { act, screen } from '@testing-library/react-native';

import { installFakeClock, stubAbsences } from '../../support/absenceStubs';
import { buildAbsence, SOFIA } from '../../support/fixtures/absences';
import { buildFormContext } from '../../support/fixtures/requests';
import { CURRENT_USER } from '../../support/fixtures/users';
import { openRequestForm, pressDates } from '../../support/requestScreens';
import { createErrorResponse, StubServer } from '../../support/StubServer';
import { pressButton } from '../../support/TestPhone';

const SOFIA_DUTY = buildAbsence({
  user: SOFIA,
  category: 'duty',
  dutyLabel: 'Field work',
  startDate: '2021-03-03',
  endDate: '2021-03-09',
});
const OWN_LEAVE = buildAbsence({ user: CURRENT_USER, endDate: '2021-03-02' });

installFakeClock();

async function launchApp() {
  const server = new StubServer();
  const getAbsences = stubAbsences(server, [buildAbsence(), OWN_LEAVE, SOFIA_DUTY]);
  server.stubRoute('get', '/calendar', () => buildFormContext().calendar);
  server.stubRoute('get', '/request-form', () => buildFormContext());
  await server.launchApp();
  await screen.findByText('Omar is on leave');
  return { server, getAbsences };
}

test("Away today changes at the company's midnight", async () => {
  await launchApp();

  await act(() => jest.advanceTimersByTimeAsync(14 * 60 * 60 * 1000));

  expect(screen.getByText('Omar is on leave, Sofia is on field work')).toBeOnTheScreen();
});

test('a cancellation empties Away today', async () => {
  const { server } = await launchApp();

  server.realtime.emitServerEvent('absence.updated', { id: buildAbsence().id, absence: null });

  expect(await screen.findByText('No one in your team is away')).toBeOnTheScreen();
});

test("the team calendar shows the month's absences and holidays", async () => {
  await launchApp();

  await pressButton('Calendar: Away today');

  expect(await screen.findByText('On leave · 1–5 Mar')).toBeOnTheScreen();
  expect(screen.getByText('Field work · 3–9 Mar')).toBeOnTheScreen();
  expect(screen.getByLabelText('Wednesday 10 March 2021, Founders Day')).toBeOnTheScreen();
});

test('selecting a date narrows the calendar to it', async () => {
  await launchApp();
  await pressButton('Calendar: Away today');

  await pressDates('2021-03-08');

  expect(await screen.findByText('Sofia Rossi')).toBeOnTheScreen();
  expect(screen.queryByText('Omar Haddad')).toBeNull();
});

test('a month that failed to load can be retried', async () => {
  const { getAbsences } = await launchApp();
  await pressButton('Calendar: Away today');
  await screen.findByText('Sofia Rossi');
  getAbsences.mockReturnValueOnce(createErrorResponse(429, 'rate_limited'));
  await pressButton('Next month');

  await pressButton('Try again');

  expect(await screen.findByText('No one is away')).toBeOnTheScreen();
});

test('the request form lists absent teammates with no call per change', async () => {
  const { getAbsences } = await launchApp();
  await openRequestForm('Leave', 'Annual leave');
  await pressDates('2021-03-02');
  await screen.findByText('1 teammate is away on these dates');
  getAbsences.mockClear();

  await pressDates('2021-03-04');

  expect(screen.getByText('2 teammates are away on these dates')).toBeOnTheScreen();
  expect(screen.getByText('Field work · 3–9 Mar')).toBeOnTheScreen();
  expect(getAbsences).not.toHaveBeenCalled();
});
