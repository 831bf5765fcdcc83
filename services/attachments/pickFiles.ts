import type { MediaPicker, PickedAsset } from '@/services/native/MediaPicker';

import { AttachmentError } from './AttachmentError';
import type { AttachmentStore } from './AttachmentStore';
import { prepareAsset } from './prepareAsset';
import type { AttachmentSource, LocalFile } from './types';

interface PickOptions {
  attachments: AttachmentStore;
  mediaPicker: MediaPicker;
  /** How many more files may be attached. */
  maxCount: number;
}

/** Opens a picker. A refused file is reported in `errors`, and the others are kept. */
export async function pickFiles(
  source: AttachmentSource,
  options: PickOptions,
): Promise<{ files: LocalFile[]; errors: unknown[] }> {
  const { attachments, mediaPicker, maxCount } = options;
  if (maxCount <= 0) throw new AttachmentError('too_many_files');

  const files: LocalFile[] = [];
  const errors: unknown[] = [];
  // One at a time, so that only one decoded photo is in memory.
  for (const asset of await openPicker(source, options)) {
    if (files.length === maxCount) {
      errors.push(new AttachmentError('too_many_files'));
      break;
    }
    try {
      files.push(await attachments.importAsset(await prepareAsset(asset, mediaPicker)));
    } catch (error) {
      errors.push(error);
    }
  }
  return { files, errors };
}

async function openPicker(
  source: AttachmentSource,
  { mediaPicker, maxCount }: PickOptions,
): Promise<PickedAsset[]> {
  if (source === 'library') return mediaPicker.pickPhotos(maxCount);
  if (source === 'documents') return mediaPicker.pickDocuments();
  if (!(await mediaPicker.requestCameraPermission())) throw new AttachmentError('camera_denied');
  return mediaPicker.takePhoto();
}
