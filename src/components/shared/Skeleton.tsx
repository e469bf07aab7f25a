import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui';
import { colors, radii, spacing } from '@/theme';

export function Skeleton({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={[styles.line, { width: index % 2 ? '55%' : '75%' }]} />
            <View style={[styles.line, styles.secondLine]} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  tile: { width: 44, height: 44, borderRadius: radii.input, backgroundColor: colors.divider },
  lines: { flex: 1, gap: spacing.sm },
  line: { height: 12, borderRadius: radii.full, backgroundColor: colors.divider },
  secondLine: { width: '40%', backgroundColor: colors.surfaceVariant },
});
