import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `listener` each time the app returns to the foreground. */
export function useForegroundEffect(listener: () => void): void {
  const handleForeground = useEffectEvent(listener);
  useEffect(() => {
    // The iOS NFC sheet and permission prompts only make the app inactive, which does not count.
    let wasInBackground = AppState.currentState === 'background';
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active' && wasInBackground) handleForeground();
      if (state !== 'inactive') wasInBackground = state === 'background';
    });
    return () => subscription.remove();
  }, []);
}
