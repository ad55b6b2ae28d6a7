const BACKGROUND_TIMEOUT_MS = 60_000;

/** Network time synchronisation makes adjustments smaller than this. */
const CLOCK_TOLERANCE_MS = 2000;

/**
 * Tells whether a period in the background locks the app, given its duration on both clocks. The
 * user can set the wall clock back and the monotonic clock can pause while the phone sleeps, so
 * either one expiring locks, as does a wall clock that advanced less than the monotonic one.
 */
export function hasBackgroundTimedOut(wallMs: number, monotonicMs: number): boolean {
  const hasClockMovedBack = wallMs < monotonicMs - CLOCK_TOLERANCE_MS;
  return hasClockMovedBack || Math.max(wallMs, monotonicMs) >= BACKGROUND_TIMEOUT_MS;
}
