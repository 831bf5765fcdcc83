import { useQuery } from '@tanstack/react-query';

import { useSession } from '@/context/SessionContext';
import type { Attachment, AttachmentVariant } from '@/services/attachments/types';
import { queryKeys } from '@/services/cache/queryKeys';

/** Resolves to a local URI. A refetch downloads again only if the system has purged the file. */
export function useAttachmentUri(attachment: Attachment, variant: AttachmentVariant) {
  const { attachments } = useSession();
  return useQuery({
    queryKey: queryKeys.attachmentUri(attachment.id, variant),
    queryFn: () => attachments.downloadAttachment(attachment, variant),
  });
}
