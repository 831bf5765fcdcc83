import type { MediaPicker, PickedAsset } from '@/services/native/MediaPicker';

import { AttachmentError } from './AttachmentError';
import { MAX_IMAGE_EDGE_LENGTH, MAX_IMAGE_MEGAPIXELS } from './limits';
import type { LocalFile } from './types';

const IMAGE_MIME_PATTERN = /^image\/(gif|heic|heif|jpeg|png|webp)$/;
const EXTENSIONS = { jpeg: '.jpg', png: '.png' };

export type PreparedAsset = PickedAsset & Pick<LocalFile, 'kind' | 'width' | 'height'>;

/** Checks and resizes an image. Any other file is left as it is. */
export async function prepareAsset(
  asset: PickedAsset,
  mediaPicker: MediaPicker,
): Promise<PreparedAsset> {
  if (!IMAGE_MIME_PATTERN.test(asset.mime)) {
    return { ...asset, kind: 'file', width: null, height: null };
  }

  function throwCorruptImage(cause: unknown): never {
    throw new AttachmentError('image_corrupt', asset.fileName, { cause });
  }

  const size = await mediaPicker.measureImage(asset.uri).catch(throwCorruptImage);
  if (size.width * size.height > MAX_IMAGE_MEGAPIXELS * 1_000_000) {
    throw new AttachmentError('image_too_large', asset.fileName);
  }
  // Encoding a GIF again would drop its animation.
  if (asset.mime === 'image/gif') return { ...asset, ...size, kind: 'image' };

  // PNG and WebP can be transparent, which JPEG would turn black.
  const format = ['image/png', 'image/webp'].includes(asset.mime) ? 'png' : 'jpeg';
  const { uri, width, height } = await mediaPicker
    .resizeImage(asset.uri, { maxEdgeLength: MAX_IMAGE_EDGE_LENGTH, format })
    .catch(throwCorruptImage);
  const mime = `image/${format}`;
  const fileName =
    mime === asset.mime ? asset.fileName : asset.fileName.replace(/(\.\w+)?$/, EXTENSIONS[format]);
  return { kind: 'image', uri, fileName, mime, width, height };
}
