import { useMutation } from '@tanstack/react-query';

import { useSession } from '@/context/SessionContext';
import { useShowError } from '@/hooks/ui/useShowError';
import { readData } from '@/services/api/readData';
import { storeMessage } from '@/services/messages/messageCache';

export function useDeleteMessage(messageId: string) {
  const { api, queryClient } = useSession();
  const params = { path: { message_id: messageId } };
  return useMutation({
    mutationFn: () => readData(api.DELETE('/messages/{message_id}', { params })),
    onSuccess: (message) => storeMessage(queryClient, message),
    onError: useShowError(),
  });
}
