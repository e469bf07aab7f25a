import sanitizeFileName from 'sanitize-filename';

/** At 4 bytes a code point, this leaves room for the extension in a name of 255 bytes. */
const MAXIMUM_CODE_POINTS = 60;

export function createFileName(title: string, extension: 'pdf' | 'csv'): string {
  // The name becomes part of a file URI, where "%", "#" and brackets are reserved.
  const safeTitle = sanitizeFileName(title, { replacement: ' ' }).replace(/^\.+|[%#[\]\s]+/g, ' ');
  const baseName = [...safeTitle].slice(0, MAXIMUM_CODE_POINTS).join('').trim();
  return `${baseName || 'Prelift'}.${extension}`;
}
