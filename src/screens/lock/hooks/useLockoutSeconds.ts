import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../../../services/services';
import { useAppDispatch } from '../../../state/hooks';
import { clampLockout } from '../../../state/lock/authenticate';
import {
  countRemainingAttempts,
  getLockoutSeconds,
  type PinAttempts,
} from '../../../state/lock/pinAttempts';

const POLL_INTERVAL_MS = 250;

/** Counts down the lockout after too many wrong PINs. Returns 0 if there is none. */
export function useLockoutSeconds(attempts: PinAttempts): number {
  const { clock } = useServices();
  const dispatch = useAppDispatch();
  const isOverLimit = countRemainingAttempts(attempts) === 0;

  const subscribeToClock = useCallback(
    (onTick: () => void) => {
      if (!isOverLimit) return () => undefined;
      const timer = setInterval(() => {
        void dispatch(clampLockout());
        onTick();
      }, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    },
    [isOverLimit, dispatch],
  );

  return useSyncExternalStore(subscribeToClock, () => getLockoutSeconds(attempts, clock.getTime()));
}
