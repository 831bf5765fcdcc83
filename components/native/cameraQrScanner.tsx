import { type BarcodeSettings, Camera, CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';

import { ScannerFrame } from '@/components/onboarding/ScannerFrame';
import type { QrScanner, QrScannerViewProps } from '@/services/native/QrScanner';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

export const cameraQrScanner: QrScanner = {
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  View: CameraScannerView,
};

/** The camera fills the whole screen, and the frame the space between its header and footer. */
function CameraScannerView({ onScan }: QrScannerViewProps) {
  return (
    <>
      <CameraView
        barcodeScannerSettings={BARCODE_SETTINGS}
        onBarcodeScanned={({ data }) => onScan(data)}
        style={StyleSheet.absoluteFill}
      />
      <ScannerFrame />
    </>
  );
}
