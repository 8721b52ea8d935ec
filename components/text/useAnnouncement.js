import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Announces each new `message` to the screen reader. iOS has no live regions. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
