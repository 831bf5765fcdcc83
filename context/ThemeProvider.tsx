import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { darkTheme, lightTheme, ThemeContext } from '@/theme';
import { logError } from '@/utils/logError';

import { useAppServices } from './AppServicesContext';

export function ThemeProvider({ children }: PropsWithChildren) {
  const { appearance } = useStore(useAppServices().settingsStore);
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = scheme === 'dark' ? darkTheme : lightTheme;

  useEffect(() => {
    setBackgroundColorAsync(theme.colors.background).catch(logError);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
