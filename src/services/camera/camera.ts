import type { ComponentType, Ref } from 'react';

export interface QrScannerViewProps {
  isTorchOn: boolean;
  /** Called repeatedly while a code is in view. */
  onScan: (content: string) => void;
  onError: () => void;
}

export interface CapturedPhoto {
  /** A temporary file, which the system may delete. */
  uri: string;
}

export interface PhotoCameraHandle {
  /** Valid only after `onReady`. */
  takePhoto(): Promise<CapturedPhoto>;
}

export interface PhotoCameraViewProps {
  ref: Ref<PhotoCameraHandle>;
  isTorchOn: boolean;
  onReady: () => void;
  onError: () => void;
}

/** Both views fill their parent, and need the permission. */
export interface Camera {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt if the system still allows it, and resolves whether it is granted. */
  requestPermission(): Promise<boolean>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Deletes the temporary file of a capture, which is full size. Never throws. */
  discardCapture(uri: string): void;
  QrScannerView: ComponentType<QrScannerViewProps>;
  PhotoCameraView: ComponentType<PhotoCameraViewProps>;
}
