import { StorageError } from '@/domain/storageError';
import { type ModuleStatus, parseModuleRecord } from '@/domain/truckProtocol';
import type { UnlockRefusal } from '@/domain/unlockPolicy';
import {
  type NfcConnection,
  type NfcConnectOptions,
  NfcFailure,
  type NfcFailureReason,
  type NfcReader,
} from '@/services/nfc/nfcReader';

const POLL_INTERVAL_MS = 250;
const MAXIMUM_POLL_COUNT = 12;

export type TapFailureReason =
  | NfcFailureReason
  | UnlockRefusal
  | 'blank_tag'
  | 'foreign_tag'
  | 'command_pending'
  | 'already_unlocked'
  | 'not_confirmed'
  | 'storage_failed'
  | 'unexpected';

export class TapFailure extends Error {
  constructor(readonly reason: TapFailureReason) {
    super(`Tap failed with reason "${reason}"`);
    this.name = 'TapFailure';
  }
}

export function getTapFailureReason(error: unknown): TapFailureReason {
  if (error instanceof TapFailure || error instanceof NfcFailure) return error.reason;
  return error instanceof StorageError ? 'storage_failed' : 'unexpected';
}

export type TapPhase = 'waiting' | 'connected' | 'released';

export interface TapOptions extends NfcConnectOptions {
  /** Translated text for the iOS NFC sheet. */
  describeFailure: (reason: TapFailureReason) => string;
  onPhaseChange: (phase: TapPhase) => void;
}

interface TappedModule {
  status: ModuleStatus;
  /** Resolves only after a live read of this module shows `expectedState`. */
  sendCommand: (command: string, expectedState: ModuleStatus['state']) => Promise<ModuleStatus>;
}

/** Waits for a module, reads it, runs `operation`, and always releases the reader. */
export async function tapModule<Result>(
  reader: NfcReader,
  options: TapOptions,
  operation: (tappedModule: TappedModule) => Promise<Result>,
): Promise<Result> {
  options.onPhaseChange('waiting');
  const connection = await reader.connect(options);
  let errorMessage: string | undefined;
  try {
    options.onPhaseChange('connected');
    const status = await readStatus(connection);
    return await operation({
      status,
      async sendCommand(command, expectedState) {
        if (options.signal.aborted) throw new TapFailure('cancelled');
        const [write] = await Promise.allSettled([connection.writeText(command)]);
        // A rejected write may still have arrived, but only a change of state can show that.
        if (write.status === 'rejected' && status.state === expectedState) {
          throw new TapFailure('not_confirmed');
        }
        return pollForStatus(connection, { moduleId: status.moduleId, state: expectedState });
      },
    });
  } catch (error) {
    errorMessage = options.describeFailure(getTapFailureReason(error));
    throw error;
  } finally {
    options.onPhaseChange('released');
    await connection.close(errorMessage);
  }
}

export function readModule(reader: NfcReader, options: TapOptions): Promise<ModuleStatus> {
  return tapModule(reader, options, async ({ status }) => status);
}

async function readStatus(connection: NfcConnection): Promise<ModuleStatus> {
  const content = await connection.readContent();
  if (content.kind === 'empty') throw new TapFailure('blank_tag');
  const record = content.kind === 'text' ? parseModuleRecord(content.text) : null;
  if (record?.kind === 'status') return record.status;
  throw new TapFailure(record?.kind === 'command' ? 'command_pending' : 'foreign_tag');
}

async function pollForStatus(
  connection: NfcConnection,
  expected: ModuleStatus,
): Promise<ModuleStatus> {
  for (let pollCount = 0; pollCount < MAXIMUM_POLL_COUNT; pollCount += 1) {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    // Reads fail while the module rewrites its record.
    const status = await readStatus(connection).catch(() => null);
    if (status?.moduleId === expected.moduleId && status.state === expected.state) return status;
  }
  throw new TapFailure('not_confirmed');
}
