import type { ComponentType } from 'react';

export interface QrScannerViewProps {
  /** Called for each camera frame that holds a QR code. */
  onScan: (payload: string) => void;
}

export interface QrScanner {
  /** Resolves to whether the camera may be used. */
  requestPermission(): Promise<boolean>;
  View: ComponentType<QrScannerViewProps>;
}
