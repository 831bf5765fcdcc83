import { useMutation } from '@tanstack/react-query';

import { useSession } from '@/context/SessionContext';
import { useShowError } from '@/hooks/ui/useShowError';
import { readData } from '@/services/api/readData';
import type { NotificationLevel } from '@/services/conversations/types';

export function useSetNotificationLevel(conversationId: string) {
  const { api, conversations } = useSession();
  return useMutation({
    // Runs quick successive choices in order, so that the last one is stored.
    scope: { id: `notificationLevel.${conversationId}` },
    mutationFn: (notificationLevel: NotificationLevel) =>
      readData(
        api.PUT('/conversations/{conversation_id}/notification-level', {
          params: { path: { conversation_id: conversationId } },
          body: { notificationLevel },
        }),
      ),
    onSuccess: (conversation) => conversations.storeConversation(conversation),
    onError: useShowError(),
  });
}
