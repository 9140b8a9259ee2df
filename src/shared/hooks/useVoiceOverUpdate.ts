import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Announces each change of `message` on iOS, where `aria-live` has no effect. */
export function useVoiceOverUpdate(message: string | null): void {
  const previousMessage = useRef(message);
  useEffect(() => {
    if (Platform.OS === 'ios' && message !== null && message !== previousMessage.current) {
      AccessibilityInfo.announceForAccessibility(message);
    }
    previousMessage.current = message;
  }, [message]);
}
