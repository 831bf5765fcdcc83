import { useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useColorScheme } from 'react-native';

import { EmptyState, Screen } from '@/components/ui';
import { darkTheme, lightTheme, ThemeContext } from '@/theme';
import { onForeground } from '@/utils/appState';

/** Shown in place of the whole app, so it follows the system's color scheme, not the setting. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  // iOS can launch the app in the background before the first unlock, when storage is unreadable.
  useEffect(() => onForeground(resetErrorBoundary), [resetErrorBoundary]);

  return (
    <ThemeContext value={useColorScheme() === 'dark' ? darkTheme : lightTheme}>
      <Screen>
        <EmptyState
          icon="alert-triangle"
          tone="warning"
          title="Something went wrong"
          message="Staffroom had to stop. Your messages and requests are safe."
          action={{ label: 'Restart', icon: 'refresh-cw', onPress: resetErrorBoundary }}
        />
      </Screen>
    </ThemeContext>
  );
}
