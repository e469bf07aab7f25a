import type { Checklist, ChecklistStatus, Intensity } from '@/api/schema';

export const MAXIMUM_QUESTION_COUNT = 60;
export const MAXIMUM_CHECKLIST_TEXT_LENGTH = 80;

export const INTENSITIES = ['light', 'normal', 'heavy'] as const satisfies Intensity[];

const STATUSES = ['published', 'draft', 'withdrawn'] as const satisfies ChecklistStatus[];

/** Each status that occurs, followed by its checklists. */
export function groupByStatus(checklists: readonly Checklist[]): (ChecklistStatus | Checklist)[] {
  return STATUSES.flatMap((status) => {
    const group = checklists.filter((checklist) => checklist.status === status);
    return group.length > 0 ? [status, ...group] : [];
  });
}

/** Whether publishing would change what drivers get. */
export function canPublish({ status, hasUnpublishedChanges }: Checklist): boolean {
  return status !== 'published' || hasUnpublishedChanges;
}

export function moveQuestion(
  questionIds: readonly string[],
  questionId: string,
  targetIndex: number,
): string[] {
  const otherIds = removeQuestion(questionIds, questionId);
  return [...otherIds.slice(0, targetIndex), questionId, ...otherIds.slice(targetIndex)];
}

export function removeQuestion(questionIds: readonly string[], questionId: string): string[] {
  return questionIds.filter((id) => id !== questionId);
}

/** Appends the ids that are not present yet. Returns null if they exceed MAXIMUM_QUESTION_COUNT. */
export function addQuestions(
  questionIds: readonly string[],
  addedIds: readonly string[],
): string[] | null {
  const combinedIds = [...new Set([...questionIds, ...addedIds])];
  return combinedIds.length > MAXIMUM_QUESTION_COUNT ? null : combinedIds;
}

export type ChecklistAction = 'showQr' | 'duplicate' | 'reassign' | 'withdraw' | 'delete';

export function getChecklistActions({ status, truckCount }: Checklist): ChecklistAction[] {
  if (status === 'draft') return ['duplicate', 'delete'];
  if (status === 'published') return ['showQr', 'duplicate', 'withdraw'];
  return truckCount > 0 ? ['reassign', 'duplicate'] : ['duplicate'];
}

/** Shortens `name` where the suffix would exceed MAXIMUM_CHECKLIST_TEXT_LENGTH. */
export function createCopyName(name: string, suffix: string): string {
  return `${name.slice(0, MAXIMUM_CHECKLIST_TEXT_LENGTH - suffix.length - 1)} ${suffix}`;
}
