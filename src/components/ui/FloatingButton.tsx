import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { heights, radii, spacing } from '@/theme';

import { Button, type ButtonProps } from './Button';
import { ToastAnchor } from './ToastAnchor';
import { useBottomPadding } from './useBottomPadding';

/** The bottom padding that keeps a list's last row clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = heights.button + spacing.xxl;

export function FloatingButton(props: Pick<ButtonProps, 'label' | 'onPress'>): ReactElement {
  const paddingBottom = useBottomPadding();
  return (
    <View style={[styles.container, { paddingBottom }]}>
      <ToastAnchor />
      <Button {...props} icon={Plus} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    right: spacing.lg,
    bottom: 0,
    maxWidth: '90%',
    pointerEvents: 'box-none',
  },
  button: { paddingHorizontal: 22, borderRadius: radii.full },
});
