import { useFocusEffect } from '@react-navigation/native';
import { type RefObject, useCallback, useRef } from 'react';
import { Keyboard, type ScrollView, TextInput, type View } from 'react-native';

/** Leaves room for the field's label. */
const TOP_MARGIN = 48;

interface ScrollRefs {
  scrollViewRef: RefObject<ScrollView | null>;
  contentRef: RefObject<View | null>;
}

/** The keyboard shrinks the scroll view, and iOS does not then bring the field back into view. */
export function useScrollToFocusedInput(): ScrollRefs {
  const scrollViewRef = useRef<ScrollView>(null);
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
    }, []),
  );
  return { scrollViewRef, contentRef };
}
