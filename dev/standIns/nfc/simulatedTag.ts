import type { TagContent } from '@/services/nfc/nfcReader';

/** A tag as the reader's antenna sees it. */
export interface SimulatedTag {
  readContent(): TagContent;
  writeContent(content: TagContent): void;
  /** Called when the phone moves away. */
  leaveField?(): void;
}

/** A tag without a controller: it keeps whatever is written to it. */
export function createPassiveTag(initialContent: TagContent): SimulatedTag {
  let content = initialContent;
  return {
    readContent: () => content,
    writeContent: (newContent) => {
      content = newContent;
    },
  };
}

export function createBlankTag(): SimulatedTag {
  return createPassiveTag({ kind: 'empty' });
}

/** A tag of another system, such as a door badge. */
export function createForeignTag(): SimulatedTag {
  return createPassiveTag({ kind: 'other' });
}
