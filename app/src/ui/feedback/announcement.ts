import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

interface AnnouncementProps {
  message: string;
  /** Also announces the initial `message`. */
  isAlert: boolean;
}

/** Has a screen reader speak each new `message`. iOS has no live regions, and Text ignores `aria-live`. */
export function Announcement({ message, isAlert }: AnnouncementProps): null {
  const previousMessage = useRef(isAlert ? null : message);
  useEffect(() => {
    if (message !== previousMessage.current) AccessibilityInfo.announceForAccessibility(message);
    previousMessage.current = message;
  }, [message]);
  return null;
}
