import { useMutation } from '@tanstack/react-query';

import { useAppServices } from '@/context/AppServicesContext';
import { useShowError } from '@/hooks/ui/useShowError';

export function useActivateServer() {
  const { serverManager } = useAppServices();
  return useMutation({
    mutationFn: (serverId: string) => serverManager.activateServer(serverId),
    onError: useShowError(),
  });
}
