import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

/** The height of the focused screen's bottom actions, or 0 if it has none. */
export const useToastAnchorHeight = create<number>(() => 0);

/** Keeps toasts above its parent, which must end at the bottom of the screen. */
export function ToastAnchor(): ReactElement {
  const [height, setHeight] = useState(0);
  useFocusEffect(
    useCallback(() => {
      useToastAnchorHeight.setState(height);
      return () => useToastAnchorHeight.setState(0);
    }, [height]),
  );
  return (
    <View style={styles.anchor} onLayout={(event) => setHeight(event.nativeEvent.layout.height)} />
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
