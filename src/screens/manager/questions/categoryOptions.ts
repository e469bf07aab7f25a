import type { TFunction } from 'i18next';

import { getCategoryIcon, getCategoryLabel } from '@/components/shared/categories';
import type { Option } from '@/components/ui';

/** Sorted by label. */
export function getCategoryOptions(categories: readonly string[], t: TFunction): Option<string>[] {
  return categories
    .map((value) => ({ value, label: getCategoryLabel(value, t), icon: getCategoryIcon(value) }))
    .sort((first, second) => first.label.localeCompare(second.label));
}
