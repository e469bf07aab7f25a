export const SIGNATURE_BYTE_COUNT = 4;

const SIGNATURES = {
  // A UTF-8 byte order mark and the first column's name. An HTML page can have the mark too.
  csv: /^\xef\xbb\xbf[^<\s]/,
  jpeg: /^\xff\xd8\xff/,
};

export type DownloadFormat = keyof typeof SIGNATURES;

/** A Wi-Fi login page answers with status 200, and a native download exposes no content type. */
export function verifySignature(firstBytes: Uint8Array, format: DownloadFormat): void {
  if (!SIGNATURES[format].test(String.fromCharCode(...firstBytes))) {
    throw new Error(`The downloaded file lacks the ${format} signature`);
  }
}
