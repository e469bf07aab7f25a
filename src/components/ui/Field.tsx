import { type ReactElement, type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { colors, heights, radii } from '@/theme';

import { Caption, Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** The label above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? <FieldError message={error} /> : !!hint && <Caption>{hint}</Caption>}
    </View>
  );
}

export function FieldError({ message }: { message: string }): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <Caption role="alert" color={colors.danger}>
      {message}
    </Caption>
  );
}

export const fieldBoxStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: heights.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
});

const styles = StyleSheet.create({
  field: { gap: 6 },
});
