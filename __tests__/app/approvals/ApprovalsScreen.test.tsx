import { screen, userEvent, waitFor } from '@testing-library/react-native';

import type { EmployeeRequest } from '@/services/requests/types';

import { createDeferred } from '../../support/createDeferred';
import { buildApproval } from '../../support/fixtures/requests';
import { OFFLINE_MESSAGE, stubApprovals } from '../../support/requestStubs';
import { createErrorResponse, StubServer } from '../../support/StubServer';
import { fillField, pressButton, pressTab } from '../../support/TestPhone';

const APPROVE_PATH = '/approvals/{request_id}/approve';
const REJECT_PATH = '/approvals/{request_id}/reject';
const APPROVE_LABEL = "Approve Omar's annual leave";
const REJECT_LABEL = "Reject Omar's annual leave";
const DECIDED_REQUEST = buildApproval('Omar', { ownStep: { order: 2, state: 'approved' } });

let server: StubServer;

beforeEach(async () => {
  server = new StubServer();
  stubApprovals(server, [
    buildApproval('Omar', {
      ownStep: { order: 2, state: 'pending' },
      balancesAfter: [{ year: 2021, remaining: 11 }],
    }),
  ]);
  await server.launchApp();
  await pressButton('See all: Waiting for you');
  await screen.findByText('Pending · 1');
});

test("a row shows the requester's balance afterwards", () => {
  expect(screen.getByText('15–19 Mar 2021 · 11 left after this')).toBeOnTheScreen();
});

test('one tap approves the step that the row showed', async () => {
  const approve = server.stubRoute('post', APPROVE_PATH, () => DECIDED_REQUEST);
  stubApprovals(server, []);

  await pressButton(APPROVE_LABEL);

  expect(await screen.findByText("Approved Omar's annual leave")).toBeOnTheScreen();
  expect(await screen.findByText('All caught up')).toBeOnTheScreen();
  expect(approve.mock.lastCall?.[0].body).toEqual({ stepOrder: 2 });
});

test('a decided row leaves the list even if the refetch fails', async () => {
  server.stubRoute('post', APPROVE_PATH, () => {
    server.isReachable = false;
    return DECIDED_REQUEST;
  });

  await pressButton(APPROVE_LABEL);

  expect(await screen.findByText('All caught up')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Pending' })).toBeOnTheScreen();
});

test('both buttons are disabled while the decision is in flight', async () => {
  const response = createDeferred<EmployeeRequest>();
  server.stubRoute('post', APPROVE_PATH, () => response.promise);
  stubApprovals(server, []);

  await pressButton(APPROVE_LABEL);

  expect(screen.getByLabelText(APPROVE_LABEL)).toBeDisabled();
  expect(screen.getByLabelText(REJECT_LABEL)).toBeDisabled();
  response.resolve(DECIDED_REQUEST);
  await screen.findByText('All caught up');
});

test('a rejection sends its comment', async () => {
  const reject = server.stubRoute('post', REJECT_PATH, () => DECIDED_REQUEST);
  stubApprovals(server, []);
  await pressButton(REJECT_LABEL);
  await fillField('Comment (optional)', 'Stocktaking week');

  await pressButton('Reject request');

  await screen.findByText('All caught up');
  expect(reject.mock.lastCall?.[0].body).toEqual({ comment: 'Stocktaking week', stepOrder: 2 });
});

test('a press beside the rejection dialog keeps the comment', async () => {
  await pressButton(REJECT_LABEL);
  await fillField('Comment (optional)', 'Stocktaking week');

  await userEvent.press(screen.getByTestId('dialog-backdrop', { includeHiddenElements: true }));

  expect(screen.getByLabelText('Comment (optional)')).toHaveDisplayValue('Stocktaking week');
});

test('a comment over 500 characters cannot be sent', async () => {
  await pressButton(REJECT_LABEL);

  await fillField('Comment (optional)', 'a'.repeat(501));

  expect(screen.getByText('Keep the comment to 500 characters.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Reject request')).toBeDisabled();
});

test('a 409 explains itself and refreshes the list', async () => {
  server.stubRoute('post', APPROVE_PATH, () => createErrorResponse(409, 'already_decided'));
  stubApprovals(server, []);

  await pressButton(APPROVE_LABEL);

  expect(await screen.findByText('Already decided by someone else')).toBeOnTheScreen();
  expect(await screen.findByText('All caught up')).toBeOnTheScreen();
});

test('a press dismisses the toast of a failed decision', async () => {
  server.isReachable = false;
  await pressButton(APPROVE_LABEL);

  await userEvent.press(await screen.findByText(OFFLINE_MESSAGE));

  await waitFor(() => expect(screen.queryByText(OFFLINE_MESSAGE)).not.toBeOnTheScreen());
});

test('an offline decision fails, stays retryable and is not sent on reconnection', async () => {
  const approve = server.stubRoute('post', APPROVE_PATH, () => DECIDED_REQUEST);
  server.isReachable = false;
  await pressButton(APPROVE_LABEL);
  await screen.findByText(OFFLINE_MESSAGE);
  await screen.findByText('Offline');

  server.isReachable = true;
  await waitFor(() => expect(screen.queryByText('Offline')).not.toBeOnTheScreen());

  expect(screen.getByLabelText(APPROVE_LABEL)).toBeEnabled();
  expect(approve).not.toHaveBeenCalled();
});

test('a row that the user approved shows the overall status instead of buttons', async () => {
  stubApprovals(server, [DECIDED_REQUEST]);

  await pressTab('Approved');

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  expect(screen.queryByLabelText(APPROVE_LABEL)).toBeNull();
});
