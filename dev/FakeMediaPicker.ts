import type { ImageSize, MediaPicker, PickedAsset } from '@/services/native/MediaPicker';

/** Each picker returns `assets`. Images keep their bytes and report `imageSize`. */
export class FakeMediaPicker implements MediaPicker {
  assets: PickedAsset[] = [];
  imageSize: ImageSize = { width: 1600, height: 1200 };

  constructor(readonly requestCameraPermission: () => Promise<boolean>) {}

  pickPhotos = async () => this.assets;
  pickDocuments = async () => this.assets;
  takePhoto = async () => this.assets;
  measureImage = async () => this.imageSize;
  resizeImage = async (uri: string) => ({ uri, ...this.imageSize });
}
