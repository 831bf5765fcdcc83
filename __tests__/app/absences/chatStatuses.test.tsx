import { act, screen } from '@testing-library/react-native';

import { installFakeClock, stubDirectMessage, stubStatuses } from '../../support/absenceStubs';
import { setAppState } from '../../support/appState';
import { buildStatus, OMAR_PROFILE, SOFIA } from '../../support/fixtures/absences';
import { OMAR } from '../../support/fixtures/conversations';
import { StubServer } from '../../support/StubServer';
import { fillField, pressButton, pressTab } from '../../support/TestPhone';

const BADGE = 'Back 8 Mar';

installFakeClock();

async function openConversationList(status = buildStatus()) {
  const server = new StubServer();
  const postConversation = stubDirectMessage(server);
  const getStatuses = stubStatuses(server, [status]);
  const memberPage = { items: [OMAR], nextCursor: null };
  server.stubRoute('get', '/conversations/{conversation_id}/members', () => memberPage);
  server.stubRoute('get', '/users/{user_id}', () => OMAR_PROFILE);
  const phone = await server.launchApp();
  await pressTab('Messages');
  await screen.findByText('Omar Haddad');
  return { server, phone, postConversation, getStatuses };
}

async function advanceMinutes(minuteCount: number) {
  await act(() => jest.advanceTimersByTimeAsync(minuteCount * 60_000));
}

test('a cancellation removes the badge with no call', async () => {
  const { server, getStatuses } = await openConversationList();
  await screen.findByText(BADGE);

  server.realtime.emitServerEvent('statuses.updated', { userIds: [OMAR.id], statuses: [] });
  await advanceMinutes(0);

  expect(screen.queryByText(BADGE)).toBeNull();
  expect(getStatuses).toHaveBeenCalledTimes(1);
});

test("a half day's badge ends by itself at midday", async () => {
  await openConversationList(
    buildStatus({ endsAt: '2021-03-02T12:00Z', returnDate: '2021-03-02' }),
  );
  await screen.findByText('Back today');

  await advanceMinutes(180);

  expect(screen.queryByText('Back today')).toBeNull();
});

test('a badge ends while the app is suspended and offline', async () => {
  const { server } = await openConversationList();
  await screen.findByText(BADGE);
  await setAppState('background');

  server.isReachable = false;
  jest.setSystemTime(Date.parse('2021-03-06T08:00Z'));
  await setAppState('active');

  expect(screen.queryByText(BADGE)).toBeNull();
});

test('a status starts from a stale cache after an offline restart', async () => {
  const { server, phone } = await openConversationList(
    buildStatus({ startsAt: '2021-03-03T23:00Z' }),
  );
  await advanceMinutes(1);
  expect(screen.queryByText(BADGE)).toBeNull();

  server.isReachable = false;
  jest.setSystemTime(Date.parse('2021-03-04T08:00Z'));
  await phone.restartApp();
  await pressTab('Messages');

  expect(await screen.findByText(BADGE)).toBeOnTheScreen();
});

test('a DM shows the badge in its header, and a notice with the delegate', async () => {
  await openConversationList();

  await pressButton(/^Omar Haddad/);

  expect(await screen.findByText('Sofia Rossi is covering')).toBeOnTheScreen();
  expect(screen.getByText('Omar is on leave, back Mon 8 Mar')).toBeOnTheScreen();
  expect(screen.getByText(BADGE)).toBeOnTheScreen();
});

test('the notice opens a DM with the delegate', async () => {
  const { postConversation } = await openConversationList();
  await pressButton(/^Omar Haddad/);

  await pressButton('Message Sofia Rossi');

  expect(postConversation.mock.lastCall?.[0].body).toEqual({ kind: 'dm', memberIds: [SOFIA.id] });
});

test('duty shows a badge and no notice', async () => {
  await openConversationList(buildStatus({ dutyLabel: 'Remote work' }));

  await pressButton(/^Omar Haddad, Remote/);

  await screen.findByRole('button', { name: 'Conversation details' });
  expect(screen.queryByText(/is on leave/)).toBeNull();
});

test('a mention suggestion shows the badge', async () => {
  await openConversationList();
  await pressButton(/^Omar Haddad/);

  await fillField('Message Omar Haddad', '@O');

  expect(await screen.findByLabelText(`Mention Omar Haddad, ${BADGE}`)).toBeOnTheScreen();
});

test('an avatar opens the profile with department, absence and Message', async () => {
  await openConversationList();
  await pressButton(/^Omar Haddad/);

  await pressButton('Profile of Omar Haddad');

  expect(await screen.findByText('1–5 Mar')).toBeOnTheScreen();
  expect(screen.getByText('Dispatcher · Operations')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Message' })).toBeOnTheScreen();
});
