import { type PropsWithChildren, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type ToastContent, ToastContext } from '@/context/ToastContext';
import { useIsUnlocked } from '@/hooks/lock/useIsUnlocked';
import { createStylesHook, spacing } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TOAST_DURATION_MS = 5000;
// Clears the tab bar, a composer and a footer button.
const BOTTOM_OFFSET = 76;

const TOAST_ICONS = {
  success: { name: 'check-circle', color: 'success' },
  error: { name: 'alert-circle', color: 'danger' },
  info: { name: 'info', color: 'accent' },
} as const;

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<ToastContent | null>(null);
  const isUnlocked = useIsUnlocked();

  useEffect(() => {
    // Behind the lock, a toast is neither read aloud nor dismissed.
    if (!toast || !isUnlocked) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, isUnlocked]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast key={toast.message} {...toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}

/** A press dismisses the toast, and never reaches a button that it covers. */
function Toast({ kind, message, onDismiss }: ToastContent & { onDismiss: () => void }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardStickyView style={[styles.position, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <Animated.View entering={FadeInDown.duration(200)} exiting={FadeOut}>
        <Touchable
          accessibilityHint="Dismisses this message"
          onPress={onDismiss}
          style={styles.toast}
        >
          <Icon {...TOAST_ICONS[kind]} />
          <Text variant="preview" weight="semibold" color="heading" style={styles.message}>
            {message}
          </Text>
        </Touchable>
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = createStylesHook((colors) => ({
  position: { position: 'absolute', left: spacing.lg, right: spacing.lg },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 15,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  message: { flex: 1 },
}));
