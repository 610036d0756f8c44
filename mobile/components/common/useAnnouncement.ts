import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `message` when it appears or changes. A live region would work on Android only. */
export function useAnnouncement(message: string | null): void {
  // The context is undefined outside the navigators. Covered screens stay mounted and would repeat the message.
  const navigation = use(NavigationContext);
  useEffect(() => {
    if (message !== null && navigation?.isFocused() !== false) AccessibilityInfo.announceForAccessibility(message);
  }, [message, navigation]);
}
