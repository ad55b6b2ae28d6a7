import { memo } from 'react';
import { Canvas, DashPathEffect, Group, Line, Path, Rect } from '@shopify/react-native-skia';
import { useThemeColors } from '../../theme/theme';
import type { ChartData, ChartSeries } from './chartData';
import type { ChartLayout } from './chartLayout';
import { buildAreaPath, buildLinePath } from './paths';
import { getValueY, type Plot } from './plot';
import { SeriesLine } from './SeriesLine';

const SERIES_STROKE_WIDTH = 2.5;
const DASH_INTERVALS = [5, 4];

interface HorizontalLineProps {
  plot: Plot;
  value: number;
  color: string;
  isDashed?: boolean;
}

function HorizontalLine({ plot, value, color, isDashed }: HorizontalLineProps) {
  const y = getValueY(plot, value);
  const ends = { p1: { x: plot.left, y }, p2: { x: plot.right, y } };
  return (
    <Line {...ends} color={color} strokeWidth={isDashed ? 1.5 : 1}>
      {isDashed && <DashPathEffect intervals={DASH_INTERVALS} />}
    </Line>
  );
}

/** Builds the paths of a chart. A series with no day in the range has none. */
function buildPaths({ series, band }: ChartData, { plot, pointsBySeries }: ChartLayout) {
  const getPoints = (each: ChartSeries | undefined) => (each && pointsBySeries.get(each)) ?? [];
  const upperPoints = getPoints(band?.upper);
  const lowerPoints = getPoints(band?.lower);
  return {
    lines: series
      .filter((each) => getPoints(each).length > 0)
      .map((each) => ({ series: each, path: buildLinePath(plot, getPoints(each)) })),
    band: band &&
      upperPoints.length > 0 && {
        tone: band.upper.tone,
        area: buildAreaPath(plot, upperPoints, lowerPoints),
        edges: [upperPoints, lowerPoints].map((points) => buildLinePath(plot, points)),
      },
  };
}

/** Draws the grid, the band and the lines. Text is native, so that it has every glyph. */
export const ChartCanvas = memo(function ChartCanvas({
  data,
  layout,
}: {
  data: ChartData;
  layout: ChartLayout;
}) {
  const colors = useThemeColors();
  const { plot, width, canvasHeight, valueTicks } = layout;
  const { dangerThreshold = -Infinity, referenceLines = [] } = data;
  const { lines, band } = buildPaths(data, layout);
  const hasDangerZone = plot.extent.min < dangerThreshold;
  const dangerY = hasDangerZone ? getValueY(plot, dangerThreshold) : canvasHeight;
  const dangerZone = { x: 0, y: dangerY, width, height: canvasHeight - dangerY };

  /** `overrideColor` replaces the colour of the band and of the first series. */
  function renderSeries(overrideColor?: string) {
    return (
      <>
        {band && (
          <Group color={overrideColor ?? colors[band.tone]}>
            <Path path={band.area} opacity={0.16} />
            {band.edges.map((path, index) => (
              <SeriesLine key={index} path={path} strokeWidth={1} opacity={0.55} />
            ))}
          </Group>
        )}
        {[...lines].reverse().map(({ series, path }, index) => (
          <SeriesLine
            key={index}
            path={path}
            color={(series === data.series[0] && overrideColor) || colors[series.tone]}
            strokeWidth={SERIES_STROKE_WIDTH}
          />
        ))}
      </>
    );
  }

  return (
    <Canvas style={{ width, height: canvasHeight }}>
      <Rect
        {...dangerZone}
        x={plot.left}
        width={plot.right - plot.left}
        color={colors['negative-tint']}
      />
      {valueTicks.map(({ value }) => (
        <HorizontalLine
          key={value}
          plot={plot}
          value={value}
          color={value === 0 ? colors.neutral : colors.border}
        />
      ))}
      {referenceLines.map(({ value, tone }, index) => (
        <HorizontalLine key={index} plot={plot} value={value} color={colors[tone]} isDashed />
      ))}
      <Group clip={{ x: 0, y: 0, width, height: dangerY }}>{renderSeries()}</Group>
      {hasDangerZone && <Group clip={dangerZone}>{renderSeries(colors.negative)}</Group>}
    </Canvas>
  );
});
