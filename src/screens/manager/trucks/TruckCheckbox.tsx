import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import type { Truck } from '@/api/schema';
import { Badge, Card, RowContent } from '@/components/ui';
import { colors } from '@/theme';

interface TruckCheckboxProps {
  truck: Truck;
  /** The truck already has the chosen checklist. */
  isAssigned: boolean;
  isSelected: boolean;
  onChange: (isSelected: boolean) => void;
}

export function TruckCheckbox({
  truck,
  isAssigned,
  isSelected,
  onChange,
}: TruckCheckboxProps): ReactElement {
  const { t } = useTranslation();
  const Icon = isAssigned || isSelected ? SquareCheck : Square;
  const isHighlighted = isSelected && !isAssigned;
  const checklistName = truck.checklist?.name ?? t('fleet.trucks.statuses.noChecklist');
  return (
    <Pressable
      role="checkbox"
      aria-checked={isAssigned || isSelected}
      disabled={isAssigned}
      onPress={() => onChange(!isSelected)}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <Card style={isHighlighted && styles.highlighted}>
        <RowContent
          leading={<Icon size={26} color={isHighlighted ? colors.primary700 : colors.iconMuted} />}
          title={truck.fleetNumber}
          subtitle={[truck.model, !isAssigned && checklistName].filter(Boolean).join(' · ')}
          badge={isAssigned && <Badge label={t('fleet.assign.assigned')} />}
        />
      </Card>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  highlighted: { backgroundColor: colors.primary50 },
});
