import type { Day, DayRange } from '../../domain/day';
import type { ChartPoint } from './thinning';

/** In minor units. It keeps the ticks of a flat or tiny series at whole amounts. */
const MIN_VALUE_SPAN = 10_00;

export interface ValueExtent {
  min: number;
  max: number;
}

/** Maps `range` onto [left, right] and `extent` onto [bottom, top], in points. */
export interface Plot {
  range: DayRange;
  extent: ValueExtent;
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** Returns the extent of `values` and zero. */
export function getValueExtent(values: readonly number[]): ValueExtent {
  const min = values.reduce((lowest, value) => Math.min(lowest, value), 0);
  const max = values.reduce((highest, value) => Math.max(highest, value), 0);
  return { min, max: Math.max(max, min + MIN_VALUE_SPAN) };
}

export function getDayX({ range, left, right }: Plot, day: Day): number {
  'worklet';
  return left + ((day - range.first) / Math.max(1, range.last - range.first)) * (right - left);
}

/** Returns the day of the plot's range that is nearest to `x`. */
export function getDayAtX({ range, left, right }: Plot, x: number): Day {
  'worklet';
  const fraction = Math.min(1, Math.max(0, (x - left) / (right - left)));
  return (range.first + Math.round(fraction * (range.last - range.first))) as Day;
}

export function getValueY({ extent, top, bottom }: Plot, value: number): number {
  return bottom - ((value - extent.min) / (extent.max - extent.min)) * (bottom - top);
}

/** Returns the left edge of a box centred on `x` as nearly as `containerWidth` allows. */
export function getCenteredLeft(x: number, width: number, containerWidth: number): number {
  'worklet';
  return Math.max(0, Math.min(containerWidth - width, x - width / 2));
}

function roundCoordinate(coordinate: number): number {
  return Math.round(coordinate * 10) / 10;
}

/** Builds an SVG path of straight segments through `points`, which must not be empty. */
export function buildLinePath(plot: Plot, points: readonly ChartPoint[]): string {
  const coordinates = points.map(
    ({ day, value }) =>
      `${roundCoordinate(getDayX(plot, day))} ${roundCoordinate(getValueY(plot, value))}`,
  );
  // The first segment has no length, so that a single point is drawn as a dot.
  return `M${coordinates[0]}L${coordinates.join('L')}`;
}

/** Builds a closed SVG path around the area between two lines. */
export function buildAreaPath(
  plot: Plot,
  upperPoints: readonly ChartPoint[],
  lowerPoints: readonly ChartPoint[],
): string {
  return `${buildLinePath(plot, upperPoints.concat([...lowerPoints].reverse()))}Z`;
}
