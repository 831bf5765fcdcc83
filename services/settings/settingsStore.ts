import type { KeyValueStore } from '@/services/native/KeyValueStore';
import { loadPersistedStore, type PersistedStore } from '@/services/storage/PersistedStore';

export interface AppSettings {
  appearance: 'system' | 'light' | 'dark';
}

const DEFAULT_SETTINGS: AppSettings = {
  appearance: 'system',
};

export type SettingsStore = PersistedStore<AppSettings>;

export function loadSettingsStore(keyValueStore: KeyValueStore): Promise<SettingsStore> {
  return loadPersistedStore(keyValueStore, 'settings', DEFAULT_SETTINGS);
}
