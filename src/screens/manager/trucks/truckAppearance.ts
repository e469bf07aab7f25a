import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Forklift from 'lucide-react-native/icons/forklift';
import Lock from 'lucide-react-native/icons/lock';

import type { TruckOverview } from '@/api/schema';
import { getTruckStatus, type TruckStatus } from '@/domain/truckStatus';
import type { Tone } from '@/theme';

const statusTones: Record<TruckStatus, Tone> = {
  lockedOut: 'danger',
  defects: 'warning',
  noChecklist: 'info',
  checklistWithdrawn: 'info',
  checked: 'success',
  notChecked: 'neutral',
};

interface TruckAppearance {
  icon: LucideIcon;
  tone: Tone;
  label: string;
}

export function getTruckAppearance(truck: TruckOverview, t: TFunction): TruckAppearance {
  const status = getTruckStatus(truck);
  const tone = statusTones[status];
  if (status === 'lockedOut') return { icon: Lock, tone, label: t('common.lockedOut') };
  const label =
    status === 'defects'
      ? t('fleet.defectCount', { count: truck.openDefectCount })
      : t(`fleet.trucks.statuses.${status}`);
  return { icon: Forklift, tone, label };
}
