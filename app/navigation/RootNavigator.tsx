import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { PortalHost } from '@gorhom/portal';
import { DefaultTheme, type InitialState, NavigationContainer } from '@react-navigation/native';

import { RevocationDialog } from '@/components/servers/RevocationDialog';
import { DIALOG_HOST_NAME, ModalBackground } from '@/components/ui';
import { useServerProfiles } from '@/hooks/servers/useServerProfiles';
import type { ServerProfile } from '@/services/servers/profileStore';
import { useTheme } from '@/theme';

import { NotificationEffects } from './NotificationEffects';
import { RootStack } from './RootStack';

export function RootNavigator({ onReady }: { onReady: () => void }) {
  const initialState = getInitialState(useServerProfiles());
  const { colors, isDark } = useTheme();
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <NavigationContainer theme={navigationTheme} initialState={initialState} onReady={onReady}>
      <BottomSheetModalProvider>
        <ModalBackground>
          <RootStack />
          <RevocationDialog />
        </ModalBackground>
        <NotificationEffects />
        <PortalHost name={DIALOG_HOST_NAME} />
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}

/** Returns to the waiting screen when no saved server has approved this phone yet. */
function getInitialState(profiles: ServerProfile[]): InitialState | undefined {
  const newestProfile = profiles.at(-1);
  if (!newestProfile || profiles.some(({ status }) => status === 'active')) return undefined;
  const params = { serverId: newestProfile.id };
  return { routes: [{ name: 'ServerList' }, { name: 'EnrollmentStatus', params }] };
}
