import { useMutation } from '@tanstack/react-query';

import { useSession } from '@/context/SessionContext';
import { useShowError } from '@/hooks/ui/useShowError';
import { readData } from '@/services/api/readData';
import { refreshQueries } from '@/services/cache/cacheUpdates';
import { queryKeys } from '@/services/cache/queryKeys';
import { type ChannelInput, isTitleTakenError } from '@/services/conversations/channelInput';

/** Shows a failure as a toast, except a name in use, which the form shows beside its field. */
export function useCreateChannel() {
  const { api, conversations, queryClient } = useSession();
  const showError = useShowError();

  return useMutation({
    mutationFn: (input: ChannelInput) =>
      readData(api.POST('/conversations', { body: { kind: 'channel', ...input } })),
    onSuccess(conversation) {
      conversations.storeConversation(conversation);
      void refreshQueries(queryClient, queryKeys.channelLists);
    },
    onError(error) {
      if (!isTitleTakenError(error)) showError(error);
    },
  });
}
