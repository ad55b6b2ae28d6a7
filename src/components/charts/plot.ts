import type { Day, DayRange } from '../../domain/day';
import type { ChartPoint } from './thinning';

/** In minor units. It keeps the ticks of a flat or tiny series at whole amounts. */
const MIN_VALUE_SPAN = 10_00;

const MARKER_TOUCH_RADIUS = 22;

export interface Position {
  x: number;
  y: number;
}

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

export function getPosition(plot: Plot, { day, value }: ChartPoint): Position {
  return { x: getDayX(plot, day), y: getValueY(plot, value) };
}

/** Returns the day at `tap`, or that of `marker` for a tap on it, as a finger covers many days. */
export function getTappedDay(plot: Plot, tap: Position, marker: ChartPoint | undefined): Day {
  if (marker) {
    const { x, y } = getPosition(plot, marker);
    if (Math.hypot(tap.x - x, tap.y - y) <= MARKER_TOUCH_RADIUS) return marker.day;
  }
  return getDayAtX(plot, tap.x);
}
