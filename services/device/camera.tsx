import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Camera, ScannerProps } from '../types';

function Scanner({ isTorchOn, onScan, onError }: ScannerProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
    />
  );
}

export const camera: Camera = {
  hasPermission: async () => (await ExpoCamera.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
  openSettings,
  Scanner,
};
