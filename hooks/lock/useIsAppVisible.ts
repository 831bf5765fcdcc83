import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { onAppStateChange } from '@/utils/appState';

import { useIsUnlocked } from './useIsUnlocked';

/** Returns whether the user can see the screens: the app is in the foreground and unlocked. */
export function useIsAppVisible(): boolean {
  const isActive = useSyncExternalStore(onAppStateChange, () => AppState.currentState === 'active');
  return useIsUnlocked() && isActive;
}
