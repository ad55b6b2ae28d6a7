const MAX_FAILURE_COUNT = 5;
const LOCKOUT_DURATION_MS = 30_000;

/** The wrong PINs since the last successful unlock. Times are epoch milliseconds. */
export interface PinAttempts {
  failureCount: number;
  lastFailureTime: number;
}

export const NO_ATTEMPTS: PinAttempts = { failureCount: 0, lastFailureTime: 0 };

export function addFailure(attempts: PinAttempts, now: number): PinAttempts {
  return { failureCount: attempts.failureCount + 1, lastFailureTime: now };
}

export function countRemainingAttempts({ failureCount }: PinAttempts): number {
  return Math.max(0, MAX_FAILURE_COUNT - failureCount);
}

/** Returns the remaining lockout. The fifth failure starts one, and so does each failure after it. */
export function getLockoutSeconds(attempts: PinAttempts, now: number): number {
  if (countRemainingAttempts(attempts) > 0) return 0;
  const elapsedMs = Math.max(0, now - attempts.lastFailureTime);
  return Math.max(0, Math.ceil((LOCKOUT_DURATION_MS - elapsedMs) / 1000));
}

/**
 * Restarts the lockout at `now` if the clock has moved back before the last failure, which would
 * otherwise extend it by the size of the adjustment. Returns `attempts` itself in any other case.
 */
export function clampFailureTime(attempts: PinAttempts, now: number): PinAttempts {
  return now < attempts.lastFailureTime ? { ...attempts, lastFailureTime: now } : attempts;
}
