import * as z from 'zod/v3';

/** Collapses white space as the server does, so that both count the same length. */
function normalizeSingleLine(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

export const singleLineSchema = z.string().transform(normalizeSingleLine);
