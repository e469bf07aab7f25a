import { type BarcodeSettings, CameraView, Camera as ExpoCamera } from 'expo-camera';
import { File } from 'expo-file-system';
import { openSettings } from 'expo-linking';
import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { Camera, PhotoCameraViewProps, QrScannerViewProps } from './camera';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };
const STARTUP_TIMEOUT_MS = 10_000;
/** Android would otherwise decode the sensor's full resolution. iOS accepts only its presets. */
const PICTURE_SIZE = Platform.select({ android: '2048x1536' });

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

  // Android reports no error when another app or a device policy blocks the camera.
  const reportTimeout = useEffectEvent(() => !isReadyRef.current && onError());
  useEffect(() => {
    const timer = setTimeout(() => reportTimeout(), STARTUP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      // Before onCameraReady, takePictureAsync throws on iOS and can hang on Android.
      if (!cameraRef.current || !isReadyRef.current) {
        throw new Error('takePhoto was called before onReady');
      }
      const { uri } = await cameraRef.current.takePictureAsync({ quality: 0.9 });
      return { uri };
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      pictureSize={PICTURE_SIZE}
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
  discardCapture(uri) {
    try {
      new File(uri).delete();
    } catch {
      // The system has already evicted the file from the cache.
    }
  },
  QrScannerView,
  PhotoCameraView,
};
