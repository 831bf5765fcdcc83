import { useMutation } from '@tanstack/react-query';

import { useAppServices } from '@/context/AppServicesContext';
import { useShowError } from '@/hooks/ui/useShowError';

export function useSetAppLock() {
  const { appLock } = useAppServices();
  return useMutation({
    mutationFn: (isEnabled: boolean) => appLock.setEnabled(isEnabled),
    onError: useShowError(),
  });
}
