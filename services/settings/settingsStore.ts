import type { KeyValueStore } from '@/services/native/KeyValueStore';
import { loadPersistedStore, type PersistedStore } from '@/services/storage/PersistedStore';

export interface AppSettings {
  appearance: 'system' | 'light' | 'dark';
  appLock: boolean;
  lockTimeoutSec: number;
  notificationsOn: boolean;
  hasRequestedNotificationPermission: boolean;
}

const DEFAULT_SETTINGS: AppSettings = {
  appearance: 'system',
  appLock: false,
  lockTimeoutSec: 60,
  notificationsOn: true,
  hasRequestedNotificationPermission: false,
};

export type SettingsStore = PersistedStore<AppSettings>;

export function loadSettingsStore(keyValueStore: KeyValueStore): Promise<SettingsStore> {
  return loadPersistedStore(keyValueStore, 'settings', DEFAULT_SETTINGS);
}

export function updateSettings(store: SettingsStore, changes: Partial<AppSettings>): Promise<void> {
  return store.updateState((settings) => ({ ...settings, ...changes }));
}
