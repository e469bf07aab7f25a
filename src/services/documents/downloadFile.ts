import { File, FileMode } from 'expo-file-system';

import { NetworkError } from '@/api/apiError';

import type { DownloadRequest } from './documentExporter';
import { type DownloadFormat, SIGNATURE_BYTE_COUNT, verifySignature } from './fileSignature';

/** Streams the response into `file`. A failure rejects with NetworkError, and leaves no file. */
export async function downloadFile(
  { url, headers, signal }: DownloadRequest,
  file: File,
  format: DownloadFormat,
): Promise<void> {
  try {
    await File.downloadFileAsync(url, file, { headers, signal, idempotent: true });
    verifySignature(readSignature(file), format);
  } catch (error) {
    // Android keeps the part that it received.
    if (file.exists) file.delete();
    throw new NetworkError(`The ${format} download failed: ${String(error)}`);
  }
}

function readSignature(file: File): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    return handle.readBytes(SIGNATURE_BYTE_COUNT);
  } finally {
    handle.close();
  }
}
