import { useEffect, useState } from 'react';

import { useForegroundEffect } from './useForegroundEffect';
import { useServices } from './useRuntime';

export interface CameraAccess {
  status: 'pending' | 'granted' | 'denied' | 'failed';
  reportFailure: () => void;
  retryCamera: () => void;
  openSettings: () => void;
}

export function useCameraAccess(): CameraAccess {
  const { camera } = useServices();
  const [status, setStatus] = useState<CameraAccess['status']>('pending');
  useEffect(() => {
    camera.requestPermission().then(
      (isGranted) => setStatus(isGranted ? 'granted' : 'denied'),
      () => setStatus('failed'),
    );
  }, [camera]);

  function retryCamera(): void {
    void camera.hasPermission().then((isGranted) => setStatus(isGranted ? 'granted' : 'denied'));
  }
  // The user may have changed the permission in the system settings.
  useForegroundEffect(retryCamera);

  return {
    status,
    retryCamera,
    reportFailure: () => setStatus('failed'),
    openSettings: () => void camera.openSettings(),
  };
}
