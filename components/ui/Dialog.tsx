import { Portal } from '@gorhom/portal';
import type { PropsWithChildren } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackHandler } from '@/hooks/ui/useBackHandler';
import { createStylesHook, radii, spacing } from '@/theme';

import { Button, type ButtonProps } from './Button';
import { useHideBackground } from './ModalBackground';
import { Text } from './Text';

export const DIALOG_HOST_NAME = 'dialogs';

interface DialogProps extends PropsWithChildren {
  title: string;
  message?: string;
  confirmAction?: ButtonProps;
  closeLabel?: string;
  onClose: () => void;
}

/** A dialog that is shown while it is mounted. Not a `Modal`, which disturbs Android's keyboard. */
export function Dialog({
  title,
  message,
  confirmAction,
  closeLabel = 'Cancel',
  onClose,
  children,
}: DialogProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useBackHandler(onClose);
  useHideBackground();

  return (
    <Portal hostName={DIALOG_HOST_NAME}>
      <Animated.View
        role="dialog"
        aria-modal
        entering={FadeIn.duration(150)}
        style={styles.overlay}
      >
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.container, { paddingTop: insets.top }]}
        >
          <Pressable
            aria-hidden
            testID="dialog-backdrop"
            // A press beside an input is meant to hide the keyboard, not to discard the text.
            onPress={children ? Keyboard.dismiss : onClose}
            style={StyleSheet.absoluteFill}
          />
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            style={styles.dialog}
            contentContainerStyle={styles.content}
          >
            <Text role="heading" variant="title">
              {title}
            </Text>
            {message !== undefined && (
              <Text variant="preview" color="secondary">
                {message}
              </Text>
            )}
            {children}
            <View style={styles.actions}>
              <Button
                label={closeLabel}
                variant="secondary"
                size="compact"
                onPress={onClose}
                style={styles.action}
              />
              {confirmAction && <Button size="compact" {...confirmAction} style={styles.action} />}
            </View>
          </ScrollView>
        </KeyboardAvoidingView>
      </Animated.View>
    </Portal>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 380,
    marginVertical: spacing.sm,
    borderRadius: radii.xl,
    backgroundColor: colors.card,
  },
  content: { padding: 20, gap: spacing.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: spacing.sm,
    marginTop: spacing.md,
  },
  action: { flexGrow: 1, minWidth: '45%' },
}));
