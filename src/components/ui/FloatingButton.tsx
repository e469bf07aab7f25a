import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { heights, radii, spacing } from '@/theme';

import { Button, type ButtonProps } from './Button';
import { useBottomPadding } from './useBottomPadding';

/** The bottom padding that keeps a list's last row clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = heights.button + spacing.xxl;

export function FloatingButton(props: Pick<ButtonProps, 'label' | 'onPress'>): ReactElement {
  const bottom = useBottomPadding();
  return <Button {...props} icon={Plus} style={[styles.button, { bottom }]} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    maxWidth: '90%',
    paddingHorizontal: 22,
    borderRadius: radii.full,
  },
});
