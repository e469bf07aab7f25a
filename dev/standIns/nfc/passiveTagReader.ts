import type { Clock } from '@/services/clock/clock';
import type { NfcReader } from '@/services/nfc/nfcReader';

import {
  applyCommand,
  formatStatusRecord,
  parseCommand,
  parseStatusRecord,
} from './moduleFirmware';

/**
 * Makes a passive tag that holds a status record act as a truck module: after each command, the
 * phone writes the reply that a module would have written.
 */
export function createPassiveTagReader(reader: NfcReader, clock: Clock): NfcReader {
  return {
    openSettings: () => reader.openSettings(),

    async connect(options) {
      const connection = await reader.connect(options);
      return {
        readContent: () => connection.readContent(),
        close: (errorMessage) => connection.close(errorMessage),

        async writeText(text) {
          const content = await connection.readContent();
          const record = content.kind === 'text' ? parseStatusRecord(content.text) : null;
          await connection.writeText(text);
          if (!record) return;
          const status = applyCommand(record.status, parseCommand(text), clock.getTime());
          await connection.writeText(formatStatusRecord({ ...record, status }));
        },
      };
    },
  };
}
