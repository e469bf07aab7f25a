/** The length of an invite code and of a password reset code. */
export const ACCESS_CODE_LENGTH = 8;

/** Drops spaces and hyphens, including the dashes that phone keyboards substitute. */
export function normalizeAccessCode(text: string): string {
  return text.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();
}

/** Two groups, which are easier to read out. */
export function formatAccessCode(code: string): string {
  const groupLength = ACCESS_CODE_LENGTH / 2;
  return `${code.slice(0, groupLength)}-${code.slice(groupLength)}`;
}
