import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useAreOverlaysHidden } from '../overlays/OverlayProvider';
import { useLatest } from './useLatest';

/**
 * Announces `message` to screen readers when it becomes defined or, if `eventCount` is given,
 * whenever that changes to a positive value. It is silent behind the lock.
 */
export function useAnnouncement(message: string | undefined, eventCount = message ? 1 : 0): void {
  const isHidden = useAreOverlaysHidden();
  const messageRef = useLatest(message);
  useEffect(() => {
    if (eventCount === 0 || isHidden || !messageRef.current) return;
    AccessibilityInfo.announceForAccessibility(messageRef.current);
  }, [eventCount, isHidden, messageRef]);
}
