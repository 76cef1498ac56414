import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** The props of a view whose message a screen reader says as it appears. iOS has no live regions, so it is announced. */
export function useLiveRegion(message: string | undefined) {
  const screen = use(NavigationContext);
  useEffect(() => {
    const covered = screen?.isFocused() === false;
    if (Platform.OS !== 'ios' || !message || covered) return;
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message, screen]);
  return { 'aria-live': 'polite' } as const;
}
