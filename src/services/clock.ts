import { fromLocalDate, type Day } from '../domain/day';

export interface Clock {
  /** Returns the wall-clock time in milliseconds since the Unix epoch. */
  getTime(): number;
  /** Returns milliseconds since an arbitrary origin. Setting the wall clock does not affect it. */
  getMonotonicTime(): number;
}

export function readToday(clock: Clock): Day {
  return fromLocalDate(new Date(clock.getTime()));
}
