/** Named like the server's `details.reason` where both can detect the cause. */
type AttachmentErrorReason =
  | 'camera_denied'
  | 'file_empty'
  | 'file_missing'
  | 'file_too_large'
  | 'image_corrupt'
  | 'image_too_large'
  | 'too_many_files';

/** The app refused a file before any upload. */
export class AttachmentError extends Error {
  constructor(
    readonly reason: AttachmentErrorReason,
    readonly fileName?: string,
    options?: ErrorOptions,
  ) {
    super(`Cannot attach a file: reason=${reason}`, options);
  }
}
