import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader speak `text` whenever it changes. On a phone, role="alert" alone is silent. */
export function useAnnouncement(text) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
