import { Skia, type SkPath } from '@shopify/react-native-skia';
import { getPosition, type Plot } from './plot';
import type { ChartPoint } from './thinning';

/** Joins `points` with straight segments, so that no curve overshoots a real value. */
export function buildLinePath(plot: Plot, points: readonly ChartPoint[]): SkPath {
  // Closing a path of one point draws it as a dot.
  const isClosed = points.length === 1;
  return Skia.Path.Polygon(
    points.map((point) => getPosition(plot, point)),
    isClosed,
  );
}

/** Builds the outline of the area between two lines, for filling. */
export function buildAreaPath(
  plot: Plot,
  upperPoints: readonly ChartPoint[],
  lowerPoints: readonly ChartPoint[],
): SkPath {
  return buildLinePath(plot, upperPoints.concat([...lowerPoints].reverse()));
}
