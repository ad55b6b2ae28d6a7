import { addDays, type Day, type DayRange } from '../../domain/day';
import type { DailyValues } from './chartData';

export interface ChartPoint {
  day: Day;
  value: number;
}

/** Returns the indices of the minimum and maximum in [startIndex, endIndex), in ascending order. */
function findExtremeIndices(values: ArrayLike<number>, startIndex: number, endIndex: number) {
  let minIndex = startIndex;
  let maxIndex = startIndex;
  for (let index = startIndex + 1; index < endIndex; index++) {
    if (values[index]! < values[minIndex]!) minIndex = index;
    if (values[index]! > values[maxIndex]!) maxIndex = index;
  }
  return minIndex < maxIndex ? [minIndex, maxIndex] : [maxIndex, minIndex];
}

/**
 * Reduces the part of a series within `range` to its first and last points and the minimum and
 * maximum of each of `bucketCount` buckets, so that no dip or peak is lost.
 */
export function thinSeries(
  { start, values }: DailyValues,
  range: DayRange,
  bucketCount: number,
): ChartPoint[] {
  const startIndex = Math.max(0, range.first - start);
  const endIndex = Math.min(values.length, range.last - start + 1);
  if (endIndex <= startIndex) return [];

  const bucketSize = Math.ceil((endIndex - startIndex) / Math.max(1, bucketCount));
  const indices = [startIndex];
  for (let index = startIndex; index < endIndex; index += bucketSize) {
    indices.push(...findExtremeIndices(values, index, Math.min(endIndex, index + bucketSize)));
  }
  indices.push(endIndex - 1);
  return indices
    .filter((index, position) => index !== indices[position - 1])
    .map((index) => ({ day: addDays(start, index), value: values[index]! }));
}
