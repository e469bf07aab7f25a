const CHECKLIST_LINK_PATTERN = /^prelift:\/\/checklists\/([\w-]{22})\/?$/i;

export function createChecklistLink(qrToken: string): string {
  return `prelift://checklists/${qrToken}`;
}

/** Returns the QR token, or null if `content` is not a checklist link. */
export function parseChecklistLink(content: string): string | null {
  return CHECKLIST_LINK_PATTERN.exec(content.trim())?.[1] ?? null;
}
