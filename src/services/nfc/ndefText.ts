import { Ndef, type NdefRecord } from 'react-native-nfc-manager';

import type { TagContent } from './nfcReader';

/** Bit 7 of a text record's status byte. The library ignores it and always decodes UTF-8. */
const UTF_16_FLAG = 0x80;

export function encodeTextMessage(text: string): number[] {
  return Ndef.encodeMessage([Ndef.textRecord(text)]);
}

export function decodeTagContent(records: NdefRecord[]): TagContent {
  if (records.length > 1) return { kind: 'other' };
  const [record] = records;
  if (!record || record.tnf === Ndef.TNF_EMPTY) return { kind: 'empty' };
  const text = decodeTextRecord(record);
  return text === null ? { kind: 'other' } : { kind: 'text', text };
}

/** Returns null unless `record` is a text record in valid UTF-8. */
function decodeTextRecord(record: NdefRecord): string | null {
  if (!Ndef.isType(record, Ndef.TNF_WELL_KNOWN, Ndef.RTD_TEXT)) return null;
  const [statusByte] = record.payload;
  if (statusByte === undefined || statusByte & UTF_16_FLAG) return null;
  return Ndef.text.decodePayload(Uint8Array.from(record.payload));
}
