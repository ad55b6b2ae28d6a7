import type { ValueExtent } from './plot';

/** Returns the smallest of 1, 2 and 5 times a power of ten that is greater than `lowerBound`. */
function getRoundStep(lowerBound: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(lowerBound));
  return magnitude * ([2, 5].find((factor) => factor * magnitude > lowerBound) ?? 10);
}

/** Lists at most `maxCount` round, evenly spaced values within an extent. */
export function listValueTicks({ min, max }: ValueExtent, maxCount: number): number[] {
  const step = getRoundStep((max - min) / maxCount);
  const firstMultiple = Math.ceil(min / step);
  const length = Math.floor(max / step) - firstMultiple + 1;
  return Array.from({ length }, (_, index) => (firstMultiple + index) * step);
}
