import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { colors, heights, MAXIMUM_CONTROL_FONT_SCALE, radii, spacing, tones } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** "radio" is one of several choices, and "button" opens a sheet. */
  role?: 'radio' | 'button';
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'radio',
  icon,
  trailingIcon,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const color = isSelected ? colors.textInverse : tones.neutral.foreground;
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'radio' ? isSelected : undefined}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} size={16} color={color} />}
        <Text
          variant="label"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={MAXIMUM_CONTROL_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={16} color={color} />}
      </View>
    </Pressable>
  );
}

/** Scrolls sideways, out to the screen's edges past the page margin. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: heights.target, minWidth: heights.target, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 40,
    paddingHorizontal: 15,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceVariant,
  },
  selected: { backgroundColor: colors.primary700 },
  label: { maxWidth: 240 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
