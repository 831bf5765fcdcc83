import { screen } from '@testing-library/react-native';

import type { ApiClient } from '@/services/api/createApiClient';

import { buildDraft, findWorkWeek, launchAppAs, submitRequest } from '../support/realRequests';
import { createUser, enrollUser, type TestUser } from '../support/realServer';
import { selectOption } from '../support/requestScreens';
import { pressButton, pressTab } from '../support/TestPhone';

let manager: TestUser;

beforeEach(async () => {
  manager = await createUser();
});

async function submitAsReport(displayName: string, typeCode: string) {
  const api = await enrollUser(await createUser({ displayName, managerId: manager.id }));
  const { monday } = await findWorkWeek(api);
  return (await submitRequest(api, typeCode, buildDraft(monday))).id;
}

async function decideRequest(api: ApiClient, action: 'approve' | 'reject', requestId: string) {
  const params = { path: { request_id: requestId } };
  await api.POST(`/approvals/{request_id}/${action}`, { params, body: {} });
}

test('check 9: an approved request leaves Pending, and the count on Home drops to 1', async () => {
  await submitAsReport('Alan Turing', 'sick');
  await submitAsReport('Joan Clarke', 'remote');
  await launchAppAs(manager);
  await screen.findByLabelText('Waiting for you, 2');
  await pressButton('See all: Waiting for you');

  await pressButton("Approve Alan Turing's sick leave");

  await screen.findByText('Pending · 1');
  expect(screen.queryByText('Alan Turing')).not.toBeOnTheScreen();
  expect(screen.getByText('Joan Clarke')).toBeOnTheScreen();
  await pressButton('Back');
  expect(await screen.findByLabelText('Waiting for you, 1')).toBeOnTheScreen();
});

test('check 10: Leave and Rejected list only rejected leave requests', async () => {
  const api = await enrollUser(manager);
  await decideRequest(api, 'reject', await submitAsReport('Report A', 'sick'));
  await decideRequest(api, 'reject', await submitAsReport('Report B', 'remote'));
  await decideRequest(api, 'approve', await submitAsReport('Report C', 'sick'));
  await submitAsReport('Report D', 'sick');
  await launchAppAs(manager);
  await pressButton('See all: Waiting for you');

  await selectOption('Category', 'Leave');
  await pressTab('Rejected');

  expect(await screen.findByText('Report A')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Report /)).toHaveLength(1);
});

test("a new request appears on the approver's open Home screen", async () => {
  await launchAppAs(manager);
  await screen.findByText('No requests yet');

  await submitAsReport('Alan Turing', 'sick');

  expect(await screen.findByLabelText('Waiting for you, 1')).toBeOnTheScreen();
});
