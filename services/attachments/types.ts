import type { Schemas } from '@/services/api/types';

export type Attachment = Schemas['AttachmentResponse'];
export type AttachmentVariant = 'content' | 'thumbnail';
export type AttachmentSource = 'library' | 'camera' | 'documents';

/** A picked file in the server's directory on this phone. Plain JSON, so it can be persisted. */
export type LocalFile = Omit<Attachment, 'url' | 'thumbnailUrl'>;
