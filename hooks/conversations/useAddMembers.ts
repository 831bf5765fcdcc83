import { useMutation } from '@tanstack/react-query';

import { useSession } from '@/context/SessionContext';
import { useShowToast } from '@/context/ToastContext';
import { useShowError } from '@/hooks/ui/useShowError';
import { readData } from '@/services/api/readData';
import { formatCount } from '@/utils/text';

export function useAddMembers(channelId: string) {
  const { api, conversations } = useSession();
  const showToast = useShowToast();

  return useMutation({
    mutationFn: (memberIds: string[]) =>
      readData(
        api.POST('/conversations/{conversation_id}/members', {
          params: { path: { conversation_id: channelId } },
          body: { memberIds },
        }),
      ),
    onSuccess(conversation, memberIds) {
      conversations.storeConversation(conversation);
      showToast({ kind: 'success', message: `${formatCount(memberIds.length, 'member')} added` });
    },
    onError: useShowError(),
  });
}
