import type { FlashListRef } from '@shopify/flash-list';
import { type Ref, useEffect, useRef } from 'react';

/** The list props that scroll back to the top whenever `contentKey` changes. */
export function useScrollReset(contentKey: string): { ref: Ref<FlashListRef<unknown>> } {
  const ref = useRef<FlashListRef<unknown>>(null);
  useEffect(() => {
    ref.current?.scrollToOffset({ offset: 0, animated: false });
  }, [contentKey]);
  return { ref };
}
