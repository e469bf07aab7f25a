import { type RefObject, useEffect } from 'react';
import type { ScrollView } from 'react-native';

export type ScrollViewRef = RefObject<ScrollView | null>;

/** Scrolls back to the top whenever `contentKey` changes. */
export function useScrollToTop(scrollViewRef: ScrollViewRef, contentKey: string | undefined): void {
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [scrollViewRef, contentKey]);
}
