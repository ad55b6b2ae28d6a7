import { PaintStyle, Skia, StrokeCap, StrokeJoin, type SkCanvas } from '@shopify/react-native-skia';
import { memo } from 'react';
import { Image, PixelRatio, View } from 'react-native';
import type { Day } from '../../domain/day';
import { useThemeColors } from '../../theme/theme';
import type { Tone } from '../../theme/tokens';
import type { DailyValues } from './chartData';
import { buildAreaPath, buildLinePath } from './paths';
import { getValueExtent } from './plot';
import { thinSeries } from './thinning';
import { useMeasuredWidth } from './useMeasuredWidth';

const STROKE_WIDTH = 2;
const AREA_OPACITY = 0.16;

interface MiniChartProps extends DailyValues {
  /** The last day shown. */
  last: Day;
  tone: Tone;
  height: number;
}

type Drawing = MiniChartProps & { width: number; color: string };

function drawChart(canvas: SkCanvas, { start, values, last, width, height, color }: Drawing) {
  const range = { first: start, last };
  const points = thinSeries({ start, values }, range, width / STROKE_WIDTH);
  const lastPoint = points[points.length - 1];
  if (!lastPoint) return;
  const plot = {
    range,
    extent: getValueExtent(points.map(({ value }) => value)),
    left: STROKE_WIDTH,
    right: width - STROKE_WIDTH,
    top: STROKE_WIDTH,
    bottom: height - STROKE_WIDTH,
  };

  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  paint.setAlphaf(AREA_OPACITY);
  const zeroPoints = [start, lastPoint.day].map((day) => ({ day, value: 0 }));
  canvas.drawPath(buildAreaPath(plot, points, zeroPoints), paint);

  paint.setAlphaf(1);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(STROKE_WIDTH);
  paint.setStrokeJoin(StrokeJoin.Round);
  paint.setStrokeCap(StrokeCap.Round);
  canvas.drawPath(buildLinePath(plot, points), paint);
}

/** Returns the chart as a PNG data URI, at the screen's pixel density. */
function rasteriseChart(drawing: Drawing): string | undefined {
  const scale = Math.ceil(PixelRatio.get());
  const surface = Skia.Surface.Make(drawing.width * scale, drawing.height * scale);
  if (!surface) return undefined;
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('transparent'));
  canvas.scale(scale, scale);
  drawChart(canvas, drawing);
  const image = surface.makeImageSnapshot();
  const uri = `data:image/png;base64,${image.encodeToBase64()}`;
  image.dispose();
  surface.dispose();
  return uri;
}

/**
 * A line with no axes, as wide as its parent. It is an image, so that a list holds no graphics
 * surface per row. The row around it carries the spoken summary.
 */
export const MiniChart = memo(function MiniChart(props: MiniChartProps) {
  const { width, onLayout } = useMeasuredWidth();
  const color = useThemeColors()[props.tone];
  const uri = width > 0 ? rasteriseChart({ ...props, width, color }) : undefined;
  return (
    <View aria-hidden pointerEvents="none" style={{ height: props.height }} onLayout={onLayout}>
      {uri !== undefined && (
        <Image source={{ uri }} fadeDuration={0} style={{ width, height: props.height }} />
      )}
    </View>
  );
});
