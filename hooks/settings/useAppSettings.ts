import { useStore } from 'zustand';

import { useAppServices } from '@/context/AppServicesContext';
import type { AppSettings } from '@/services/settings/settingsStore';

export function useAppSettings(): AppSettings {
  return useStore(useAppServices().settingsStore);
}
