import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { setAppState } from '../../support/appState';
import { addServer, saveSettings } from '../../support/phoneState';
import { StubServer } from '../../support/StubServer';
import { pressButton, pressTab, type TestPhone } from '../../support/TestPhone';

let server: StubServer;
let phone: TestPhone;

beforeEach(async () => {
  server = new StubServer();
  ({ phone } = await server.enrollPhone());
});

async function openSettings() {
  await phone.launchApp();
  await pressTab('Settings');
}

async function pressSwitch(name: string) {
  await userEvent.press(screen.getByRole('switch', { name }));
}

test('without enrolled biometrics the app lock is disabled and says why', async () => {
  phone.biometrics.enrollmentStore.setState(false);

  await openSettings();

  expect(await screen.findByText(/^Set up face or fingerprint unlock/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'App lock' })).toBeDisabled();
});

test('a cancelled prompt leaves the app lock off', async () => {
  await openSettings();

  await pressSwitch('App lock');
  await act(async () => phone.biometrics.answerPrompt('failure'));

  expect(screen.getByRole('switch', { name: 'App lock' })).not.toBeChecked();
});

test('the app lock can be turned off after biometrics were removed', async () => {
  await saveSettings(phone, { appLock: true });
  phone.biometrics.enrollmentStore.setState(false);
  await phone.launchApp();
  await act(async () => phone.biometrics.answerPrompt('success'));
  await pressTab('Settings');

  await pressSwitch('App lock');

  expect(screen.getByRole('switch', { name: 'App lock' })).not.toBeChecked();
  expect(phone.screenPrivacy.setEnabled).toHaveBeenLastCalledWith(false);
});

test('turning notifications off unregisters the phone', async () => {
  const unregister = server.stubRoute('post', '/push/unregister', () => null);
  await openSettings();

  await pressSwitch('Notifications');

  await waitFor(() => expect(unregister).toHaveBeenCalledTimes(1));
});

test('the notification permission is requested at the first launch only', async () => {
  phone.pushService.permissionStore.setState(false);
  const requestPermission = jest.spyOn(phone.pushService, 'requestPermission');

  await openSettings();
  await phone.restartApp();
  await pressTab('Settings');

  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test("a denied permission is explained, and can be granted in the phone's settings", async () => {
  phone.pushService.permissionStore.setState(false);
  await openSettings();
  await screen.findByText("Blocked in your phone's settings.");

  await pressSwitch('Notifications');
  await pressButton('Open settings');
  await setAppState('background');
  await setAppState('active');

  await waitFor(() => expect(screen.getByRole('switch', { name: 'Notifications' })).toBeChecked());
});

test('a server that is approved meanwhile stops showing as waiting', async () => {
  await addServer(server, phone, { status: 'pending' });
  server.stubRoute('get', '/enroll/status', () => ({ status: 'pending' }));
  await openSettings();
  await screen.findByText('Waiting');

  server.stubRoute('get', '/enroll/status', () => ({ status: 'active' }));

  await waitFor(() => expect(screen.queryAllByText('Waiting').length).toBe(0));
});

test('the device key shows its verification number', async () => {
  await openSettings();

  await pressButton(/Device key/);

  expect(await screen.findByText('482 916')).toBeOnTheScreen();
});

test('a dismissed revocation notice does not return', async () => {
  await phone.launchApp();
  await act(() => phone.pushService.emitScript('revocation'));

  await pressButton('OK');
  await phone.restartApp();

  expect(screen.queryByText('This device was removed by your administrator.')).toBeNull();
});
