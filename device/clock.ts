import type { Clock } from '../src/services/clock';

// React Native provides this global but does not declare its type.
declare const performance: { now(): number };

export const systemClock: Clock = {
  getTime: () => Date.now(),
  getMonotonicTime: () => performance.now(),
};
