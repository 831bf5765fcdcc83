import { screen } from '@testing-library/react-native';

import { readData } from '@/services/api/readData';
import { addDays } from '@/services/calendars/localDates';

import { buildDraft, launchAppAs, submitRequest } from '../support/realRequests';
import { createUser, enrollUser } from '../support/realServer';
import { pressButton, pressTab } from '../support/TestPhone';

/** Creates a manager whose report, Grace, has asked to work remotely from today on. */
async function createPendingRequest() {
  const manager = await createUser();
  const requester = await createUser({ displayName: 'Grace Hopper', managerId: manager.id });
  const api = await enrollUser(requester);
  const { today } = await readData(api.GET('/calendar'));
  const dm = await readData(
    api.POST('/conversations', { body: { kind: 'dm', memberIds: [manager.id] } }),
  );
  await api.POST('/conversations/{conversation_id}/messages', {
    params: { path: { conversation_id: dm.id } },
    body: { idempotencyKey: crypto.randomUUID(), body: 'The trains are on strike' },
  });
  const request = await submitRequest(api, 'remote', buildDraft(today, addDays(today, 1)));
  return { manager, request };
}

test('an approval from the row appears on Home and in the conversation list', async () => {
  const { manager } = await createPendingRequest();
  await launchAppAs(manager);
  await pressTab('Messages');
  await screen.findByText('Grace Hopper');
  await pressTab('Home');

  await pressButton(/^Approve /);

  expect(await screen.findByText('Grace is on remote work')).toBeOnTheScreen();
  await pressTab('Messages');
  expect(await screen.findByRole('button', { name: /^Grace Hopper, Remote/ })).toBeOnTheScreen();
});

test("an approval appears on a teammate's open calendar", async () => {
  const { manager, request } = await createPendingRequest();
  const managerApi = await enrollUser(manager);
  await launchAppAs(await createUser({ managerId: manager.id }));
  await pressButton('Calendar: Away today');
  await screen.findByText('No one is away');

  const params = { path: { request_id: request.id } };
  await managerApi.POST('/approvals/{request_id}/approve', { params, body: {} });

  expect(await screen.findByText('Grace Hopper')).toBeOnTheScreen();
  expect(screen.getByText(/^Remote work · /)).toBeOnTheScreen();
});
