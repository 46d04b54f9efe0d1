import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has TalkBack or VoiceOver read `message`. Unlike browsers, phones do not announce `role="alert"`. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
