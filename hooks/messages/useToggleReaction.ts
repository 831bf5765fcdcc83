import { useMutation } from '@tanstack/react-query';

import { useSession } from '@/context/SessionContext';
import { useShowError } from '@/hooks/ui/useShowError';
import { readData } from '@/services/api/readData';
import { storeMessage, updateCachedMessage } from '@/services/messages/messageCache';
import { addUserReaction, hasReacted, removeUserReaction } from '@/services/messages/reactions';
import type { Message } from '@/services/messages/types';

import { useCurrentAuthor } from './useCurrentAuthor';

interface ReactionToggle {
  /** The message as the user saw it. */
  message: Message;
  emoji: string;
}

/** Adds or removes the user's reaction at once, and undoes that if the call fails. */
export function useToggleReaction() {
  const { api, queryClient } = useSession();
  const user = useCurrentAuthor();
  const showError = useShowError();
  const isRemoval = ({ message, emoji }: ReactionToggle) => hasReacted(message, emoji, user.id);

  function sendToggle(toggle: ReactionToggle) {
    const path = { message_id: toggle.message.id };
    const input = { emoji: toggle.emoji };
    return readData(
      isRemoval(toggle)
        ? api.DELETE('/messages/{message_id}/reactions', { params: { path, query: input } })
        : api.POST('/messages/{message_id}/reactions', { params: { path }, body: input }),
    );
  }

  function updateCache({ message, emoji }: ReactionToggle, update: typeof addUserReaction) {
    updateCachedMessage(queryClient, message, (cached) => update(cached, emoji, user));
  }

  return useMutation({
    // Mutations in one scope run in order, so the server ends in the state of the last tap.
    scope: { id: 'reactions' },
    mutationFn: sendToggle,
    onMutate: (toggle) =>
      updateCache(toggle, isRemoval(toggle) ? removeUserReaction : addUserReaction),
    onSuccess: (message) => storeMessage(queryClient, message),
    onError(error, toggle) {
      updateCache(toggle, isRemoval(toggle) ? addUserReaction : removeUserReaction);
      showError(error);
    },
  });
}
