import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui';
import type { ButtonProps } from '@/components/ui/Button';

/** An action on a whole list, as its first row. */
export function ListActionRow(
  props: Pick<ButtonProps, 'icon' | 'label' | 'onPress'>,
): ReactElement {
  return (
    <View style={styles.row}>
      <Button variant="ghost" size="sm" {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
});
