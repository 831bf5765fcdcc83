import { waitFor } from '@testing-library/react-native';

import { createEnvelope, createScriptedEnvelope, type PushScriptName } from '@/dev/pushScripts';

import { setAppState } from '../../support/appState';
import {
  addServer,
  listNotificationTexts,
  readProfiles,
  runServices,
  saveSettings,
} from '../../support/phoneState';
import { StubServer } from '../../support/StubServer';
import type { TestPhone } from '../../support/TestPhone';

let server: StubServer;
let phone: TestPhone;

beforeEach(async () => {
  server = new StubServer();
  ({ phone } = await server.enrollPhone());
  await setAppState('background');
});

async function receivePush(name: PushScriptName, deviceId = 'device-1') {
  const envelope = await createScriptedEnvelope(name, deviceId, phone.secureStore);
  await phone.pushService.emitEnvelope(envelope);
}

test('a push to the closed app is decrypted and shown', async () => {
  await receivePush('message');

  expect(listNotificationTexts(phone)).toEqual(['Lena Fischer: The truck is at gate 4.']);
});

test('a bad ciphertext is shown as "New message"', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);

  await receivePush('badCiphertext');

  expect(listNotificationTexts(phone)).toEqual(['Staffroom: New message']);
});

test('a revocation outside the ciphertext wipes nothing', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const envelope = { deviceId: 'device-1', ciphertext: '', type: 'revocation' };

  await phone.pushService.emitEnvelope(envelope);

  expect(await readProfiles(phone)).toHaveLength(1);
});

test('a push from an inactive server is not shown', async () => {
  await addServer(server, phone);

  await receivePush('message', 'device-2');

  expect(listNotificationTexts(phone)).toEqual([]);
});

test('nothing is shown while notifications are off', async () => {
  await saveSettings(phone, { notificationsOn: false });

  await receivePush('message');

  expect(listNotificationTexts(phone)).toEqual([]);
});

test("a revocation replaces the server's notifications with the removal message", async () => {
  await receivePush('message');

  await receivePush('revocation');

  expect(listNotificationTexts(phone)).toEqual([
    'Harbor Logistics: This device was removed by your administrator.',
  ]);
});

test('a press on a push that iOS presented is decrypted to find its target', () =>
  runServices(phone, async ({ notificationCenter: { pendingPressStore } }) => {
    const preview = {
      type: 'request',
      title: 'Approved',
      body: '',
      requestId: 'request-1',
    } as const;

    phone.pushService.pressNotification(
      await createEnvelope(preview, 'device-1', phone.secureStore),
    );

    await waitFor(() => expect(pendingPressStore.getState()?.target.requestId).toBe('request-1'));
  }));
