import { Mutex } from 'async-mutex';
import * as z from 'zod';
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
  const unsavedIds = new Set<string>();

  function getRecord(id: string): Value | undefined {
    return state.getState().records[id];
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
    unsavedIds.delete(id);
    return true;
  }

  function applyUpdate(id: string, update: RecordUpdate<Value>, isForced: boolean): Promise<void> {
    return mutex.runExclusive(async () => {
      const current = getRecord(id);
      const next = update(current);
      if (next === current) return;
      if (!(await tryWriteRecord(id, next))) {
        if (!isForced) throw new StorageError(`record of type "${recordType}"`);
        unsavedIds.add(id);
      }
      const records = { ...state.getState().records };
      if (next === undefined) delete records[id];
      else records[id] = next;
      state.setState({ records });
    });
  }

  return {
    state,
    getRecord,
    listRecords: () => Object.values(state.getState().records),
    updateRecord: (id, update) => applyUpdate(id, update, false),
    forceRecordUpdate: (id, update) => applyUpdate(id, update, true),

    async loadRecords() {
      const keys = (await keyValueStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
      const records: Record<string, Value> = {};
      for (const [key, text] of await keyValueStorage.multiGet(keys)) {
        const value = parseRecord(text);
        if (value !== undefined) records[key.slice(keyPrefix.length)] = value;
      }
      state.setState({ records, unreadableCount: keys.length - Object.keys(records).length });
    },

    retryFailedWrites: () =>
      mutex.runExclusive(async () => {
        for (const id of [...unsavedIds]) await tryWriteRecord(id, getRecord(id));
      }),
  };
}
