import { Camera as ExpoCamera, CameraView, type PermissionResponse } from 'expo-camera';
import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Camera, CameraPermission, ScannerProps } from '../types';

function convertPermission({ status, canAskAgain }: PermissionResponse): CameraPermission {
  return status === 'denied' && !canAskAgain ? 'blocked' : status;
}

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
  getPermission: () => ExpoCamera.getCameraPermissionsAsync().then(convertPermission),
  requestPermission: () => ExpoCamera.requestCameraPermissionsAsync().then(convertPermission),
  openSettings,
  Scanner,
};
