import { useMutation } from '@tanstack/react-query';

import { useSession } from '@/context/SessionContext';
import { useShowError } from '@/hooks/ui/useShowError';
import type { Attachment } from '@/services/attachments/types';

export function useShareAttachment() {
  const { attachments } = useSession();
  return useMutation({
    mutationFn: (attachment: Attachment) => attachments.shareAttachment(attachment),
    onError: useShowError(),
  });
}
