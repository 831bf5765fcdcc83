import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastProvider } from '@/components/ui/ToastProvider';
import { AppServicesProvider } from '@/context/AppServicesContext';
import { SessionProvider } from '@/context/SessionContext';
import { ThemeProvider } from '@/context/ThemeProvider';
import type { NativeServices } from '@/services/native/NativeServices';
import { fontAssets } from '@/theme';
import { logError } from '@/utils/logError';

import { CrashScreen } from './CrashScreen';
import { AppLockGate } from './lock/AppLockGate';
import { RootNavigator } from './navigation/RootNavigator';

SplashScreen.preventAutoHideAsync().catch(logError);

export function App({ nativeServices }: { nativeServices: NativeServices }) {
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...Feather.font });

  if (!areFontsLoaded && !fontError) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ErrorBoundary FallbackComponent={CrashScreen} onError={SplashScreen.hide}>
            <AppServicesProvider nativeServices={nativeServices}>
              <ThemeProvider>
                <AppLockGate>
                  <ToastProvider>
                    <SessionProvider>
                      <RootNavigator onReady={SplashScreen.hide} />
                    </SessionProvider>
                  </ToastProvider>
                </AppLockGate>
              </ThemeProvider>
            </AppServicesProvider>
          </ErrorBoundary>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
