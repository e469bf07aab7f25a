import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `message` whenever it changes on the visible screen. */
export function useAnnouncement(message: string): void {
  useFocusEffect(
    useCallback(() => {
      AccessibilityInfo.announceForAccessibility(message);
    }, [message]),
  );
}
