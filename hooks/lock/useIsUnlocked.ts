import { useStore } from 'zustand';

import { useAppServices } from '@/context/AppServicesContext';

export function useIsUnlocked(): boolean {
  return useStore(useAppServices().appLock.stateStore, ({ status }) => status === 'unlocked');
}
