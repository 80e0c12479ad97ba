import { Camera, CameraView } from 'expo-camera';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraAdapter, QrScannerProps } from '@/device/adapters';

import { toPermissionState } from './permissions';

function QrScanner({ onScan, onError }: QrScannerProps): ReactNode {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
    />
  );
}

export const nativeCamera: CameraAdapter = {
  getPermission: async () => toPermissionState(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => toPermissionState(await Camera.requestCameraPermissionsAsync()),
  QrScanner,
};
