import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOptionalSession } from '@/context/SessionContext';
import { createStylesHook } from '@/theme';

import { ConnectionBanner } from './ConnectionBanner';

interface ScreenProps extends PropsWithChildren {
  /** Shrinks the screen with the keyboard, so that a form's footer stays above it. */
  avoidsKeyboard?: boolean;
}

/** The root of every screen: its background, the top safe area and the Offline banner. */
export function Screen({ avoidsKeyboard = false, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasSession = useOptionalSession() !== null;

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {hasSession && <ConnectionBanner />}
      {avoidsKeyboard ? (
        <KeyboardAvoidingView
          behavior="padding"
          // The keyboard covers the bottom safe area, for which the footer is already padded.
          keyboardVerticalOffset={-insets.bottom}
          style={styles.screen}
        >
          {children}
        </KeyboardAvoidingView>
      ) : (
        children
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
