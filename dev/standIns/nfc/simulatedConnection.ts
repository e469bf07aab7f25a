import { type NfcConnection, NfcFailure } from '@/services/nfc/nfcReader';

import type { SimulatedTag } from './simulatedTag';

/**
 * The first operation that fails. Every later one fails too.
 * - `before_read`: the first read.
 * - `before_write`: the write, which leaves the tag unchanged.
 * - `mid_write`: the write, which leaves the tag blank.
 * - `after_write`: the write, although it reached the tag.
 * - `during_polling`: the first read after a successful write.
 */
export type ConnectionLossStep =
  'before_read' | 'before_write' | 'mid_write' | 'after_write' | 'during_polling';

export interface TapOptions {
  connectionLoss?: ConnectionLossStep;
  /** The number of reads after a write that still return the content from before it. */
  staleReadCount?: number;
}

export function createSimulatedConnection(
  tag: SimulatedTag,
  { connectionLoss, staleReadCount = 0 }: TapOptions,
  onClose: (errorMessage?: string) => void,
): NfcConnection {
  let isInField = true;
  let isClosed = false;
  let hasWritten = false;
  let staleContent = tag.readContent();
  let remainingStaleReads = 0;

  function leaveField(): void {
    if (isInField) tag.leaveField?.();
    isInField = false;
  }

  function assertConnected(step: ConnectionLossStep): void {
    if (step === connectionLoss) leaveField();
    if (!isInField) throw new NfcFailure('connection_lost');
  }

  return {
    async readContent() {
      assertConnected(hasWritten ? 'during_polling' : 'before_read');
      if (remainingStaleReads === 0) return tag.readContent();
      remainingStaleReads -= 1;
      return staleContent;
    },

    async writeText(text) {
      assertConnected('before_write');
      staleContent = tag.readContent();
      remainingStaleReads = staleReadCount;
      hasWritten = true;
      tag.writeContent(connectionLoss === 'mid_write' ? { kind: 'empty' } : { kind: 'text', text });
      assertConnected('mid_write');
      assertConnected('after_write');
    },

    async close(errorMessage) {
      if (isClosed) return;
      isClosed = true;
      leaveField();
      onClose(errorMessage);
    },
  };
}
