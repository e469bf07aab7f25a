import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { gradients, type Tone } from '@/theme';

interface GradientProps {
  tone?: Tone;
  /** iOS clips the gradient to its bounds, so a shadow belongs on a parent view. */
  style?: StyleProp<ViewStyle & { boxShadow?: never }>;
  children?: ReactNode;
}

export function Gradient({ tone = 'info', ...props }: GradientProps): ReactElement {
  return <LinearGradient colors={gradients[tone]} start={[0, 0]} end={[1, 1]} {...props} />;
}
