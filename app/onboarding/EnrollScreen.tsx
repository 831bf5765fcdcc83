import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EnrollmentForm } from '@/components/onboarding/EnrollmentForm';
import { EnrollmentScanner } from '@/components/onboarding/EnrollmentScanner';
import { Screen, StackHeader } from '@/components/ui';
import { useCameraPermission } from '@/hooks/enrollment/useCameraPermission';
import { useEnrollDevice } from '@/hooks/enrollment/useEnrollDevice';
import type { EnrollmentInput } from '@/services/servers/enrollmentInput';
import { darkTheme, ThemeContext, useTheme } from '@/theme';

import type { ScreenProps } from '../navigation/types';

export function EnrollScreen({ navigation }: ScreenProps<'Enroll'>) {
  const theme = useTheme();
  const cameraPermission = useCameraPermission();
  const enrollment = useEnrollDevice();
  const [prefersTyping, setPrefersTyping] = useState(false);
  const canScan = cameraPermission.data === true;
  const isScanning = canScan && !prefersTyping;

  function submitCode(input: EnrollmentInput) {
    enrollment.mutate(input, {
      onSuccess: (profile) => navigation.replace('EnrollmentStatus', { serverId: profile.id }),
    });
  }

  function toggleInputMethod() {
    if (enrollment.isError) enrollment.reset();
    setPrefersTyping(!prefersTyping);
  }

  return (
    <ThemeContext value={isScanning ? darkTheme : theme}>
      {isScanning && <StatusBar style="light" />}
      <Screen avoidsKeyboard={!isScanning}>
        <View style={styles.header}>
          <StackHeader title="Add server" backAction="close" />
        </View>
        {isScanning && (
          <EnrollmentScanner
            isSubmitting={enrollment.isPending}
            submitError={enrollment.error}
            onSubmit={submitCode}
            onClearError={enrollment.reset}
            onOpenForm={toggleInputMethod}
          />
        )}
        {!isScanning && !cameraPermission.isPending && (
          <EnrollmentForm
            isSubmitting={enrollment.isPending}
            submitError={enrollment.error}
            onSubmit={submitCode}
            onOpenScanner={canScan ? toggleInputMethod : undefined}
          />
        )}
      </Screen>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  // Stays above the camera, which fills the screen.
  header: { zIndex: 1 },
});
