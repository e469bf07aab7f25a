import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TruckOverview } from '@/api/schema';
import { useConfirm } from '@/components/shared/ConfirmDialog';
import { showToast } from '@/components/shared/toast';
import { IconButton } from '@/components/ui';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useDeleteTruck } from '@/hooks/useTrucks';

export function DeleteTruckButton({ truck }: { truck: TruckOverview }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmAction = useConfirm();
  const showErrorToast = useErrorToast();
  const deletion = useDeleteTruck();
  const { fleetNumber, openDefectCount } = truck;

  async function deleteTruck(): Promise<void> {
    const warnings = [
      openDefectCount > 0 && t('fleet.delete.openDefects', { count: openDefectCount }),
      truck.lockedOut && t('fleet.delete.lockedOut'),
    ].filter(Boolean);
    const isConfirmed = await confirmAction({
      title: t('fleet.delete.title', { fleetNumber }),
      message: `${warnings.join(' ')}\n\n${t('fleet.delete.message')}`.trim(),
      confirmLabel: t('fleet.delete.action'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deletion.mutate(truck.id, {
      onSuccess() {
        showToast(t('fleet.delete.done', { fleetNumber }));
        navigation.goBack();
      },
      onError: showErrorToast,
    });
  }

  return (
    <IconButton
      icon={Trash}
      label={t('fleet.delete.action')}
      isDisabled={deletion.isPending}
      onPress={() => void deleteTruck()}
    />
  );
}
