import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/theme';

import { Text } from './Text';

/** The position of a row in an ordered list. */
export function NumberTile({ value }: { value: number }): ReactElement {
  return (
    <View style={styles.tile}>
      <Text variant="badge">{value}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.surfaceVariant,
  },
});
