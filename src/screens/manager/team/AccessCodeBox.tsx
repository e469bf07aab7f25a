import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { formatAccessCode } from '@/domain/accessCode';
import { colors, radii, spacing } from '@/theme';

export function AccessCodeBox({ code }: { code: string }): ReactElement {
  return (
    <View style={styles.box}>
      <Text
        selectable
        // Screen readers spell separated characters instead of pronouncing a word.
        aria-label={[...code].join(' ')}
        variant="display"
        color={colors.primary900}
        isCentered
        style={styles.code}
      >
        {formatAccessCode(code)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingVertical: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.primary50,
  },
  code: { letterSpacing: 2 },
});
