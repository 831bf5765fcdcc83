import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { setAppState } from '../support/appState';
import { createDeferred } from '../support/createDeferred';
import {
  closeApp,
  listNotificationTexts,
  listServerEntries,
  readProfiles,
} from '../support/phoneState';
import { createMessageSender, ObservedPhone } from '../support/realNotifications';
import {
  applyDeviceAction,
  createUser,
  enrollUser,
  LIVE_HOST,
  TEST_HOST,
} from '../support/realServer';
import { pressButton, pressTab } from '../support/TestPhone';

const REMOVAL_MESSAGE = 'This device was removed by your administrator.';

let phone: ObservedPhone;

beforeEach(() => {
  phone = new ObservedPhone();
});

/** The server that a test enrolls first is the active one. */
async function enrollAccount(host: string, displayName: string) {
  const user = await createUser({ host, displayName });
  await enrollUser(user, phone);
  const profile = (await readProfiles(phone)).at(-1)!;
  return { user, profile };
}

async function switchServer(host: string) {
  await pressTab('Settings');
  await pressButton(new RegExp(new URL(host).host));
  await phone.waitUntilListening(host);
}

test('check 4: a switch loads the live server, and only that one notifies', async () => {
  const sendOnTest = await createMessageSender((await enrollAccount(TEST_HOST, 'Tess Test')).user);
  const sendOnLive = await createMessageSender((await enrollAccount(LIVE_HOST, 'Liv Live')).user);
  await phone.launchApp();
  await phone.waitUntilListening(TEST_HOST);

  await switchServer(LIVE_HOST);
  await act(() => sendOnTest('Sent on test'));
  await act(() => sendOnLive('Sent on live'));

  expect(await screen.findByText(/^Good \w+, Liv$/)).toBeOnTheScreen();
  await waitFor(() => expect(listNotificationTexts(phone)).toEqual(['Grace Hopper: Sent on live']));
});

test('check 11: after 90 s in the background the biometric prompt blocks the content', async () => {
  await enrollAccount(LIVE_HOST, 'Liv Live');
  await phone.launchApp();
  await pressTab('Settings');
  await screen.findByText('Liv Live');
  await userEvent.press(screen.getByRole('switch', { name: 'App lock' }));
  await act(async () => phone.biometrics.answerPrompt('success'));

  await setAppState('background');
  phone.elapsedRealtimeMs += 90_000;
  await setAppState('active');

  expect(phone.biometrics.promptStore.getState()?.message).toBe('Unlock Staffroom');
  expect(screen.getByText('Staffroom is locked')).toBeVisible();
  expect(screen.queryByText('Liv Live')).toBeNull();
});

test('check 12: a revoked phone wipes its data at the next contact and says so', async () => {
  const { user, profile } = await enrollAccount(LIVE_HOST, 'Liv Live');
  await phone.launchApp();
  await phone.waitUntilListening(LIVE_HOST);
  await closeApp();

  await applyDeviceAction(user, 'revoke');
  await phone.launchApp();

  expect(await screen.findByText(REMOVAL_MESSAGE)).toBeOnTheScreen();
  await waitFor(() => expect(listServerEntries(phone, profile)).toEqual([]));
});

test('an open app that is revoked moves on to its other server', async () => {
  const { user } = await enrollAccount(TEST_HOST, 'Tess Test');
  await enrollAccount(LIVE_HOST, 'Liv Live');
  await phone.launchApp();
  await phone.waitUntilListening(TEST_HOST);

  await act(() => applyDeviceAction(user, 'revoke'));

  await phone.waitUntilListening(LIVE_HOST);
  await pressButton('OK');
  expect(await screen.findByText(/^Good \w+, Liv$/)).toBeOnTheScreen();
});

test('the periodic task wipes an inactive server, and the next launch says so', async () => {
  await enrollAccount(LIVE_HOST, 'Liv Live');
  const { user, profile } = await enrollAccount(TEST_HOST, 'Tess Test');
  await applyDeviceAction(user, 'revoke');

  await phone.backgroundScheduler.runTask();

  expect(listServerEntries(phone, profile)).toEqual([]);
  await phone.launchApp();
  expect(await screen.findByText(REMOVAL_MESSAGE)).toBeOnTheScreen();
});

test('the server accepts a sign-out that is sent after the key is deleted', async () => {
  await enrollAccount(LIVE_HOST, 'Liv Live');
  const fetchSpy = jest.spyOn(phone.network, 'fetch');
  await phone.launchApp();
  await pressTab('Settings');

  await pressButton(/Sign out and remove server/);
  await pressButton('Sign out');

  await screen.findByText('No servers yet. Add one with an enrollment code.');
  const callIndex = fetchSpy.mock.calls.findIndex(([url]) => url === `${LIVE_HOST}/device`);
  expect(await fetchSpy.mock.results[callIndex]?.value).toHaveProperty('status', 204);
});

test('a response that arrives after a switch never appears under the new server', async () => {
  await enrollAccount(TEST_HOST, 'Tess Test');
  await enrollAccount(LIVE_HOST, 'Liv Live');
  const delay = createDeferred();
  const sendCall = phone.network.fetch;
  phone.network.fetch = async (url, init) => {
    if (url !== `${TEST_HOST}/me`) return sendCall(url, init);
    const [response] = await Promise.all([fetch(url, { ...init, signal: null }), delay.promise]);
    return response;
  };
  await phone.launchApp();
  await phone.waitUntilListening(TEST_HOST);
  await switchServer(LIVE_HOST);

  delay.resolve();
  await pressTab('Settings');

  expect(await screen.findByText('Liv Live')).toBeOnTheScreen();
  expect(screen.queryByText(/Tess/, { includeHiddenElements: true })).toBeNull();
});

describe('with a clock that is 10 minutes ahead', () => {
  const getRealTimeMs = Date.now;

  beforeEach(() => {
    Date.now = () => getRealTimeMs() + 600_000;
  });

  afterEach(() => {
    Date.now = getRealTimeMs;
  });

  test('the phone enrolls, connects and is notified', async () => {
    const sendMessage = await createMessageSender((await enrollAccount(LIVE_HOST, 'Liv')).user);
    await phone.launchApp();
    await phone.waitUntilListening(LIVE_HOST);

    await act(() => sendMessage('On time'));

    await waitFor(() => expect(listNotificationTexts(phone)).toEqual(['Grace Hopper: On time']));
  });
});
