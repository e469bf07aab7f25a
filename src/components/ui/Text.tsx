import type { ReactElement } from 'react';
import {
  PixelRatio,
  Platform,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import { colors, typography } from '@/theme';

type TextVariant = keyof typeof typography;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: string;
  isCentered?: boolean;
}

/** Large type scales less, so that a long word still fits a narrow phone at 200% text size. */
const MAXIMUM_FONT_SIZE = 36;

export function Text({
  variant = 'body',
  color = colors.text,
  isCentered = false,
  maxFontSizeMultiplier,
  style,
  ...props
}: TextProps): ReactElement {
  const maximumScale = maxFontSizeMultiplier ?? MAXIMUM_FONT_SIZE / typography[variant].fontSize;
  // Android scales an explicit line height past that limit.
  const isCapped = Platform.OS === 'android' && PixelRatio.getFontScale() > maximumScale;
  return (
    <NativeText
      maxFontSizeMultiplier={maximumScale}
      android_hyphenationFrequency="normal"
      style={[
        typography[variant],
        { color },
        isCentered && { textAlign: 'center' },
        isCapped && { lineHeight: undefined },
        style,
      ]}
      {...props}
    />
  );
}

export function Caption(props: TextProps): ReactElement {
  return <Text variant="caption" color={colors.textSecondary} {...props} />;
}
