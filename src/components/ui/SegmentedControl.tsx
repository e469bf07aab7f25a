import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, heights, MAXIMUM_CONTROL_FONT_SCALE, radii, shadows, spacing } from '@/theme';

import { Text } from './Text';

interface SegmentedControlProps<Value extends string> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [styles.target, pressed && styles.pressed]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="label"
                color={isSelected ? colors.text : colors.textSecondary}
                isCentered
                maxFontSizeMultiplier={MAXIMUM_CONTROL_FONT_SCALE}
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.input, backgroundColor: colors.divider },
  target: { flex: 1, minHeight: heights.target, padding: 3 },
  pressed: { opacity: 0.7 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.input - 2,
  },
  selected: { backgroundColor: colors.surface, boxShadow: shadows.card },
  label: { fontSize: 15 },
});
