import { useMutation } from '@tanstack/react-query';

import { useSession } from '@/context/SessionContext';
import { useShowError } from '@/hooks/ui/useShowError';
import { readData } from '@/services/api/readData';
import type { Schemas } from '@/services/api/types';
import { updateQueries } from '@/services/cache/cacheUpdates';
import { queryKeys } from '@/services/cache/queryKeys';

export function useUpdateLeaveSettings() {
  const { api, queryClient } = useSession();
  return useMutation({
    mutationFn: (body: Schemas['LeaveSettingsInput']) =>
      readData(api.PATCH('/me/leave-settings', { body })),
    onSuccess: (settings) => updateQueries(queryClient, queryKeys.leaveSettings, () => settings),
    onError: useShowError(),
  });
}
