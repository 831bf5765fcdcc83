import { screen } from '@testing-library/react-native';

import type { EmployeeRequest } from '@/services/requests/types';

import {
  buildApproval,
  buildRequest,
  buildStep,
  HR_USER,
  MANAGER,
} from '../../support/fixtures/requests';
import { CURRENT_USER } from '../../support/fixtures/users';
import {
  emitRequestUpdated,
  OFFLINE_MESSAGE,
  stubApprovals,
  stubMyRequests,
  stubRequest,
} from '../../support/requestStubs';
import { createErrorResponse, StubServer } from '../../support/StubServer';
import { pressButton } from '../../support/TestPhone';

const CANCEL_PATH = '/requests/{request_id}/cancel';
const DECIDED_AT = '2021-03-02T09:12:00';
const APPROVED_STEP = buildStep({
  state: 'approved',
  approver: MANAGER,
  decidedAt: DECIDED_AT,
  comment: 'Enjoy!',
});
const APPROVED_REQUEST = buildRequest({ status: 'approved', steps: [APPROVED_STEP] });
const CANCELLED_REQUEST = buildRequest({
  status: 'cancelled',
  cancelledAt: DECIDED_AT,
  cancelledBy: CURRENT_USER,
});

let server: StubServer;

beforeEach(() => {
  server = new StubServer();
});

async function openOwnRequest(request: EmployeeRequest = buildRequest()) {
  stubMyRequests(server, [request]);
  stubRequest(server, request);
  await server.launchApp();
  await pressButton('Annual leave');
}

async function openApproval() {
  stubApprovals(server, [buildApproval('Omar')]);
  await server.launchApp();
  await pressButton('Omar');
}

test('the timeline shows the approver, state, time and comment of each step', async () => {
  const hrStep = buildStep({ role: 'hr', candidates: [HR_USER], pendingSince: DECIDED_AT });

  await openOwnRequest(buildRequest({ steps: [APPROVED_STEP, hrStep] }));

  expect(screen.getByText('Jonas Berg approved')).toBeOnTheScreen();
  expect(screen.getByText('Manager · Tue 2 Mar 2021, 9:12')).toBeOnTheScreen();
  expect(screen.getByText('Enjoy!')).toBeOnTheScreen();
  expect(screen.getByText('Waiting for Aylin Demir')).toBeOnTheScreen();
  expect(screen.getByText('Human resources · since Tue 2 Mar 2021')).toBeOnTheScreen();
});

test('request.updated shows the decision and removes the cancel button', async () => {
  await openOwnRequest();
  stubRequest(server, APPROVED_REQUEST);

  await emitRequestUpdated(server, APPROVED_REQUEST);

  expect(await screen.findByText('Jonas Berg approved')).toBeOnTheScreen();
  expect(screen.queryByText('Cancel request')).toBeNull();
});

test('a confirmed cancellation cancels the request', async () => {
  server.stubRoute('post', CANCEL_PATH, () => CANCELLED_REQUEST);
  await openOwnRequest();
  await pressButton('Cancel request');

  await pressButton('Yes, cancel');

  expect(await screen.findByText('You cancelled the request')).toBeOnTheScreen();
});

test('an unconfirmed cancellation sends nothing', async () => {
  const cancel = server.stubRoute('post', CANCEL_PATH, () => CANCELLED_REQUEST);
  await openOwnRequest();
  await pressButton('Cancel request');

  await pressButton('Keep it');

  expect(cancel).not.toHaveBeenCalled();
});

test('a cancellation that loses to a decision shows that decision', async () => {
  server.stubRoute('post', CANCEL_PATH, () => createErrorResponse(409, 'already_decided'));
  await openOwnRequest();
  await pressButton('Cancel request');
  stubRequest(server, APPROVED_REQUEST);

  await pressButton('Yes, cancel');

  expect(await screen.findByText('Already decided by someone else')).toBeOnTheScreen();
  expect(await screen.findByText('Jonas Berg approved')).toBeOnTheScreen();
});

test('an offline cancellation shows an error and stays retryable', async () => {
  await openOwnRequest();
  await pressButton('Cancel request');
  server.isReachable = false;

  await pressButton('Yes, cancel');

  expect(await screen.findByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  expect(await screen.findByLabelText('Cancel request')).toBeEnabled();
});

test('a listed request opens while offline', async () => {
  stubMyRequests(server, [buildRequest({ reason: 'Family visit' })]);
  await server.launchApp();
  await screen.findByText('Pending');
  server.isReachable = false;

  await pressButton('Annual leave');

  await screen.findByText('Offline');
  expect(screen.getByText('Family visit')).toBeOnTheScreen();
});

test('an approver decides on the detail screen', async () => {
  const steps = [{ ...APPROVED_STEP, approver: CURRENT_USER }];
  const decidedRequest = buildApproval('Omar', { steps, ownStep: { order: 1, state: 'approved' } });
  server.stubRoute('post', '/approvals/{request_id}/approve', () => {
    stubRequest(server, decidedRequest);
    return decidedRequest;
  });
  stubRequest(server, buildApproval('Omar'));
  await openApproval();

  await pressButton('Approve');

  expect(await screen.findByText('You approved')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Reject')).toBeNull();
});

test('a request that the user may no longer see is not shown from the cache', async () => {
  server.stubRoute('get', '/requests/{request_id}', () => createErrorResponse(404, 'not_found'));

  await openApproval();

  expect(
    await screen.findByText('This request may have moved to another approver.'),
  ).toBeOnTheScreen();
});
