import { useEffect, useEffectEvent } from 'react';

import { useForegroundEffect } from './useForegroundEffect';
import { useRuntime } from './useRuntime';

/** Calls `listener` each time the app returns to the foreground or the phone reconnects. */
export function useResumeEffect(listener: () => void): void {
  const { network } = useRuntime().stores;
  const handleReconnect = useEffectEvent(listener);
  useForegroundEffect(listener);
  useEffect(
    () =>
      network.subscribe(({ isConnected }, previous) => {
        if (isConnected && !previous.isConnected) handleReconnect();
      }),
    [network],
  );
}
