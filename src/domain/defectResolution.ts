import type { Defect, DefectResolveResult } from '@/api/schema';

/** What resolving a defect does to its truck's lock-out. */
export type LockOutEffect = 'released' | 'stillLockedOut' | 'notLockedOut';

export interface ResolutionPlan {
  relatedDefectIds: string[];
  effect: LockOutEffect;
  remainingLockOutCount: number;
}

/**
 * `acceptedIds` are the related reports that the manager chose to include. A report that arrives
 * after that choice cancels it, so that no report is resolved without being seen.
 */
export function planResolution(defect: Defect, acceptedIds: readonly string[]): ResolutionPlan {
  const openIds = defect.relatedDefects.map(({ id }) => id);
  const relatedDefectIds = openIds.every((id) => acceptedIds.includes(id)) ? openIds : [];
  const remainingLockOutCount = defect.lockoutDefectIds.filter(
    (id) => id !== defect.id && !relatedDefectIds.includes(id),
  ).length;
  const effect = getLockOutEffect(defect, { truckLockedOut: remainingLockOutCount > 0 });
  return { relatedDefectIds, effect, remainingLockOutCount };
}

export function getLockOutEffect(
  before: Pick<Defect, 'truckLockedOut'>,
  after: Pick<DefectResolveResult, 'truckLockedOut'>,
): LockOutEffect {
  if (after.truckLockedOut) return 'stillLockedOut';
  return before.truckLockedOut ? 'released' : 'notLockedOut';
}
