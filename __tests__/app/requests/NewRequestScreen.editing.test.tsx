/** @jest-environment ./__tests__/support/timeZoneEnvironment.js */

import { screen, userEvent } from '@testing-library/react-native';

import { buildBalance, buildFormContext } from '../../support/fixtures/requests';
import { openRequestForm, pressDates, selectOption } from '../../support/requestScreens';
import { StubServer } from '../../support/StubServer';
import { fillField, pressButton, pressTab } from '../../support/TestPhone';
import { setPhoneTimeZone } from '../../support/timeZones';

async function launchApp(context = buildFormContext()) {
  const server = new StubServer();
  const getForm = server.stubRoute('get', '/request-form', () => context);
  await server.launchApp();
  return getForm;
}

async function openAnnualLeaveForm(context = buildFormContext()) {
  const getForm = await launchApp(context);
  await openRequestForm('Leave', 'Annual leave');
  return getForm;
}

async function closeFormWithReason() {
  await openAnnualLeaveForm();
  await fillField('Reason', 'Family visit');
  await pressButton('Back');
  await pressButton('Back');
  await pressButton('Close');
}

test("step 1 describes each category with the server's types", async () => {
  await launchApp();

  await pressButton('New request');

  expect(await screen.findByText('Annual or study leave')).toBeOnTheScreen();
  expect(screen.getByText('Business trip')).toBeOnTheScreen();
});

test('step 2 shows the remaining days of the current year', async () => {
  await launchApp();
  await pressButton('New request');

  await pressButton('Leave');

  expect(screen.getByText('17 of 25 days left')).toBeOnTheScreen();
});

test("the calendar marks holidays and the user's other requests", async () => {
  await openAnnualLeaveForm();

  expect(screen.getByLabelText('Wednesday 10 March 2021, Founders Day')).toBeOnTheScreen();
  expect(screen.getByLabelText('Thursday 25 March 2021, Your annual leave')).toBeOnTheScreen();
  expect(screen.getByText("Founders Day doesn't count")).toBeOnTheScreen();
});

test.each(['Pacific/Midway', 'America/Los_Angeles', 'Pacific/Kiritimati'])(
  'the figures follow the pressed dates without a further call, in %s',
  async (timeZone) => {
    setPhoneTimeZone(timeZone);
    const getForm = await openAnnualLeaveForm();

    await pressDates('2021-03-01', '2021-03-15');

    expect(screen.getByText('Mon 1 Mar 2021, 9:00')).toBeOnTheScreen();
    expect(screen.getByText('10 working days')).toBeOnTheScreen();
    expect(screen.getByText('7 left after this')).toBeOnTheScreen();
    expect(screen.getByText('Jonas Berg, then Aylin Demir')).toBeOnTheScreen();
    expect(getForm).toHaveBeenCalledTimes(1);
  },
);

test.each([
  [3, 1],
  [4, 0],
])('four days against remaining=%d show %d warnings', async (remaining, expectedCount) => {
  await openAnnualLeaveForm(buildFormContext({ balances: [buildBalance({ remaining })] }));

  await pressDates('2021-03-02', '2021-03-05');

  expect(screen.queryAllByText(/^This exceeds your 2021 balance/)).toHaveLength(expectedCount);
});

test('a request across New Year shows both balances', async () => {
  const { calendar } = buildFormContext();
  await openAnnualLeaveForm(buildFormContext({ calendar: { ...calendar, today: '2021-12-01' } }));

  await pressDates('2021-12-29');
  await pressButton('Next month');
  await pressDates('2022-01-04');

  expect(screen.getByText('14 left in 2021')).toBeOnTheScreen();
  expect(screen.getByText('18 left in 2022')).toBeOnTheScreen();
});

test('an afternoon half day shortens the first date', async () => {
  await openAnnualLeaveForm();
  await pressDates('2021-03-02', '2021-03-03');

  await userEvent.press(screen.getByRole('switch', { name: 'Half day' }));
  await pressTab('Afternoon');

  expect(screen.getByText('1.5 working days')).toBeOnTheScreen();
  expect(screen.getByText('Tue 2 Mar 2021, 13:00')).toBeOnTheScreen();
});

test('changing to a type without half days keeps the dates and drops the half day', async () => {
  await openAnnualLeaveForm();
  await pressDates('2021-03-02', '2021-03-03');
  await userEvent.press(screen.getByRole('switch', { name: 'Half day' }));

  await selectOption('Type', 'Study leave');

  expect(screen.getByText('2 working days')).toBeOnTheScreen();
  expect(screen.queryByText('Half day')).toBeNull();
});

test('duty that overlaps another request gets a warning', async () => {
  await launchApp();
  await openRequestForm('Duty', 'Business trip');

  await pressDates('2021-03-25');

  expect(screen.getByText('This overlaps your annual leave on Thu 25 Mar 2021.')).toBeOnTheScreen();
});

test('going back a step keeps what was entered', async () => {
  await openAnnualLeaveForm();
  await pressDates('2021-03-02');
  await fillField('Reason', 'Family visit');

  await pressButton('Back');
  await pressButton('Study leave');

  expect(screen.getByDisplayValue('Family visit')).toBeOnTheScreen();
  expect(screen.getByText('1 working day')).toBeOnTheScreen();
});

test('closing with typed text asks first', async () => {
  await closeFormWithReason();

  expect(await screen.findByText('Discard this request?')).toBeOnTheScreen();
});

test('confirming the discard returns to Home', async () => {
  await closeFormWithReason();

  await pressButton('Discard');

  expect(await screen.findByText('Your recent requests')).toBeOnTheScreen();
});

test('closing an untouched flow returns to Home at once', async () => {
  await launchApp();
  await pressButton('New request');

  await pressButton('Close');

  expect(await screen.findByText('Your recent requests')).toBeOnTheScreen();
});
