import { waitFor } from '@testing-library/react-native';

import { createEnvelope } from '@/dev/pushScripts';

import { setAppState } from '../../support/appState';
import { buildApproval, buildStep } from '../../support/fixtures/requests';
import { listNotificationTexts, runServices } from '../../support/phoneState';
import { StubServer } from '../../support/StubServer';

const NEW_STEP = buildStep({ pendingSince: '2999-01-01T00:00:00Z' });

/** The requests of `names` are the newest of a long backlog. */
function stubApprovals(server: StubServer, names: string[]) {
  const items = names.map((name) => buildApproval(name, { id: name, steps: [NEW_STEP] }));
  return server.stubRoute('get', '/approvals', ({ url }) => ({
    items: url.searchParams.has('newestFirst') ? items : [],
    nextCursor: 'more',
    totalCount: 100,
  }));
}

/** Registers a phone, then runs one periodic check for each page of requester names. */
async function runChecks(...pages: string[][]) {
  const server = new StubServer();
  const { phone } = await server.enrollPhone();
  await setAppState('background');
  await phone.backgroundScheduler.runTask();

  for (const names of pages) {
    stubApprovals(server, names);
    await phone.backgroundScheduler.runTask();
  }
  return listNotificationTexts(phone).map((text) => text.split(':')[0]);
}

test('the check finds a new approval behind a long backlog', async () => {
  expect(await runChecks(['Ann'])).toEqual(['Ann needs your approval']);
});

test('the check does not repeat an approval that returns to the first page', async () => {
  expect(await runChecks(['Ann'], ['Ben'], ['Ann'])).toEqual([
    'Ann needs your approval',
    'Ben needs your approval',
  ]);
});

test('the check shows one notification for more than five new approvals', async () => {
  const names = ['Ann', 'Ben', 'Cal', 'Dee', 'Eli', 'Fay'];

  expect(await runChecks(names, names)).toEqual(['New requests need your approval']);
});

test('the check does not repeat the approvals of a summary from the socket', async () => {
  const server = new StubServer();
  const { phone } = await server.enrollPhone();
  await phone.backgroundScheduler.runTask();
  const listApprovals = stubApprovals(server, ['Ann']);
  const summary = { type: 'approval', title: '6 requests', body: 'Open Approvals.' } as const;
  const envelope = await createEnvelope(summary, 'device-1', phone.secureStore);

  await runServices(phone, async () => {
    server.realtime.emitServerEvent('notification.created', envelope);
    await waitFor(() => expect(listApprovals).toHaveBeenCalled());
    await phone.backgroundScheduler.runTask();
  });

  expect(listNotificationTexts(phone)).toEqual(['6 requests: Open Approvals.']);
});
