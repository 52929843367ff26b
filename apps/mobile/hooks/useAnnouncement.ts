import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `text` each time that it changes while the screen is focused. */
export function useAnnouncement(text: string): void {
  const isFocused = useIsFocused();
  const previousText = useRef(text);

  useEffect(() => {
    if (text === previousText.current) return;
    previousText.current = text;
    if (isFocused) AccessibilityInfo.announceForAccessibility(text);
  }, [isFocused, text]);
}
