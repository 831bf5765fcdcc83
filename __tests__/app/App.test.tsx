import { screen, waitFor } from '@testing-library/react-native';

import { EncryptedStorage } from '@/services/storage/EncryptedStorage';

import { setAppState } from '../support/appState';
import { StubServer } from '../support/StubServer';
import { pressButton } from '../support/TestPhone';

const GREETING = /^Good \w+, Maya$/;

test('an offline cold start shows the cached data under the banner', async () => {
  const server = new StubServer();
  const { phone, profile } = await server.enrollPhone();
  await phone.launchApp();
  const storage = await EncryptedStorage.open(profile.id, phone);
  await waitFor(async () => expect(await storage.getItem('cache')).toContain('Maya Chen'));

  server.isReachable = false;
  await phone.restartApp();

  expect(screen.getByText(GREETING)).toBeOnTheScreen();
  server.realtime.simulateReconnection();
  expect(await screen.findByText('Offline')).toBeOnTheScreen();
});

async function launchWithUnreadableStorage() {
  const { phone } = await new StubServer().enrollPhone();
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  jest.spyOn(phone.keyValueStore, 'getItem').mockRejectedValueOnce(new Error('Storage is locked'));
  await phone.launchApp();
}

test('a launch that failed in the background is repeated in the foreground', async () => {
  await setAppState('background');
  await launchWithUnreadableStorage();

  await setAppState('active');

  expect(await screen.findByText(GREETING)).toBeOnTheScreen();
});

test('the crash screen restarts the app', async () => {
  await launchWithUnreadableStorage();

  await pressButton('Restart');

  expect(await screen.findByText(GREETING)).toBeOnTheScreen();
});
