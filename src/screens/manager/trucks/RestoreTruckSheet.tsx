import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { Truck } from '@/api/schema';
import { Banner, Button, Sheet, Text } from '@/components/ui';
import type { TruckSaveTarget } from '@/hooks/useTrucks';
import { colors, spacing } from '@/theme';

interface RestoreTruckSheetProps {
  /** The deleted trucks that had the module. */
  trucks: Truck[];
  onSelect: (target: TruckSaveTarget) => void;
  onClose: () => void;
}

export function RestoreTruckSheet({
  trucks,
  onSelect,
  onClose,
}: RestoreTruckSheetProps): ReactElement {
  const { t } = useTranslation();
  const isRequired = trucks.some(({ lockedOut }) => lockedOut);
  return (
    <Sheet title={t('fleet.restore.title')} onClose={onClose}>
      <ScrollView style={styles.scrollView} contentContainerStyle={styles.content}>
        <Text color={colors.textSecondary} style={styles.message}>
          {t('fleet.restore.message')}
        </Text>
        {isRequired && (
          <Banner tone="danger" icon={Lock}>
            {t('fleet.restore.required')}
          </Banner>
        )}
        {trucks.map(({ id, fleetNumber }) => (
          <Button
            key={id}
            icon={ArchiveRestore}
            label={t('fleet.restore.action', { fleetNumber })}
            onPress={() => onSelect({ action: 'restore', truckId: id })}
          />
        ))}
        {!isRequired && (
          <Button
            variant="outline"
            label={t('fleet.restore.addAsNew')}
            onPress={() => onSelect({ action: 'create' })}
          />
        )}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The full width keeps the buttons' shadows from being clipped.
  scrollView: { marginHorizontal: -spacing.lg },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  message: { paddingHorizontal: spacing.xs },
});
