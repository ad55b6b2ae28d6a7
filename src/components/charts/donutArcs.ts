/** The space between two arcs, as a fraction of the circle. */
const GAP_FRACTION = 0.005;

/** Skia trims in 32-bit floats, and draws the whole path if both ends round to one value. */
const MIN_ARC_FRACTION = 0.0001;

export interface DonutSlice {
  /** Positive. */
  value: number;
  color: string;
}

/** Lays `slices` out as fractions of the circle. A gap takes at most half of any slice. */
export function buildDonutArcs(slices: readonly DonutSlice[]) {
  const total = slices.reduce((sum, slice) => sum + slice.value, 0);
  let offset = 0;
  return slices
    .map(({ value, color }) => {
      const fraction = value / total;
      const gap = slices.length > 1 ? Math.min(GAP_FRACTION, fraction / 2) : 0;
      const start = offset + gap / 2;
      offset += fraction;
      return { start, end: offset - gap / 2, color };
    })
    .filter(({ start, end }) => end - start >= MIN_ARC_FRACTION);
}
