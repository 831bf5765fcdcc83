import { useQuery } from '@tanstack/react-query';

import { useNativeServices } from '@/context/AppServicesContext';
import { queryKeys } from '@/services/cache/queryKeys';

/** `data` is whether the system lets the app show notifications. */
export function useNotificationPermission() {
  const { pushService } = useNativeServices();
  return useQuery({
    queryKey: queryKeys.notificationPermission,
    queryFn: () => pushService.hasPermission(),
  });
}
