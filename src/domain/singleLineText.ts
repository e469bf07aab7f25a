/** Collapses white space as the server does, so that both count the same length. */
export function normalizeSingleLine(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}
