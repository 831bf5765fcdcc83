import { useEffect } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Hero } from '@/components/onboarding/Hero';
import { Button, Logo, Notice, Screen, ScreenFooter } from '@/components/ui';
import { useAppServices } from '@/context/AppServicesContext';
import { useBackHandler } from '@/hooks/ui/useBackHandler';

export function LockScreen() {
  const { status } = useStore(useAppServices().appLock.stateStore);
  return (
    <View style={StyleSheet.absoluteFill}>
      <Screen>
        {status === 'locked' ? (
          <UnlockPrompt />
        ) : (
          <View style={styles.cover}>
            <Logo />
          </View>
        )}
      </Screen>
    </View>
  );
}

function UnlockPrompt() {
  const { appLock } = useAppServices();
  const { isAuthenticating, lastResult } = useStore(appLock.stateStore);

  // Neither the back button nor the keyboard may reach the screens behind the lock.
  useBackHandler(() => BackHandler.exitApp());
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <>
      <Hero
        image={<Logo />}
        title="Staffroom is locked"
        message="Use your face, fingerprint or passcode to continue."
      />
      <ScreenFooter>
        {lastResult === 'noPasscode' && (
          <Notice
            tone="warning"
            message="This phone has no passcode. Set one in your phone's settings, then try again."
          />
        )}
        <Button
          label="Unlock"
          icon="unlock"
          isLoading={isAuthenticating}
          onPress={() => void appLock.unlock()}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  cover: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
