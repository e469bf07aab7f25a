import { ApiError, hasStatus } from '@/api/apiError';
import type { ChecklistSnapshot } from '@/api/schema';
import { getCurrentSnapshots, snapshotSchema } from '@/store/snapshotStore';
import type { StoreContext } from '@/store/stores';

import { getMemberAccess } from './credentials';
import { parseResponse } from './parseResponse';

export function listDownloadedChecklists({ stores }: StoreContext): ChecklistSnapshot[] {
  const orgId = stores.account.getAccount()?.organisation?.id;
  return orgId ? getCurrentSnapshots(stores.snapshots.listRecords(), orgId) : [];
}

/** Stores the latest version. A downloaded checklist that the server no longer offers is retired. */
export async function downloadChecklist(
  context: StoreContext,
  qrToken: string,
  timeoutMs?: number,
): Promise<ChecklistSnapshot> {
  const access = getMemberAccess(context);
  if (!access) throw new ApiError(403, 'membership_required');
  try {
    const snapshot = parseResponse(
      snapshotSchema,
      await access.api.getSnapshot(qrToken, timeoutMs),
    );
    await context.stores.snapshots.saveSnapshot(access.orgId, snapshot);
    return snapshot;
  } catch (error) {
    const download = listDownloadedChecklists(context).find((item) => item.qrToken === qrToken);
    if (download && hasStatus(error, 404, 410)) {
      await context.stores.snapshots.markWithdrawn(download);
    }
    throw error;
  }
}

/** Refreshes the downloaded checklist with `checklistId`, or all of them without it. */
export async function refreshChecklists(
  context: StoreContext,
  checklistId?: string,
): Promise<void> {
  await Promise.allSettled(
    listDownloadedChecklists(context)
      .filter((snapshot) => checklistId === undefined || snapshot.checklistId === checklistId)
      .map(({ qrToken }) => downloadChecklist(context, qrToken)),
  );
}
