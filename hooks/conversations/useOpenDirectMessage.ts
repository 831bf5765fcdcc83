import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import { useSession } from '@/context/SessionContext';
import { useShowError } from '@/hooks/ui/useShowError';
import { readData } from '@/services/api/readData';

import { useShowConversation } from './useShowConversation';

interface OpenOptions {
  /** Makes Back return to the calling screen instead of the tabs. */
  keepsHistory?: boolean;
  onOpen?: () => void;
}

/** Opens the DM with a colleague, which the server creates if necessary. */
export function useOpenDirectMessage({ keepsHistory = false, onOpen }: OpenOptions = {}) {
  const navigation = useNavigation();
  const { api, conversations } = useSession();
  const showConversation = useShowConversation();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (userId: string) =>
      readData(api.POST('/conversations', { body: { kind: 'dm', memberIds: [userId] } })),
    onSuccess: (conversation) => conversations.storeConversation(conversation),
    onError: useShowError(),
  });

  function handleSuccess({ id }: { id: string }) {
    onOpen?.();
    if (keepsHistory) navigation.navigate('Conversation', { conversationId: id });
    else showConversation(id);
  }

  return {
    // A callback of `mutate` runs only for the last call, and not once the user has gone back.
    openDirectMessage: (userId: string) => mutate(userId, { onSuccess: handleSuccess }),
    pendingUserId: isPending ? variables : undefined,
  };
}
