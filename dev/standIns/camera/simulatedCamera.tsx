import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
} from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { createStore, type StoreApi, useStore } from 'zustand';

import type { Camera, PhotoCameraViewProps, QrScannerViewProps } from '@/services/camera/camera';

import { QrScannerScene } from './QrScannerScene';
import { getSamplePhoto, type SamplePhoto } from './samplePhotos';

/** `undetermined` becomes `granted` when the app requests the permission. */
export type CameraPermission = 'granted' | 'denied' | 'undetermined';

interface CameraState {
  permission: CameraPermission;
  isFailing: boolean;
  /** True while a working QrScannerView is mounted. */
  isScanning: boolean;
  captureCount: number;
  discardCount: number;
  openSettingsCount: number;
}

export interface SimulatedCamera extends Camera {
  store: StoreApi<CameraState>;
  setPermission(permission: CameraPermission): void;
  /** A failing camera calls `onError` of its views, and rejects `takePhoto`. */
  setFailing(isFailing: boolean): void;
  /** Delivers `content` to the mounted QrScannerView. Throws if there is none. */
  scan(content: string): void;
}

/** `getPhotoUri` turns a sample into a capture result. Its default suits tests that read no file. */
export function createSimulatedCamera(
  getPhotoUri = async ({ name }: SamplePhoto): Promise<string> => `file:///cache/${name}.jpg`,
): SimulatedCamera {
  const store = createStore<CameraState>(() => ({
    permission: 'granted',
    isFailing: false,
    isScanning: false,
    captureCount: 0,
    discardCount: 0,
    openSettingsCount: 0,
  }));
  const scanListeners = new Set<(content: string) => void>();

  function useIsWorking(onError: () => void, onReady?: () => void): boolean {
    const isWorking = useStore(store, selectIsWorking);
    const reportStatus = useEffectEvent((isReady: boolean) => (isReady ? onReady?.() : onError()));
    useEffect(() => {
      reportStatus(isWorking);
    }, [isWorking]);
    return isWorking;
  }

  function QrScannerView({ isTorchOn, onScan, onError }: QrScannerViewProps): ReactElement {
    const isWorking = useIsWorking(onError);
    const reportScan = useEffectEvent(onScan);
    useEffect(() => {
      if (!isWorking) return;
      const listener = (content: string): void => reportScan(content);
      scanListeners.add(listener);
      store.setState({ isScanning: true });
      return () => {
        scanListeners.delete(listener);
        store.setState({ isScanning: scanListeners.size > 0 });
      };
    }, [isWorking]);
    return <Preview isTorchOn={isTorchOn}>{isWorking && <QrScannerScene />}</Preview>;
  }

  function PhotoCameraView({
    ref,
    isTorchOn,
    onReady,
    onError,
  }: PhotoCameraViewProps): ReactElement {
    const isWorking = useIsWorking(onError, onReady);
    const photo = useStore(store, (state) => getSamplePhoto(state.captureCount));
    useImperativeHandle(ref, () => ({
      async takePhoto() {
        if (!selectIsWorking(store.getState())) throw new Error('The simulated camera is failing');
        const uri = await getPhotoUri(photo);
        store.setState(({ captureCount }) => ({ captureCount: captureCount + 1 }));
        return { uri };
      },
    }));
    return (
      <Preview isTorchOn={isTorchOn}>
        {isWorking && <Image source={photo.asset} style={styles.photo} aria-hidden />}
      </Preview>
    );
  }

  const hasPermission = async (): Promise<boolean> => store.getState().permission === 'granted';

  return {
    store,
    QrScannerView,
    PhotoCameraView,
    hasPermission,
    requestPermission() {
      if (store.getState().permission === 'undetermined') store.setState({ permission: 'granted' });
      return hasPermission();
    },
    async openSettings() {
      store.setState(({ openSettingsCount }) => ({ openSettingsCount: openSettingsCount + 1 }));
    },
    discardCapture: () =>
      store.setState(({ discardCount }) => ({ discardCount: discardCount + 1 })),
    setPermission: (permission) => store.setState({ permission }),
    setFailing: (isFailing) => store.setState({ isFailing }),
    scan(content) {
      if (scanListeners.size === 0) throw new Error('No working QrScannerView is mounted');
      scanListeners.forEach((listener) => listener(content));
    },
  };
}

function selectIsWorking({ permission, isFailing }: CameraState): boolean {
  return permission === 'granted' && !isFailing;
}

function Preview({
  isTorchOn,
  children,
}: {
  isTorchOn: boolean;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, styles.preview]} testID="camera-preview">
      {children}
      {isTorchOn && <View style={[StyleSheet.absoluteFill, styles.torch]} testID="camera-torch" />}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { overflow: 'hidden', backgroundColor: '#000000' },
  photo: { width: '100%', height: '100%' },
  torch: { backgroundColor: '#fffbe638' },
});
