import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

// Has a phone's screen reader speak each new message. A browser needs only
// role="alert", which neither phone speaks by itself.
export const useAnnouncement = message => {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
};
