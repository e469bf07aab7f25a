import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { colors, radii } from '@/theme';

import { useAnimatedTarget } from './motion';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  accessibilityLabel: string;
  color?: string;
}

export function ProgressBar({
  fraction,
  accessibilityLabel,
  color = colors.primary600,
}: ProgressBarProps): ReactElement {
  const scaleX = useAnimatedTarget(fraction);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, { backgroundColor: color, transform: [{ scaleX }] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.divider,
  },
  fill: { flex: 1, borderRadius: radii.full, transformOrigin: 'left' },
});
