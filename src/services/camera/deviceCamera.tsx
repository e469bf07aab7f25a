import { type BarcodeSettings, CameraView, Camera as ExpoCamera } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, PhotoCameraViewProps, QrScannerViewProps } from './camera';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

function QrScannerView({ isTorchOn, onScan, onError }: QrScannerViewProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={() => onError()}
    />
  );
}

function PhotoCameraView({ ref, isTorchOn, onReady, onError }: PhotoCameraViewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);
  const isReadyRef = useRef(false);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      // Before onCameraReady, takePictureAsync throws on iOS and can hang on Android.
      if (!cameraRef.current || !isReadyRef.current) {
        throw new Error('takePhoto was called before onReady');
      }
      const { uri } = await cameraRef.current.takePictureAsync();
      return { uri };
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      onCameraReady={() => {
        isReadyRef.current = true;
        onReady();
      }}
      onMountError={() => onError()}
    />
  );
}

export const deviceCamera: Camera = {
  hasPermission: async () => (await ExpoCamera.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
  openSettings,
  QrScannerView,
  PhotoCameraView,
};
