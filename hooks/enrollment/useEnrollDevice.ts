import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useAppServices } from '@/context/AppServicesContext';
import { EnrollmentAttempt } from '@/services/servers/EnrollmentAttempt';
import type { EnrollmentInput } from '@/services/servers/enrollmentInput';
import { logError } from '@/utils/logError';

export function useEnrollDevice() {
  const { nativeServices, profileStore } = useAppServices();
  const [attempt] = useState(() => new EnrollmentAttempt(nativeServices, profileStore));

  useEffect(() => {
    return () => {
      attempt.discardUnsavedKey().catch(logError);
    };
  }, [attempt]);

  return useMutation({ mutationFn: (input: EnrollmentInput) => attempt.submitCode(input) });
}
