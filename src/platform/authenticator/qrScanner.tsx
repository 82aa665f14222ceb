import { Camera, CameraView, scanFromURLAsync } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { QrScanner, QrScannerViewProps } from '../../services/authenticator';

function QrScannerView({ onScan }: QrScannerViewProps): ReactNode {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}

export const qrScanner: QrScanner = {
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  scanPickedImage: async () => {
    const image = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
    if (image === undefined) return null;
    return (await scanFromURLAsync(image.uri, ['qr'])).map(({ data }) => data);
  },
  View: QrScannerView,
};
