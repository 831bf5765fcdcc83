import { act, screen, waitFor } from '@testing-library/react-native';

import type { AppServices } from '@/services/AppServices';
import { EnrollmentAttempt } from '@/services/servers/EnrollmentAttempt';
import {
  loadProfileStore,
  type ServerProfile,
  updateServerProfile,
} from '@/services/servers/profileStore';
import {
  type AppSettings,
  loadSettingsStore,
  updateSettings,
} from '@/services/settings/settingsStore';
import { withAppServices } from '@/services/withAppServices';

import { CURRENT_USER } from './fixtures/users';
import type { StubServer } from './StubServer';
import type { TestPhone } from './TestPhone';

export async function readProfiles(phone: TestPhone) {
  return (await loadProfileStore(phone.keyValueStore)).getState();
}

/** Changes the stored settings of a phone whose app is closed. */
export async function saveSettings(phone: TestPhone, changes: Partial<AppSettings>) {
  await updateSettings(await loadSettingsStore(phone.keyValueStore), changes);
}

/** Saves one more approved server on a phone whose app is closed. `server` answers for both. */
export async function addServer(
  server: StubServer,
  phone: TestPhone,
  fields: Partial<ServerProfile> = {},
) {
  server.stubRoute('post', '/enroll', () => ({
    deviceId: 'device-2',
    userId: CURRENT_USER.id,
    status: 'pending',
    serverName: CURRENT_USER.serverName,
    verificationCode: '111222',
  }));
  const profileStore = await loadProfileStore(phone.keyValueStore);
  const attempt = new EnrollmentAttempt(phone, profileStore);
  const profile = await attempt.submitCode({
    host: 'https://test.acme.example',
    code: 'FGHJK23456',
  });
  await updateServerProfile(profileStore, profile.id, { status: 'active', ...fields });
  return profile;
}

/** Lists every stored entry, secret and file whose name or content refers to `profile`. */
export function listServerEntries(phone: TestPhone, profile: ServerProfile) {
  const fileEntries = [...phone.files.entries.keys()].map((path) => [path]);
  return [...phone.keyValueStore.entries, ...phone.secureStore.entries, ...fileEntries]
    .filter((entry) => [profile.id, profile.deviceId].some((id) => entry.join().includes(id)))
    .map(([key]) => key);
}

export function listNotificationTexts(phone: TestPhone) {
  return phone.pushService.trayStore
    .getState()
    .map(({ preview }) => `${preview.title}: ${preview.body}`);
}

export async function pressNotification(phone: TestPhone) {
  const notification = await waitFor(() => {
    const [first] = phone.pushService.trayStore.getState();
    if (!first) throw new Error('No notification is shown');
    return first;
  });
  await act(async () => phone.pushService.pressNotification(notification));
}

export async function closeApp() {
  await screen.unmountAsync();
}

/** Runs `task` while the services are started, as they are under the app's screens. */
export function runServices(phone: TestPhone, task: (services: AppServices) => Promise<void>) {
  return withAppServices(phone, async (services) => {
    await services.start();
    await task(services).finally(services.stop);
  });
}
