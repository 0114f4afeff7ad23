import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has the screen reader speak `message` when it appears. On phones, the alert role alone does not. */
export const useAnnouncement = (message: string | undefined): void => {
  useEffect(() => {
    if (message !== undefined) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
};
