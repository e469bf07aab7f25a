import { useFocusEffect } from '@react-navigation/native';
import { type RefObject, useCallback, useRef } from 'react';
import { Keyboard, TextInput, type View } from 'react-native';

import type { ScrollViewRef } from './useScrollToTop';

/** Leaves room for the field's label. */
const TOP_MARGIN = 48;

/**
 * The keyboard shrinks the scroll view, and iOS does not then bring the field back into view.
 * Returns the ref for the view that holds the fields.
 */
export function useScrollToFocusedInput(scrollViewRef: ScrollViewRef): RefObject<View | null> {
  const contentRef = useRef<View>(null);
  useFocusEffect(
    useCallback(() => {
      const subscription = Keyboard.addListener('keyboardDidShow', () => {
        if (!contentRef.current) return;
        TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
          scrollViewRef.current?.scrollTo({ y: Math.max(0, top - TOP_MARGIN) }),
        );
      });
      return () => subscription.remove();
    }, [scrollViewRef]),
  );
  return contentRef;
}
