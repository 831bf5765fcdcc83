import { useMutation } from '@tanstack/react-query';

import { useAppServices } from '@/context/AppServicesContext';
import { useShowError } from '@/hooks/ui/useShowError';
import type { ServerProfile } from '@/services/servers/profileStore';

export function useSignOut() {
  const { serverManager } = useAppServices();
  return useMutation({
    mutationFn: (profile: ServerProfile) => serverManager.signOut(profile.id),
    onError: useShowError(),
  });
}
