import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DefectSummary } from '@/api/schema';
import { Caption, Text } from '@/components/ui';
import { useDateFormatter } from '@/i18n/dateFormatter';
import { radii, spacing, tones } from '@/theme';

const { foreground, background } = tones.success;

/** Renders nothing for an open defect. */
export function ResolutionNote({ defect }: { defect: DefectSummary }): ReactElement | null {
  const { formatDate } = useDateFormatter();
  if (!defect.resolvedAtLocal) return null;
  return (
    <View style={styles.note}>
      <Wrench size={20} color={foreground} />
      <View style={styles.texts}>
        <Text variant="notice" color={foreground}>
          {defect.resolvedNote}
        </Text>
        <Caption color={foreground}>
          {[defect.resolvedBy?.displayName, formatDate(defect.resolvedAtLocal, 'PP, p')]
            .filter(Boolean)
            .join(' · ')}
        </Caption>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: background,
  },
  texts: { flex: 1, gap: 2 },
});
