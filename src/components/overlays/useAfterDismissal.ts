import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useLatest } from '../hooks/useLatest';

/** iOS drops a modal that is presented while the previous one is still being dismissed. */
const MODAL_DISMISSAL_MS = Platform.OS === 'ios' ? 150 : 0;

/** Calls `callback` once the modal that was unmounted when `isDismissing` became true has gone. */
export function useAfterDismissal(isDismissing: boolean, callback: () => void): void {
  const callbackRef = useLatest(callback);
  useEffect(() => {
    if (!isDismissing) return;
    const timer = setTimeout(() => callbackRef.current(), MODAL_DISMISSAL_MS);
    return () => clearTimeout(timer);
  }, [isDismissing, callbackRef]);
}
