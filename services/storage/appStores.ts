import type { KeyValueStore } from '@/services/native/KeyValueStore';
import {
  loadRegistrationStore,
  type RegistrationStore,
} from '@/services/notifications/registrationStore';
import { loadProfileStore, type ProfileStore } from '@/services/servers/profileStore';
import { loadSettingsStore, type SettingsStore } from '@/services/settings/settingsStore';

import { loadPersistedStore, type PersistedStore } from './PersistedStore';

/** The unencrypted state that spans all servers. */
export interface AppStores {
  profileStore: ProfileStore;
  registrationStore: RegistrationStore;
  /** The names of the servers that revoked this device, until the user dismisses the notice. */
  revocationNoticeStore: PersistedStore<string[]>;
  settingsStore: SettingsStore;
}

export async function loadAppStores(keyValueStore: KeyValueStore): Promise<AppStores> {
  const [profileStore, registrationStore, revocationNoticeStore, settingsStore] = await Promise.all(
    [
      loadProfileStore(keyValueStore),
      loadRegistrationStore(keyValueStore),
      loadPersistedStore<string[]>(keyValueStore, 'revocation-notice', []),
      loadSettingsStore(keyValueStore),
    ],
  );
  return { profileStore, registrationStore, revocationNoticeStore, settingsStore };
}
