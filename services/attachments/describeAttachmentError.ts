import { describeError } from '@/services/api/describeError';
import { ApiError } from '@/services/api/errors';

import { AttachmentError } from './AttachmentError';
import { MAX_ATTACHMENT_COUNT, MAX_FILE_MEGABYTES, MAX_IMAGE_MEGAPIXELS } from './limits';

/** Returns what to tell the user about a failed pick or upload, or about any other failed call. */
export function describeAttachmentError(error: unknown): string {
  let message: string | undefined;
  if (error instanceof AttachmentError) message = describeReason(error.reason, error.fileName);
  if (error instanceof ApiError) message = describeReason(error.details.reason);
  return message ?? describeError(error);
}

function describeReason(reason: unknown, fileName?: string): string | undefined {
  const subject = fileName ? `“${fileName}”` : 'A file';
  switch (reason) {
    case 'attachment_unavailable':
    case 'file_missing':
      return `${subject} is no longer available. Attach it again.`;
    case 'camera_denied':
      return "To take a photo, allow Staffroom to use the camera in your phone's settings.";
    case 'file_empty':
      return `${subject} is empty.`;
    case 'file_too_large':
      return `${subject} is too large. Files can be up to ${MAX_FILE_MEGABYTES} MB.`;
    case 'image_corrupt':
      return `${subject} is damaged and can't be opened as a photo.`;
    case 'image_too_large':
      return `${subject} is too large. Photos can be up to ${MAX_IMAGE_MEGAPIXELS} megapixels.`;
    case 'too_many_files':
      return `You can attach up to ${MAX_ATTACHMENT_COUNT} files.`;
  }
}
