import type { TFunction } from 'i18next';

import type { Question } from '@/api/schema';

/** The interpolation values of a message that names the published checklists with the question. */
export function getUsageParameters(
  { usedBy }: Question,
  t: TFunction,
): { count: number; names: string } {
  const names = usedBy.map(({ name }) => t('catalogue.quotedName', { name }));
  return { count: names.length, names: names.join(', ') };
}
