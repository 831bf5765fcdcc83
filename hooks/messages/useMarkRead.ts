import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useSession } from '@/context/SessionContext';
import { useConnectionStatus } from '@/hooks/servers/useConnectionStatus';
import { useIsScreenVisible } from '@/hooks/ui/useIsScreenVisible';
import { logUnexpectedError } from '@/services/api/logUnexpectedError';
import { readData } from '@/services/api/readData';
import type { Schemas } from '@/services/api/types';
import type { Conversation } from '@/services/conversations/types';
import { TaskQueue } from '@/utils/TaskQueue';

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

  const [queue] = useState(() => new TaskQueue());
  const latestInput = useRef<Schemas['ReadInput']>(null);

  function postReadPosition(body: Schemas['ReadInput']) {
    return readData(
      threadRootId === null
        ? api.POST('/conversations/{conversation_id}/read', {
            params: { path: { conversation_id: conversation.id } },
            body,
          })
        : api.POST('/messages/{message_id}/replies/read', {
            params: { path: { message_id: threadRootId } },
            body,
          }),
    );
  }

  // The messages that arrive during one call share the next.
  const markRead = useEffectEvent((input: Schemas['ReadInput']) => {
    latestInput.current = input;
    return queue.enqueue(async () => {
      if (input !== latestInput.current) return;
      conversations.storeConversation(await postReadPosition(input));
    });
  });

  useEffect(() => {
    if (isVisible && isOnline && hasUnread && newestSequenceNumber !== undefined) {
      // After a connection error, this repeats the call once the server is reachable.
      markRead({ sequenceNumber: newestSequenceNumber }).catch(logUnexpectedError);
    }
  }, [isVisible, isOnline, hasUnread, newestSequenceNumber]);
}
