import { useIsFocused } from '@react-navigation/native';

import { useIsAppVisible } from '@/hooks/lock/useIsAppVisible';

/** Returns whether the calling screen is focused, and the app is in the foreground and unlocked. */
export function useIsScreenVisible(): boolean {
  const isAppVisible = useIsAppVisible();
  return useIsFocused() && isAppVisible;
}
