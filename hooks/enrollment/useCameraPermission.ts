import { useQuery } from '@tanstack/react-query';

import { useNativeServices } from '@/context/AppServicesContext';
import { queryKeys } from '@/services/cache/queryKeys';

/** Asks for the camera once per mount. `data` is whether it was granted. */
export function useCameraPermission() {
  const { qrScanner } = useNativeServices();
  return useQuery({
    queryKey: queryKeys.cameraPermission,
    queryFn: () => qrScanner.requestPermission(),
    staleTime: 'static',
    gcTime: 0,
  });
}
