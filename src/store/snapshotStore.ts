import * as z from 'zod/v3';

import type { ChecklistSnapshot } from '@/api/schema';
import { LANGUAGES } from '@/domain/languages';

import { createRecordStore, type RecordStore, type StorageServices } from './recordStore';

export const snapshotSchema: z.ZodType<ChecklistSnapshot> = z.object({
  checklistId: z.string(),
  version: z.number(),
  qrToken: z.string(),
  name: z.string(),
  area: z.string(),
  intensity: z.enum(['light', 'normal', 'heavy']),
  languages: z.array(z.enum(LANGUAGES)),
  publishedAt: z.string(),
  questions: z
    .array(
      z.object({
        id: z.string(),
        category: z.string(),
        texts: z.record(z.string(), z.string()),
        mandatory: z.boolean(),
        okAnswer: z.enum(['yes', 'no']),
        onNotOk: z.enum(['photo', 'shutdown']),
      }),
    )
    .min(1),
});

const downloadSchema = z.object({
  orgId: z.string(),
  snapshot: snapshotSchema,
  isWithdrawn: z.boolean(),
});

type Download = z.infer<typeof downloadSchema>;
export type SnapshotReference = Pick<ChecklistSnapshot, 'checklistId' | 'version'>;

/** One record per checklist version, because a check keeps the version that it started with. */
export interface SnapshotStore extends RecordStore<Download> {
  getSnapshot(reference: SnapshotReference): ChecklistSnapshot | undefined;
  saveSnapshot(orgId: string, snapshot: ChecklistSnapshot): Promise<void>;
  markWithdrawn(reference: SnapshotReference): Promise<void>;
  /** Deletes the withdrawn and outdated versions that are not in `references`. */
  pruneSnapshots(references: readonly SnapshotReference[]): Promise<void>;
}

export function getSnapshotId({ checklistId, version }: SnapshotReference): string {
  return `${checklistId}:${version}`;
}

/** The latest version of each checklist that is not withdrawn, by name. */
export function getCurrentSnapshots(
  downloads: readonly Download[],
  orgId: string,
): ChecklistSnapshot[] {
  return downloads
    .filter((download) => download.orgId === orgId && isCurrent(download, downloads))
    .map((download) => download.snapshot)
    .sort((first, second) => first.name.localeCompare(second.name));
}

function isCurrent({ snapshot, isWithdrawn }: Download, downloads: readonly Download[]): boolean {
  const isOutdated = downloads.some(
    (other) =>
      other.snapshot.checklistId === snapshot.checklistId &&
      other.snapshot.version > snapshot.version,
  );
  return !isWithdrawn && !isOutdated;
}

export function createSnapshotStore(services: StorageServices): SnapshotStore {
  const store = createRecordStore(services, 'snapshot', downloadSchema);
  return {
    ...store,
    getSnapshot: (reference) => store.getRecord(getSnapshotId(reference))?.snapshot,

    // A published version never changes, so one that is stored needs no second write.
    saveSnapshot: (orgId, snapshot) =>
      store.updateRecord(getSnapshotId(snapshot), (current) =>
        current && !current.isWithdrawn ? current : { orgId, snapshot, isWithdrawn: false },
      ),

    markWithdrawn: (reference) =>
      store.forceRecordUpdate(
        getSnapshotId(reference),
        (current) => current && { ...current, isWithdrawn: true },
      ),

    async pruneSnapshots(references) {
      const referencedIds = new Set(references.map(getSnapshotId));
      const downloads = store.listRecords();
      const referencedChecklistIds = new Set(references.map(({ checklistId }) => checklistId));
      for (const download of downloads) {
        const id = getSnapshotId(download.snapshot);
        // Without the withdrawn version, a referenced older one would count as current again.
        const hidesOlderVersion =
          download.isWithdrawn && referencedChecklistIds.has(download.snapshot.checklistId);
        if (referencedIds.has(id) || hidesOlderVersion || isCurrent(download, downloads)) continue;
        await store.forceRecordUpdate(id, () => undefined);
      }
    },
  };
}
