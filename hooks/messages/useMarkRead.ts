import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSession } from '@/context/SessionContext';
import { useConnectionStatus } from '@/hooks/servers/useConnectionStatus';
import { useIsScreenVisible } from '@/hooks/ui/useIsScreenVisible';
import { logUnexpectedError } from '@/services/api/logUnexpectedError';
import { readData } from '@/services/api/readData';
import type { Schemas } from '@/services/api/types';
import type { Conversation } from '@/services/conversations/types';

/** Marks a conversation or its thread as read up to `newestSequenceNumber` while it is in view. */
export function useMarkRead(
  conversation: Conversation,
  threadRootId: string | null,
  newestSequenceNumber: number | undefined,
): void {
  const { api, conversations } = useSession();
  const isVisible = useIsScreenVisible();
  const isOnline = useConnectionStatus() === 'online';
  const { unreadCount, unreadReplyCount } = conversation;
  const hasUnread = threadRootId === null ? unreadCount > unreadReplyCount : unreadReplyCount > 0;

  const { mutate: markRead } = useMutation({
    mutationFn: (body: Schemas['ReadInput']) =>
      readData(
        threadRootId === null
          ? api.POST('/conversations/{conversation_id}/read', {
              params: { path: { conversation_id: conversation.id } },
              body,
            })
          : api.POST('/messages/{message_id}/replies/read', {
              params: { path: { message_id: threadRootId } },
              body,
            }),
      ),
    onSuccess: (readConversation) => conversations.storeConversation(readConversation),
    // After a connection error, the effect below repeats the call once the server is reachable.
    onError: logUnexpectedError,
  });

  useEffect(() => {
    if (isVisible && isOnline && hasUnread && newestSequenceNumber !== undefined) {
      markRead({ sequenceNumber: newestSequenceNumber });
    }
  }, [isVisible, isOnline, hasUnread, newestSequenceNumber, markRead]);
}
