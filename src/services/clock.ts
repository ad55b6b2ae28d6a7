import { fromLocalDate, type Day } from '../domain/day';

export interface Clock {
  /** Returns the wall-clock time in milliseconds since the Unix epoch. */
  getTime(): number;
}

export function readToday(clock: Clock): Day {
  return fromLocalDate(new Date(clock.getTime()));
}
