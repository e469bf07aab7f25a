import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

import { spacing } from '@/theme';

interface ScrollState {
  isScrolled: boolean;
  scrollProps: Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'>;
}

/** Whether a scroll view has left its top. */
export function useIsScrolled(): ScrollState {
  const [isScrolled, setIsScrolled] = useState(false);
  return {
    isScrolled,
    scrollProps: {
      scrollEventThrottle: 32,
      onScroll: (event) => setIsScrolled(event.nativeEvent.contentOffset.y > spacing.xs),
    },
  };
}
