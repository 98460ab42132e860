import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** VoiceOver and TalkBack do not announce role="alert" on their own. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
