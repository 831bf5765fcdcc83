import { useMutation } from '@tanstack/react-query';

import { useSession } from '@/context/SessionContext';
import { useShowError } from '@/hooks/ui/useShowError';
import { readData } from '@/services/api/readData';

import { useShowConversation } from './useShowConversation';

/** Opens the DM with a colleague, which the server creates if necessary. */
export function useOpenDirectMessage() {
  const { api, conversations } = useSession();
  const showConversation = useShowConversation();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (userId: string) =>
      readData(api.POST('/conversations', { body: { kind: 'dm', memberIds: [userId] } })),
    onSuccess: (conversation) => conversations.storeConversation(conversation),
    onError: useShowError(),
  });

  return {
    // A callback of `mutate` runs only for the last call, and not once the user has gone back.
    openDirectMessage: (userId: string) =>
      mutate(userId, { onSuccess: ({ id }) => showConversation(id) }),
    pendingUserId: isPending ? variables : undefined,
  };
}
