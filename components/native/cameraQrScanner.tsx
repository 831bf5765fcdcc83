import { type BarcodeSettings, Camera, CameraView } from 'expo-camera';
import { StyleSheet, View } from 'react-native';

import { ScannerFrame } from '@/components/onboarding/ScannerFrame';
import type { QrScanner, QrScannerViewProps } from '@/services/native/QrScanner';
import { createThemedStyles } from '@/theme';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

export const cameraQrScanner: QrScanner = {
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  View: CameraScannerView,
};

function CameraScannerView({ onScan }: QrScannerViewProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <CameraView
        barcodeScannerSettings={BARCODE_SETTINGS}
        onBarcodeScanned={({ data }) => onScan(data)}
        style={StyleSheet.absoluteFill}
      />
      <ScannerFrame />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, backgroundColor: colors.black },
}));
