import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, heights, radii, spacing } from '@/theme';

import { Caption, Text } from './Text';

interface SwitchRowProps {
  label: string;
  description: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, because the system's switch is too small for gloves. */
export function SwitchRow({ label, description, value, onChange }: SwitchRowProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      onPress={() => onChange(!value)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <View style={styles.texts}>
        <Text variant="bodyStrong">{label}</Text>
        <Caption>{description}</Caption>
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: heights.target },
  pressed: { opacity: 0.7 },
  texts: { flex: 1 },
  track: { width: 52, padding: 3, borderRadius: radii.full, backgroundColor: colors.iconMuted },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary700 },
  thumb: { width: 26, height: 26, borderRadius: radii.full, backgroundColor: colors.surface },
});
