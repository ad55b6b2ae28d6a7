import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useAreOverlaysHidden } from '../overlays/OverlayProvider';
import { useLatest } from './useLatest';

/** Announces `message` to screen readers whenever `eventCount` changes, except behind the lock. */
export function useAnnouncement(message: string, eventCount: number): void {
  const isHidden = useAreOverlaysHidden();
  const messageRef = useLatest(message);
  useEffect(() => {
    if (eventCount > 0 && !isHidden) AccessibilityInfo.announceForAccessibility(messageRef.current);
  }, [eventCount, isHidden, messageRef]);
}
