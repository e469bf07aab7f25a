import type { TFunction } from 'i18next';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';

import type { Defect } from '@/api/schema';
import type { BadgeProps } from '@/components/ui/Badge';
import type { Tone } from '@/theme';

export function getDefectBadge(defect: Defect, t: TFunction): BadgeProps & { tone: Tone } {
  if (defect.status === 'resolved') {
    return { tone: 'success', icon: Check, label: t('fleet.defects.resolved') };
  }
  if (defect.locksOut) return { tone: 'danger', icon: Lock, label: t('common.lockedOut') };
  const isTruckInUse = !defect.truckLockedOut && !defect.truck.deleted;
  return {
    tone: 'warning',
    label: t(isTruckInUse ? 'fleet.defects.stillInUse' : 'fleet.defects.open'),
  };
}
