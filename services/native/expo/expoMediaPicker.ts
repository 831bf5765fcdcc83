import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Image } from 'react-native';

import type { MediaPicker, PickedAsset } from '../MediaPicker';

const JPEG_QUALITY = 0.85;
const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

function convertPhotos({ assets }: ImagePicker.ImagePickerResult): PickedAsset[] {
  return (assets ?? []).map(({ uri, fileName, mimeType }) => ({
    uri,
    fileName: fileName ?? 'Photo.jpg',
    mime: mimeType ?? 'image/jpeg',
  }));
}

export const expoMediaPicker: MediaPicker = {
  async pickPhotos(selectionLimit) {
    const options = { allowsMultipleSelection: true, orderedSelection: true, selectionLimit };
    return convertPhotos(await ImagePicker.launchImageLibraryAsync(options));
  },

  async pickDocuments() {
    const { assets } = await getDocumentAsync({ multiple: true });
    return (assets ?? []).map(({ uri, name, mimeType }) => ({
      uri,
      fileName: name,
      mime: mimeType || 'application/octet-stream',
    }));
  },

  requestCameraPermission: async () => (await ImagePicker.requestCameraPermissionsAsync()).granted,
  takePhoto: async () => convertPhotos(await ImagePicker.launchCameraAsync()),
  measureImage: (uri) =>
    new Promise((resolve, reject) =>
      Image.getSize(uri, (width, height) => resolve({ width, height }), reject),
    ),

  async resizeImage(uri, { maxEdgeLength, format }) {
    const context = ImageManipulator.manipulate(uri);
    // Loading applies the EXIF orientation, so only the rendered image has the upright size.
    const original = await context.renderAsync();
    const { width, height } = original;
    if (Math.max(width, height) > maxEdgeLength) {
      context.resize(width > height ? { width: maxEdgeLength } : { height: maxEdgeLength });
    }
    const resized = await context.renderAsync();
    try {
      return await resized.saveAsync({ format: SAVE_FORMATS[format], compress: JPEG_QUALITY });
    } finally {
      // A decoded photo takes up to 200 MB, too much to leave to the garbage collector.
      for (const nativeObject of [original, resized, context]) nativeObject.release();
    }
  },
};
