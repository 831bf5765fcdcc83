import { useMutation } from '@tanstack/react-query';

import { useSession } from '@/context/SessionContext';
import { readData } from '@/services/api/readData';
import { storeMessage } from '@/services/messages/messageCache';

export function useEditMessage(messageId: string) {
  const { api, queryClient } = useSession();
  const params = { path: { message_id: messageId } };
  return useMutation({
    mutationFn: (body: string) =>
      readData(api.PATCH('/messages/{message_id}', { params, body: { body } })),
    onSuccess: (message) => storeMessage(queryClient, message),
  });
}
