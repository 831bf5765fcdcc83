import { useQuery } from '@tanstack/react-query';

import { useNativeServices } from '@/context/AppServicesContext';
import { queryKeys } from '@/services/cache/queryKeys';

/** `data` is whether a face or fingerprint is set up on this phone. */
export function useBiometricsEnrollment() {
  const { biometrics } = useNativeServices();
  return useQuery({
    queryKey: queryKeys.biometricsEnrollment,
    queryFn: () => biometrics.isEnrolled(),
  });
}
