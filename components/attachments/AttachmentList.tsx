import type { Attachment } from '@/services/attachments/types';

import { AttachmentLayout } from './AttachmentLayout';
import { FileAttachment } from './FileAttachment';
import { ImageAttachment } from './ImageAttachment';

interface AttachmentListProps {
  attachments: Attachment[];
  onLongPress?: () => void;
}

/** The attachments of a message or a request. A photo opens the viewer, a file the share sheet. */
export function AttachmentList({ attachments, onLongPress }: AttachmentListProps) {
  return (
    <AttachmentLayout
      items={attachments}
      renderImage={(attachment, isTile) => (
        <ImageAttachment attachment={attachment} isTile={isTile} onLongPress={onLongPress} />
      )}
      renderFile={(attachment) => (
        <FileAttachment attachment={attachment} onLongPress={onLongPress} />
      )}
    />
  );
}
