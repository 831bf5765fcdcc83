import { setAppState } from '../../support/appState';
import { buildApproval, buildStep } from '../../support/fixtures/requests';
import { listNotificationTexts } from '../../support/phoneState';
import { StubServer } from '../../support/StubServer';

const NEW_STEP = buildStep({ pendingSince: '2999-01-01T00:00:00Z' });

/** Registers a phone, then runs one periodic check for each page of requester names. */
async function runChecks(...pages: string[][]) {
  const server = new StubServer();
  const { phone } = await server.enrollPhone();
  await setAppState('background');
  await phone.backgroundScheduler.runTask();

  for (const names of pages) {
    const items = names.map((name) => buildApproval(name, { id: name, steps: [NEW_STEP] }));
    server.stubRoute('get', '/approvals', ({ url }) => ({
      items: url.searchParams.has('newestFirst') ? items : [],
      nextCursor: 'more',
      totalCount: 100,
    }));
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
