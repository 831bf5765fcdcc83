import { useMutation } from '@tanstack/react-query';

import { useSession } from '@/context/SessionContext';
import { useShowError } from '@/hooks/ui/useShowError';
import { refreshQueries } from '@/services/cache/cacheUpdates';
import { queryKeys } from '@/services/cache/queryKeys';

/** Calls `onLeft` even if the realtime event has already unmounted the caller. */
export function useLeaveChannel(channelId: string, onLeft: () => void) {
  const { api, conversations, queryClient } = useSession();
  const params = { path: { conversation_id: channelId } };

  return useMutation({
    mutationFn: () => api.POST('/conversations/{conversation_id}/leave', { params }),
    async onSuccess() {
      onLeft();
      conversations.removeConversation(channelId);
      await refreshQueries(queryClient, queryKeys.channelLists);
    },
    onError: useShowError(),
  });
}
