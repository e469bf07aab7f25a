import { Mutex } from 'async-mutex';
import * as z from 'zod/v3';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { StorageError } from '@/domain/storageError';
import type { CrashReporter } from '@/services/crashReporting/crashReporter';
import type { KeyValueStorage } from '@/services/storage/storage';

const FORMAT_VERSION = 1;

interface RecordState<Value> {
  records: Readonly<Record<string, Value>>;
  /** Stored records that are corrupt or of a later format. They are left in storage. */
  unreadableCount: number;
}

/** Returning the argument changes nothing, and returning undefined deletes the record. */
type RecordUpdate<Value> = (current: Value | undefined) => Value | undefined;

/** Records in memory, each backed by one storage key. Updates run one at a time, in order. */
export interface RecordStore<Value> {
  state: StoreApi<RecordState<Value>>;
  loadRecords(): Promise<void>;
  getRecord(id: string): Value | undefined;
  listRecords(): Value[];
  /** What a restart would load. It differs from `getRecord` after a failed forced update. */
  getStoredRecord(id: string): Value | undefined;
  /** The records with an update that has been requested and has not taken effect yet. */
  listPendingIds(): string[];
  /** Resolves when the updates requested so far have ended. */
  waitForUpdates(): Promise<void>;
  /** Takes effect once it is stored. Rejects with StorageError, and changes nothing, otherwise. */
  updateRecord(id: string, update: RecordUpdate<Value>): Promise<void>;
  /** Takes effect even if the write fails, for facts that must not be ignored, like a lock-out. */
  forceRecordUpdate(id: string, update: RecordUpdate<Value>): Promise<void>;
  /** Stores the forced updates whose write failed. */
  retryFailedWrites(): Promise<void>;
}

export interface StorageServices {
  keyValueStorage: KeyValueStorage;
  crashReporter: CrashReporter;
}

export function createRecordStore<Value>(
  { keyValueStorage, crashReporter }: StorageServices,
  recordType: string,
  schema: z.ZodType<Value>,
): RecordStore<Value> {
  const keyPrefix = `prelift:${recordType}:`;
  const envelopeSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), value: schema });
  const state = createStore<RecordState<Value>>(() => ({ records: {}, unreadableCount: 0 }));
  const mutex = new Mutex();
  /** By ID, the value that storage still holds after a forced update could not be written. */
  const outdatedRecords = new Map<string, Value | undefined>();
  const unreadableIds = new Set<string>();
  /** One entry per update, in the order in which they run. */
  const pendingIds: string[] = [];
  let isRetrying = false;

  function getRecord(id: string): Value | undefined {
    return state.getState().records[id];
  }

  function getStoredRecord(id: string): Value | undefined {
    return outdatedRecords.has(id) ? outdatedRecords.get(id) : getRecord(id);
  }

  function parseRecord(text: string | null): Value | undefined {
    try {
      return envelopeSchema.parse(JSON.parse(text ?? '')).value;
    } catch {
      // The parser's own error quotes the record, which must not reach a crash report.
      crashReporter.recordError(new Error(`Stored record of type "${recordType}" is unreadable`));
      return undefined;
    }
  }

  async function tryWriteRecord(id: string, value: Value | undefined): Promise<boolean> {
    const key = keyPrefix + id;
    try {
      if (value === undefined) await keyValueStorage.removeItem(key);
      else
        await keyValueStorage.setItem(
          key,
          JSON.stringify({ formatVersion: FORMAT_VERSION, value }),
        );
    } catch {
      return false;
    }
    outdatedRecords.delete(id);
    unreadableIds.delete(id);
    return true;
  }

  async function applyUpdate(
    id: string,
    update: RecordUpdate<Value>,
    isForced: boolean,
  ): Promise<void> {
    const current = getRecord(id);
    const next = update(current);
    if (next === current) return;
    if (!(await tryWriteRecord(id, next))) {
      if (!isForced) throw new StorageError(`record of type "${recordType}"`);
      outdatedRecords.set(id, getStoredRecord(id));
    }
    const records = { ...state.getState().records };
    if (next === undefined) delete records[id];
    else records[id] = next;
    state.setState({ records, unreadableCount: unreadableIds.size });
  }

  function enqueueUpdate(
    id: string,
    update: RecordUpdate<Value>,
    isForced: boolean,
  ): Promise<void> {
    pendingIds.push(id);
    return mutex.runExclusive(() =>
      applyUpdate(id, update, isForced).finally(() => pendingIds.shift()),
    );
  }

  return {
    state,
    getRecord,
    getStoredRecord,
    listRecords: () => Object.values(state.getState().records),
    listPendingIds: () => [...pendingIds],
    waitForUpdates: () => mutex.runExclusive(() => undefined),
    updateRecord: (id, update) => enqueueUpdate(id, update, false),
    forceRecordUpdate: (id, update) => enqueueUpdate(id, update, true),

    async loadRecords() {
      const keys = (await keyValueStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
      const records: Record<string, Value> = {};
      for (const [key, text] of await keyValueStorage.multiGet(keys)) {
        const id = key.slice(keyPrefix.length);
        const value = parseRecord(text);
        if (value === undefined) unreadableIds.add(id);
        else records[id] = value;
      }
      state.setState({ records, unreadableCount: unreadableIds.size });
    },

    async retryFailedWrites() {
      if (outdatedRecords.size === 0 || isRetrying) return;
      isRetrying = true;
      await mutex.runExclusive(async () => {
        for (const id of [...outdatedRecords.keys()]) await tryWriteRecord(id, getRecord(id));
      });
      isRetrying = false;
    },
  };
}
