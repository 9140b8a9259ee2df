import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraPreviewProps, CameraService } from '../shared/services/deviceTypes';
import { ensurePermission } from './permission';

/** Only QR, so that a manufacturer's barcode beside the label causes no refusal. */
const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

function CameraPreview({ isTorchOn, onCode, onError }: CameraPreviewProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      // On Android `data` is a display form of the code, and `raw` is its exact text.
      onBarcodeScanned={({ raw, data }) => onCode(raw ?? data)}
      onMountError={({ message }) => onError(new Error(message))}
    />
  );
}

export const camera: CameraService = {
  Preview: CameraPreview,
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  requestPermission: () =>
    ensurePermission(Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync),
};
