import { Canvas, Group, Path } from '@shopify/react-native-skia';
import { memo } from 'react';
import { View } from 'react-native';
import type { Day } from '../../domain/day';
import { useThemeColors } from '../../theme/theme';
import type { Tone } from '../../theme/tokens';
import { ErrorBoundary } from '../ui/ErrorBoundary';
import type { DailyValues } from './chartData';
import { buildAreaPath, buildLinePath } from './paths';
import { getValueExtent } from './plot';
import { SeriesLine } from './SeriesLine';
import { thinSeries } from './thinning';
import { useMeasuredWidth } from './useMeasuredWidth';

const STROKE_WIDTH = 2;

interface MiniChartProps extends DailyValues {
  /** The last day shown. */
  last: Day;
  tone: Tone;
  height: number;
}

function MiniCanvas({
  start,
  values,
  last,
  tone,
  width,
  height,
}: MiniChartProps & { width: number }) {
  const color = useThemeColors()[tone];
  const range = { first: start, last };
  const points = thinSeries({ start, values }, range, width / STROKE_WIDTH);
  if (points.length === 0) return null;

  const plot = {
    range,
    extent: getValueExtent(points.map(({ value }) => value)),
    left: STROKE_WIDTH,
    right: width - STROKE_WIDTH,
    top: STROKE_WIDTH,
    bottom: height - STROKE_WIDTH,
  };
  const zeroPoints = [start, points[points.length - 1]!.day].map((day) => ({ day, value: 0 }));
  return (
    // This is Skia's option for a static canvas, which then holds no graphics context of its own.
    <Canvas style={{ width, height }} __destroyWebGLContextAfterRender>
      <Group color={color}>
        <Path path={buildAreaPath(plot, points, zeroPoints)} opacity={0.16} />
        <SeriesLine path={buildLinePath(plot, points)} strokeWidth={STROKE_WIDTH} />
      </Group>
    </Canvas>
  );
}

/** A line with no axes, as wide as its parent. The row around it carries the spoken summary. */
export const MiniChart = memo(function MiniChart(props: MiniChartProps) {
  const { width, onLayout } = useMeasuredWidth();
  return (
    <View aria-hidden pointerEvents="none" style={{ height: props.height }} onLayout={onLayout}>
      <ErrorBoundary renderFallback={() => null}>
        {width > 0 && <MiniCanvas {...props} width={width} />}
      </ErrorBoundary>
    </View>
  );
});
