import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  Pressable,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import {
  colors,
  heights,
  MAXIMUM_CONTROL_FONT_SCALE,
  radii,
  shadows,
  spacing,
  tones,
} from '@/theme';

import { Icon } from './Icon';
import { isTextLarge } from './isTextLarge';
import { Text } from './Text';

interface Appearance {
  foreground: string;
  pressedBackground: string;
  container: ViewStyle;
}

const outlined: ViewStyle = {
  backgroundColor: colors.surface,
  borderWidth: 1,
  borderColor: colors.inputBorder,
};

const appearances = {
  primary: {
    foreground: colors.textInverse,
    pressedBackground: colors.primary900,
    container: { backgroundColor: colors.primary700, boxShadow: shadows.primary },
  },
  success: {
    foreground: colors.textInverse,
    pressedBackground: colors.successDark,
    container: { backgroundColor: colors.success, boxShadow: shadows.raised },
  },
  danger: {
    foreground: colors.textInverse,
    pressedBackground: colors.dangerDark,
    container: { backgroundColor: colors.danger, boxShadow: shadows.raised },
  },
  outline: {
    foreground: colors.text,
    pressedBackground: colors.surfaceVariant,
    container: outlined,
  },
  dangerOutline: {
    foreground: colors.danger,
    pressedBackground: tones.danger.background,
    container: outlined,
  },
  ghost: { foreground: colors.primary700, pressedBackground: colors.primary50, container: {} },
} satisfies Record<string, Appearance>;

const disabledAppearance: Appearance = {
  foreground: colors.textSecondary,
  pressedBackground: colors.divider,
  container: { backgroundColor: colors.divider },
};

const sizes = {
  sm: { minHeight: heights.target, textVariant: 'bodyStrong', iconSize: 18 },
  md: { minHeight: heights.button, textVariant: 'action', iconSize: 20 },
  lg: { minHeight: heights.mainAction, textVariant: 'actionLarge', iconSize: 26 },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof appearances;
  size?: keyof typeof sizes;
  icon?: LucideIcon;
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'md',
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const appearance = isDisabled ? disabledAppearance : appearances[variant];
  const { minHeight, textVariant, iconSize } = sizes[size];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        { minHeight },
        appearance.container,
        pressed && { backgroundColor: appearance.pressedBackground },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={appearance.foreground} />}
      {!isBusy && icon && !isTextLarge() && (
        <Icon icon={icon} size={iconSize} color={appearance.foreground} style={styles.icon} />
      )}
      <Text
        variant={textVariant}
        color={appearance.foreground}
        isCentered
        maxFontSizeMultiplier={MAXIMUM_CONTROL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  icon: { flexShrink: 0 },
  label: { flexShrink: 1 },
});
