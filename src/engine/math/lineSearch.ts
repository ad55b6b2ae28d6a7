import type { Line } from '../series';

// Plain loops: on Hermes they are several times faster than `findIndex` with a callback.

/** Returns the first index whose value is below `threshold`, from `startIndex` on, or -1. */
export function findIndexBelow(line: Line, threshold: number, startIndex = 0): number {
  for (let index = startIndex, { length } = line; index < length; index++) {
    if (line[index]! < threshold) return index;
  }
  return -1;
}

/** Returns the first index whose value is at least `threshold`, or -1. */
export function findIndexAtLeast(line: Line, threshold: number): number {
  for (let index = 0, { length } = line; index < length; index++) {
    if (line[index]! >= threshold) return index;
  }
  return -1;
}

/** Returns the first index of the minimum, or -1 for an empty line. */
export function findMinimumIndex(line: Line): number {
  let minimumIndex = -1;
  let minimum = Infinity;
  for (let index = 0, { length } = line; index < length; index++) {
    if (line[index]! < minimum) {
      minimum = line[index]!;
      minimumIndex = index;
    }
  }
  return minimumIndex;
}
