import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

export const PRESS_GUARD_MS = 400;

/**
 * Ignores presses for a moment after it mounts, so that the second half of a double tap does not
 * reach the control that has just appeared under the finger.
 */
export function PressGuard({ children }: { children: ReactNode }): ReactElement {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsEnabled(true), PRESS_GUARD_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View collapsable={false} style={[styles.guard, !isEnabled && styles.blocked]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  guard: { gap: 10 },
  blocked: { pointerEvents: 'box-only' },
});
