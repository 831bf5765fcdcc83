import { fireEvent, screen } from '@testing-library/react-native';

import { buildFormContext, buildRequest } from '../../support/fixtures/requests';
import { openRequestForm, pressDates } from '../../support/requestScreens';
import { OFFLINE_MESSAGE, stubRequest } from '../../support/requestStubs';
import { createErrorResponse, StubServer } from '../../support/StubServer';
import { fillField, pressButton } from '../../support/TestPhone';

let server: StubServer;
let submit: jest.Mock;

beforeEach(async () => {
  server = new StubServer();
  server.stubRoute('get', '/request-form', () => buildFormContext());
  submit = server.stubRoute('post', '/requests', () => buildRequest({ days: 4 }));
  stubRequest(server, buildRequest({ days: 4 }));
  await server.launchApp();
});

async function fillAnnualLeaveForm() {
  await openRequestForm('Leave', 'Annual leave');
  await pressDates('2021-03-15', '2021-03-19');
}

async function submitWithLostResponse() {
  submit.mockRejectedValueOnce(new TypeError('Network request failed'));
  await pressButton('Submit request');
  await screen.findByText(OFFLINE_MESSAGE);
}

function countIdempotencyKeys() {
  return new Set(submit.mock.calls.map(([{ body }]) => body.idempotencyKey)).size;
}

test('sends the entered values as local date-times', async () => {
  await openRequestForm('Duty', 'Business trip');
  await pressDates('2021-03-15', '2021-03-16');
  await pressButton('Start');
  await fillField(/^Time/, '07:30');
  await pressButton('Done');
  await fillField('Destination', ' Hamburg ');
  await fillField('Reason', 'Port visit');

  await pressButton('Submit request');

  await screen.findByText('You sent the request');
  expect(submit.mock.lastCall[0].body).toMatchObject({
    typeId: 'type-trip',
    start: '2021-03-15T07:30:00',
    end: '2021-03-16T17:00:00',
    halfDay: false,
    destination: 'Hamburg',
    reason: 'Port visit',
  });
});

test("the submitted request shows the server's day count", async () => {
  await fillAnnualLeaveForm();
  await screen.findByText('5 working days');

  await pressButton('Submit request');

  expect(await screen.findByText('4 working days')).toBeOnTheScreen();
});

test('a double tap uses one idempotency key', async () => {
  await fillAnnualLeaveForm();
  const button = screen.getByLabelText('Submit request');

  fireEvent.press(button);
  fireEvent.press(button);

  await screen.findByText('You sent the request');
  expect(countIdempotencyKeys()).toBe(1);
});

test('a retry repeats the idempotency key', async () => {
  await fillAnnualLeaveForm();
  await submitWithLostResponse();

  await pressButton('Submit request');

  await screen.findByText('Request sent');
  expect(submit).toHaveBeenCalledTimes(2);
  expect(countIdempotencyKeys()).toBe(1);
});

test('an edit after a lost response is reported as not sent', async () => {
  await fillAnnualLeaveForm();
  await submitWithLostResponse();
  await fillField('Reason', 'Family visit');

  await pressButton('Submit request');

  expect(await screen.findByText(/already sent, without your last changes/)).toBeOnTheScreen();
});

test('an offline submit shows an error and keeps what was entered', async () => {
  await fillAnnualLeaveForm();
  await fillField('Reason', 'Family visit');
  server.isReachable = false;

  await pressButton('Submit request');

  expect(await screen.findByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Family visit')).toBeOnTheScreen();
  expect(screen.getByText('5 working days')).toBeOnTheScreen();
});

test('each invalid field gets its own message, and nothing is sent', async () => {
  await openRequestForm('Duty', 'Business trip');
  await fillField('Reason', 'a'.repeat(501));

  await pressButton('Submit request');

  expect(screen.getByText('Choose your dates in the calendar.')).toBeOnTheScreen();
  expect(screen.getByText('Enter where you are going.')).toBeOnTheScreen();
  expect(screen.getByText('Keep the reason to 500 characters.')).toBeOnTheScreen();
  expect(screen.getByText('501/500')).toBeOnTheScreen();
  expect(submit).not.toHaveBeenCalled();
});

test.each([
  ['insufficient_balance', undefined, "You don't have enough days left for these dates."],
  ['request_overlap', undefined, 'You already have leave on some of these dates.'],
  ['no_working_days', undefined, 'There is no working time on these dates.'],
  ['no_approver', undefined, 'Nobody can approve this request yet. Ask HR to set an approver.'],
  ['validation_failed', 'type_archived', 'This type is no longer offered. Choose another.'],
  ['validation_failed', 'end_before_start', "The end can't be before the start."],
  ['validation_failed', 'span_too_long', "One request can't be longer than a year."],
] as const)('a refusal with code=%s and reason=%s is explained', async (code, reason, message) => {
  submit.mockReturnValue(createErrorResponse(422, code, { reason }));
  await fillAnnualLeaveForm();

  await pressButton('Submit request');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});
