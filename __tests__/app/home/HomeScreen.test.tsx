import { act, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { EncryptedStorage } from '@/services/storage/EncryptedStorage';

import { buildApproval, buildBalance, buildRequest } from '../../support/fixtures/requests';
import { CURRENT_USER } from '../../support/fixtures/users';
import {
  emitRequestUpdated,
  stubApprovals,
  stubBalances,
  stubMyRequests,
} from '../../support/requestStubs';
import { createErrorResponse, StubServer } from '../../support/StubServer';
import { pressButton } from '../../support/TestPhone';

let server: StubServer;

beforeEach(() => {
  server = new StubServer();
  stubBalances(server, [buildBalance()]);
});

test('shows the count of all pending approvals and the first five', async () => {
  const names = ['Ana', 'Ben', 'Cem', 'Dan', 'Eva', 'Fay', 'Gus'];
  stubApprovals(
    server,
    names.map((name) => buildApproval(name)),
  );

  await server.launchApp();

  expect(await screen.findByLabelText('Waiting for you, 7')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^Approve /)).toHaveLength(5);
});

test('shows no approvals section to a user who is not an approver', async () => {
  server.stubRoute('get', '/me', () => ({ ...CURRENT_USER, isApprover: false }));

  await server.launchApp();

  await screen.findByText(/^Good \w+, Maya$/);
  expect(screen.queryByText('Waiting for you')).toBeNull();
});

test('request.updated adds a first approval, although the cached user is not an approver', async () => {
  server.stubRoute('get', '/me', () => ({ ...CURRENT_USER, isApprover: false }));
  await server.launchApp();
  await screen.findByText('No requests yet');
  stubApprovals(server, [buildApproval('Omar')]);

  await emitRequestUpdated(server, buildApproval('Omar'));

  expect(await screen.findByLabelText('Waiting for you, 1')).toBeOnTheScreen();
});

test("request.updated refreshes the user's requests and balance", async () => {
  stubMyRequests(server, [buildRequest()]);
  await server.launchApp();
  await screen.findByText('Pending');
  const rejectedRequest = buildRequest({ status: 'rejected' });
  stubMyRequests(server, [rejectedRequest]);
  stubBalances(server, [buildBalance({ entitlement: 25, pending: 0, remaining: 22 })]);

  await emitRequestUpdated(server, rejectedRequest);

  expect(await screen.findByText('Rejected')).toBeOnTheScreen();
  expect(await screen.findByText('22 of 25 days left')).toBeOnTheScreen();
});

test("requests.invalidated refreshes the approvals and the user's requests", async () => {
  await server.launchApp();
  await screen.findByText('No requests yet');
  stubApprovals(server, [buildApproval('Omar')]);
  stubMyRequests(server, [buildRequest({ status: 'rejected' })]);

  await act(async () => server.realtime.emitServerEvent('requests.invalidated', {}));

  expect(await screen.findByLabelText('Waiting for you, 1')).toBeOnTheScreen();
  expect(await screen.findByText('Rejected')).toBeOnTheScreen();
});

test('a pull refreshes the balance', async () => {
  await server.launchApp();
  await screen.findByText('17 of 25 days left');
  stubBalances(server, [buildBalance({ remaining: 19 })]);

  await act(screen.UNSAFE_getByType(RefreshControl).props.onRefresh);

  expect(await screen.findByText('19 of 27 days left')).toBeOnTheScreen();
});

test('a section that failed to load can be retried', async () => {
  server.stubRoute('get', '/requests', () => createErrorResponse(429, 'rate_limited'));
  await server.launchApp();
  await screen.findByText("Couldn't load this");
  stubMyRequests(server, [buildRequest()]);

  await pressButton('Try again');

  expect(await screen.findByText('15–19 Mar 2021 · 5 days')).toBeOnTheScreen();
});

test('a cold start without a connection shows the stored content', async () => {
  stubApprovals(server, [buildApproval('Omar')]);
  stubMyRequests(server, [buildRequest()]);
  const { phone, profile } = await server.enrollPhone();
  await phone.launchApp();
  await screen.findByText('Omar');
  const storage = await EncryptedStorage.open(profile.id, phone);
  await waitFor(async () => expect(await storage.getItem('cache')).toContain('request-own'));
  server.isReachable = false;

  await phone.restartApp();

  expect(screen.getByText('17 of 25 days left')).toBeOnTheScreen();
  expect(screen.getByText('Omar')).toBeOnTheScreen();
  expect(screen.getByText('15–19 Mar 2021 · 5 days')).toBeOnTheScreen();
});
