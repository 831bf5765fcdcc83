export interface ImageSize {
  width: number;
  height: number;
}

/** A temporary copy of what the user picked. */
export interface PickedAsset {
  uri: string;
  fileName: string;
  mime: string;
}

interface ResizeOptions {
  maxEdgeLength: number;
  format: 'jpeg' | 'png';
}

/** The system's pickers. Each resolves to an empty array when the user cancels. */
export interface MediaPicker {
  pickPhotos(selectionLimit: number): Promise<PickedAsset[]>;
  pickDocuments(): Promise<PickedAsset[]>;
  /** Resolves to whether the camera may be used. */
  requestCameraPermission(): Promise<boolean>;
  takePhoto(): Promise<PickedAsset[]>;
  measureImage(uri: string): Promise<ImageSize>;
  /** Writes an upright copy without metadata. A smaller image is not enlarged. */
  resizeImage(uri: string, options: ResizeOptions): Promise<ImageSize & { uri: string }>;
}
