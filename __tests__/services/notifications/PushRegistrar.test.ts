import { waitFor } from '@testing-library/react-native';

import type { ServerProfile } from '@/services/servers/profileStore';
import { updateSettings } from '@/services/settings/settingsStore';

import { setAppState } from '../../support/appState';
import { addServer, runServices } from '../../support/phoneState';
import { StubServer } from '../../support/StubServer';
import type { TestPhone } from '../../support/TestPhone';

let server: StubServer;
let phone: TestPhone;
let profile: ServerProfile;
let otherProfile: ServerProfile;
let registeredDeviceIds: Set<string | undefined>;
let canUnregister: boolean;

beforeEach(async () => {
  server = new StubServer();
  ({ phone, profile } = await server.enrollPhone());
  phone.pushService.token = 'first-token';
  otherProfile = await addServer(server, phone);
  registeredDeviceIds = new Set();
  canUnregister = true;
  server.stubRoute('post', '/push/register', ({ headers }) => {
    registeredDeviceIds.add(headers['X-Device-Id']);
    return { usesGateway: false };
  });
  server.stubRoute('post', '/push/unregister', ({ headers }) => {
    if (!canUnregister) throw new TypeError('Network request failed');
    registeredDeviceIds.delete(headers['X-Device-Id']);
    return null;
  });
  await phone.backgroundScheduler.runTask();
});

async function waitForRegistrations(expectedDeviceIds: string[]) {
  await waitFor(() => expect([...registeredDeviceIds]).toEqual(expectedDeviceIds));
}

async function switchWhileOldServerIsUnreachable() {
  canUnregister = false;
  await runServices(phone, async ({ serverManager }) => {
    await serverManager.activateServer(otherProfile.id);
    await waitForRegistrations(['device-1', 'device-2']);
  });
  canUnregister = true;
}

test('registers only the active server', () => {
  expect([...registeredDeviceIds]).toEqual(['device-1']);
});

test('a switch moves the registration', () =>
  runServices(phone, async ({ serverManager }) => {
    await serverManager.activateServer(otherProfile.id);

    await waitForRegistrations(['device-2']);
  }));

test('a failed unregistration is retried after a restart', async () => {
  await switchWhileOldServerIsUnreachable();

  await phone.backgroundScheduler.runTask();

  expect([...registeredDeviceIds]).toEqual(['device-2']);
});

test('a failed unregistration is dropped when its server is active again', async () => {
  await switchWhileOldServerIsUnreachable();

  await runServices(phone, ({ serverManager }) => serverManager.activateServer(profile.id));
  await phone.backgroundScheduler.runTask();

  expect([...registeredDeviceIds]).toEqual(['device-1']);
});

test('turning notifications off unregisters from the server and the system', () =>
  runServices(phone, async ({ pushRegistrar, settingsStore }) => {
    await pushRegistrar.waitUntilIdle();

    await updateSettings(settingsStore, { notificationsOn: false });

    await waitForRegistrations([]);
    expect(phone.pushService.registeredToken).toBeNull();
  }));

test('a new push token is registered on return to the foreground', () =>
  runServices(phone, async ({ pushRegistrar }) => {
    await pushRegistrar.waitUntilIdle();
    const register = server.stubRoute('post', '/push/register', () => ({ usesGateway: true }));
    phone.pushService.token = 'new-token';

    await setAppState('background');
    await setAppState('active');

    await waitFor(() =>
      expect(register.mock.lastCall?.[0].body).toHaveProperty('token', 'new-token'),
    );
  }));
