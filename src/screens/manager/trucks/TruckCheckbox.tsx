import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Truck } from '@/api/schema';
import { CheckboxCard } from '@/components/shared/CheckboxCard';
import { Badge, Card, RowContent } from '@/components/ui';
import { colors } from '@/theme';

interface TruckCheckboxProps {
  truck: Truck;
  /** The truck already has the chosen checklist, so there is nothing to select. */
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
  if (isAssigned) {
    return (
      <Card>
        <RowContent
          leading={<Check size={26} color={colors.iconMuted} />}
          title={truck.fleetNumber}
          subtitle={truck.model}
          badge={<Badge label={t('fleet.assign.assigned')} />}
        />
      </Card>
    );
  }
  const { checklist } = truck;
  const checklistName =
    checklist?.status === 'withdrawn'
      ? t('fleet.editor.withdrawnChecklist', { name: checklist.name })
      : (checklist?.name ?? t('fleet.trucks.statuses.noChecklist'));
  return (
    <CheckboxCard isChecked={isSelected} onPress={() => onChange(!isSelected)}>
      <RowContent
        title={truck.fleetNumber}
        subtitle={[truck.model, checklistName].filter(Boolean).join(' · ')}
      />
    </CheckboxCard>
  );
}
