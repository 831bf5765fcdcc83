import { screen } from '@testing-library/react-native';

import { buildBalance, buildRequest } from '../../support/fixtures/requests';
import { CURRENT_USER } from '../../support/fixtures/users';
import { stubBalances, stubMyRequests } from '../../support/requestStubs';
import { StubServer } from '../../support/StubServer';
import { pressButton, pressTab } from '../../support/TestPhone';

let server: StubServer;

beforeEach(() => {
  server = new StubServer();
  stubBalances(server, [buildBalance()]);
});

async function openRequestsTab() {
  await server.launchApp();
  await screen.findByText(/^Good \w+, Maya$/);
  await pressTab('Requests');
}

test('lists each request with its status', async () => {
  const statuses = ['pending', 'approved', 'rejected', 'cancelled'] as const;
  stubMyRequests(
    server,
    statuses.map((status) => buildRequest({ id: status, status })),
  );

  await openRequestsTab();

  for (const label of ['Pending', 'Approved', 'Rejected', 'Cancelled']) {
    expect(await screen.findByText(label)).toBeOnTheScreen();
  }
});

test('keeps the balance above the empty state', async () => {
  await openRequestsTab();

  expect(await screen.findByRole('heading', { name: 'No requests yet' })).toBeOnTheScreen();
  expect(screen.getByText('17 of 25 days left')).toBeOnTheScreen();
});

test('leads an approver to Approvals', async () => {
  await openRequestsTab();

  await pressButton('Approvals');

  expect(await screen.findByText('No requests are waiting for you.')).toBeOnTheScreen();
});

test('offers no Approvals to a user who is not an approver', async () => {
  server.stubRoute('get', '/me', () => ({ ...CURRENT_USER, isApprover: false }));

  await openRequestsTab();

  expect(screen.queryByText('Approvals')).toBeNull();
});
