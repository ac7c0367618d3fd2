import { CameraView, Camera as ExpoCamera } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, QrCameraViewProps } from '../camera';
import { toPermissionStatus } from './permission-status';

function QrCameraView({ isTorchOn, onScan, onUnavailable }: QrCameraViewProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={() => onUnavailable()}
    />
  );
}

export const camera: Camera = {
  permission: {
    getStatus: async () => toPermissionStatus(await ExpoCamera.getCameraPermissionsAsync()),
    requestAccess: async () => toPermissionStatus(await ExpoCamera.requestCameraPermissionsAsync()),
  },
  QrCameraView,
};
