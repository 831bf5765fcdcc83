import { useMutation } from '@tanstack/react-query';

import { useSession } from '@/context/SessionContext';
import { useShowError } from '@/hooks/ui/useShowError';
import { readData } from '@/services/api/readData';
import { refreshQueries } from '@/services/cache/cacheUpdates';
import { queryKeys } from '@/services/cache/queryKeys';

export function useJoinChannel() {
  const { api, conversations, queryClient } = useSession();
  return useMutation({
    mutationFn(channelId: string) {
      const params = { path: { conversation_id: channelId } };
      return readData(api.POST('/conversations/{conversation_id}/join', { params }));
    },
    async onSuccess(conversation) {
      conversations.storeConversation(conversation);
      await refreshQueries(queryClient, queryKeys.channelLists);
    },
    onError: useShowError(),
  });
}
