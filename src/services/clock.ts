export interface Clock {
  /** Returns the wall-clock time in milliseconds since the Unix epoch. */
  getTime(): number;
}
