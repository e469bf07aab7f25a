import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

import { spacing } from '@/theme';

interface ScrollState {
  isScrolled: boolean;
  scrollProps: Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'>;
}

/** Whether a scroll view has left its top. A new `contentKey` resets it. */
export function useIsScrolled(contentKey = ''): ScrollState {
  const [scrolledKey, setScrolledKey] = useState<string | null>(null);
  if (scrolledKey !== null && scrolledKey !== contentKey) setScrolledKey(null);
  return {
    isScrolled: scrolledKey !== null,
    scrollProps: {
      scrollEventThrottle: 32,
      onScroll: (event) =>
        setScrolledKey(event.nativeEvent.contentOffset.y > spacing.xs ? contentKey : null),
    },
  };
}
