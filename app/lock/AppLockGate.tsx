import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsUnlocked } from '@/hooks/lock/useIsUnlocked';

import { LockScreen } from './LockScreen';

/** Hides `children` behind the lock screen. They stay mounted, and so keep their state. */
export function AppLockGate({ children }: PropsWithChildren) {
  const isHidden = !useIsUnlocked();
  return (
    <>
      {/* A collapsable view would move its native children each time that it is hidden. */}
      <View
        collapsable={false}
        aria-hidden={isHidden}
        style={[styles.content, isHidden && styles.hidden]}
      >
        {children}
      </View>
      {isHidden && <LockScreen />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
