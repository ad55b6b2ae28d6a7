import type { Format } from '../../i18n/format';
import { LINE_HEIGHTS } from '../../theme/tokens';
import { listAllSeries, type ChartData, type ChartSeries } from './chartData';
import { listDayTicks, type DayTick } from './dayTicks';
import { getValueExtent, getValueY, type Plot } from './plot';
import { thinSeries, type ChartPoint } from './thinning';
import { listValueTicks } from './valueTicks';

export const LABEL_SIZE = 11;
export const MAX_LABEL_SCALE = 1.3;
export const AXIS_GAP = 6;

/** An upper bound on the mean width of a label's characters, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.6;
const PLOT_INSET = 8;
const MIN_VALUE_TICK_SPACING = 30;

interface ChartFrame {
  width: number;
  height: number;
  /** The system's text scale, up to MAX_LABEL_SCALE. */
  labelScale: number;
}

export interface ChartLayout extends ChartFrame {
  plot: Plot;
  /** The height above the labels of the days. */
  canvasHeight: number;
  labelHeight: number;
  valueTicks: { value: number; label: string }[];
  dayTicks: DayTick[];
  pointsBySeries: Map<ChartSeries, ChartPoint[]>;
}

export function estimateTextWidth(text: string, fontSize: number): number {
  return Math.ceil(text.length * fontSize * CHARACTER_WIDTH_RATIO);
}

/** Computes the scales, ticks and thinned points of a chart. */
export function layOutChart(data: ChartData, frame: ChartFrame, format: Format): ChartLayout {
  const { range, referenceLines = [], marker } = data;
  const { width, height, labelScale } = frame;
  const measureLabel = (label: string) => estimateTextWidth(label, LABEL_SIZE * labelScale);
  const labelHeight = LINE_HEIGHTS[LABEL_SIZE] * labelScale;
  const canvasHeight = Math.floor(height - labelHeight);

  const pointsBySeries = new Map(
    listAllSeries(data).map((series) => [series, thinSeries(series, range, width)]),
  );
  const points = [...pointsBySeries.values()].flat();
  const extent = getValueExtent([...points, ...referenceLines].map(({ value }) => value));
  const valueTicks = listValueTicks(extent, Math.ceil(canvasHeight / MIN_VALUE_TICK_SPACING)).map(
    (value) => ({ value, label: format.formatCompactMoney(value) }),
  );

  const left = Math.max(...valueTicks.map(({ label }) => measureLabel(`${label} `))) + AXIS_GAP;
  const right = width - PLOT_INSET;
  const plot = { range, extent, left, right, top: PLOT_INSET, bottom: canvasHeight - PLOT_INSET };
  const markerLabelSpace = labelHeight + AXIS_GAP;
  if (marker && getValueY(plot, marker.value) + markerLabelSpace > plot.bottom) {
    plot.bottom -= markerLabelSpace;
  }

  const dayTicks = listDayTicks({ range, width: right - left, format, measureLabel });
  return { ...frame, plot, canvasHeight, labelHeight, valueTicks, dayTicks, pointsBySeries };
}
