import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../services/services';
import { useAppStore } from '../state/hooks';
import { hasBackgroundTimedOut } from '../state/lock/backgroundTimeout';
import { selectLockMode } from '../state/selectors/lockSelectors';
import { appLocked } from '../state/slices/lockSlice';

/**
 * Locks the app when it returns from the background after the timeout. Returns true from
 * leaving until that decision, because the phone draws the first frames before JavaScript runs.
 */
export function useBackgroundLock(): boolean {
  const store = useAppStore();
  const { clock } = useServices();
  const [isLockPending, setIsLockPending] = useState(false);

  useEffect(() => {
    let startTimes: { wall: number; monotonic: number } | undefined;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background' && selectLockMode(store.getState()) !== 'off') {
        startTimes ??= { wall: clock.getTime(), monotonic: clock.getMonotonicTime() };
        setIsLockPending(true);
      } else if (appState === 'active' && startTimes) {
        const wallMs = clock.getTime() - startTimes.wall;
        const monotonicMs = clock.getMonotonicTime() - startTimes.monotonic;
        if (hasBackgroundTimedOut(wallMs, monotonicMs)) store.dispatch(appLocked());
        startTimes = undefined;
        setIsLockPending(false);
      }
    });
    return () => subscription.remove();
  }, [store, clock]);

  return isLockPending;
}
