import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useAppServices } from '@/context/AppServicesContext';
import { useShowError } from '@/hooks/ui/useShowError';
import { queryKeys } from '@/services/cache/queryKeys';
import { updateSettings } from '@/services/settings/settingsStore';

/** Asks for the permission unless the app has it. The result is whether it is granted. */
export function useRequestNotificationPermission() {
  const { nativeServices, settingsStore } = useAppServices();
  const queryClient = useQueryClient();

  return useMutation({
    async mutationFn() {
      if (await nativeServices.pushService.hasPermission()) return true;
      await updateSettings(settingsStore, { hasRequestedNotificationPermission: true });
      return nativeServices.pushService.requestPermission();
    },
    onSuccess: (isGranted) => queryClient.setQueryData(queryKeys.notificationPermission, isGranted),
    onError: useShowError(),
  });
}
