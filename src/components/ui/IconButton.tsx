import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { colors, heights, radii } from '@/theme';

import { Icon } from './Icon';

const appearances = {
  plain: { icon: colors.text, background: colors.transparent, pressed: colors.divider },
  onGradient: {
    icon: colors.textInverse,
    background: colors.highlight,
    pressed: colors.highlightPressed,
  },
  onPhoto: { icon: colors.textInverse, background: colors.scrim, pressed: colors.answerPressed },
  active: { icon: colors.text, background: colors.surface, pressed: colors.divider },
};

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof appearances;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const appearance = appearances[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: pressed ? appearance.pressed : appearance.background },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon icon={icon} size={24} color={appearance.icon} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: heights.target,
    height: heights.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  disabled: { opacity: 0.3 },
});
