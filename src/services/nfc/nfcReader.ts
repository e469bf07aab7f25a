/** What a tag holds: one NDEF text record, no record, or anything else. */
export type TagContent = { kind: 'text'; text: string } | { kind: 'empty' } | { kind: 'other' };

export type NfcFailureReason =
  'unsupported' | 'disabled' | 'busy' | 'cancelled' | 'timeout' | 'connection_lost';

export class NfcFailure extends Error {
  constructor(
    readonly reason: NfcFailureReason,
    options?: ErrorOptions,
  ) {
    super(`NFC operation failed with reason "${reason}"`, options);
    this.name = 'NfcFailure';
  }
}

export interface NfcConnection {
  /** Reads from the tag itself, never from a cache. Rejects with NfcFailure. */
  readContent(): Promise<TagContent>;
  /** Rejects with NfcFailure, in which case the write may still have reached the tag. */
  writeText(text: string): Promise<void>;
  /** Releases the reader and never rejects. iOS shows `errorMessage` on its NFC sheet. */
  close(errorMessage?: string): Promise<void>;
}

export interface NfcConnectOptions {
  /** Translated text for the iOS NFC sheet. */
  prompt: string;
  /** Aborting while no tag is connected rejects `connect` with the reason "cancelled". */
  signal: AbortSignal;
}

export interface NfcReader {
  /** Resolves when a tag is in the field. Rejects with NfcFailure, and releases the reader. */
  connect(options: NfcConnectOptions): Promise<NfcConnection>;
  /** Opens the system page that switches NFC on. */
  openSettings(): Promise<void>;
}
