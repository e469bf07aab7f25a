import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';

import { heights, MAXIMUM_CONTROL_FONT_SCALE, radii, spacing, type Tone, tones } from '@/theme';

import { Icon } from './Icon';
import { isTextLarge } from './isTextLarge';
import { Text } from './Text';

const defaultIcons: Record<Tone, LucideIcon> = {
  neutral: Info,
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface BannerProps {
  /** The message text. */
  children: ReactNode;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  onPress?: () => void;
}

export function Banner({
  children,
  title,
  tone = 'info',
  icon = defaultIcons[tone],
  onPress,
}: BannerProps): ReactElement {
  const { foreground, background } = tones[tone];
  // iOS has no live regions, so an error is spoken explicitly.
  const announcement =
    tone === 'danger' && typeof children === 'string' ? (title ?? children) : null;
  useEffect(() => {
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);
  // An error is usually fixed above the main action, which must stay in view.
  const maxFontSizeMultiplier = tone === 'danger' ? MAXIMUM_CONTROL_FONT_SCALE : undefined;
  const style = [styles.banner, { backgroundColor: background }];
  const content = (
    <>
      {!isTextLarge() && <Icon icon={icon} size={20} color={foreground} />}
      <View style={styles.message}>
        {!!title && (
          <Text
            variant="bodyStrong"
            color={foreground}
            maxFontSizeMultiplier={maxFontSizeMultiplier}
          >
            {title}
          </Text>
        )}
        <Text
          variant={title ? 'caption' : 'notice'}
          color={foreground}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
        >
          {children}
        </Text>
      </View>
    </>
  );
  if (!onPress) {
    return (
      <View
        role={tone === 'danger' ? 'alert' : 'status'}
        aria-live={announcement ? 'off' : 'polite'}
        style={style}
      >
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [style, styles.pressable, pressed && styles.pressed]}
    >
      {content}
      <ChevronRight size={20} color={foreground} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.input,
  },
  message: { flex: 1 },
  pressable: { minHeight: heights.target },
  pressed: { opacity: 0.7 },
});
