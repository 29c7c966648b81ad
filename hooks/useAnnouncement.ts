import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `message` whenever it changes, unless another screen covers this one. */
export function useAnnouncement(message: string | undefined): void {
  const isFocused = useIsFocused();
  const announceIfFocused = useEffectEvent((text: string) => {
    if (isFocused) AccessibilityInfo.announceForAccessibility(text);
  });
  useEffect(() => {
    if (message) announceIfFocused(message);
  }, [message]);
}
