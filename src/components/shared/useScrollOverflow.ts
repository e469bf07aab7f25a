import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

interface ScrollOverflow {
  isOverflowing: boolean;
  measurementProps: Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange'>;
}

/** Whether a scroll view has more content than it shows. */
export function useScrollOverflow(): ScrollOverflow {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  return {
    isOverflowing: contentHeight > viewportHeight + 1,
    measurementProps: {
      onLayout: (event) => setViewportHeight(event.nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => setContentHeight(height),
    },
  };
}
