import { useState } from 'react';

import { EnrollmentForm } from '@/components/onboarding/EnrollmentForm';
import { EnrollmentScanner } from '@/components/onboarding/EnrollmentScanner';
import { Screen, StackHeader } from '@/components/ui';
import { useCameraPermission } from '@/hooks/enrollment/useCameraPermission';
import { useEnrollDevice } from '@/hooks/enrollment/useEnrollDevice';
import type { EnrollmentInput } from '@/services/servers/enrollmentInput';

import type { ScreenProps } from '../navigation/types';

export function EnrollScreen({ navigation }: ScreenProps<'Enroll'>) {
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
    <Screen avoidsKeyboard>
      <StackHeader title="Add server" backAction="close" />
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
  );
}
