import { memo, useDeferredValue, useLayoutEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import type { Day, DayRange } from '../../domain/day';
import { useFormat } from '../../i18n/format';
import { MOTION_DURATION_MS } from '../../theme/tokens';
import { ErrorBoundary } from '../ui/ErrorBoundary';
import { Notice } from '../ui/Notice';
import { ChartCanvas } from './ChartCanvas';
import type { ChartData } from './chartData';
import { AxisLabels, LabelledMarker } from './ChartLabels';
import { layOutChart, MAX_LABEL_SCALE } from './chartLayout';
import { ChartLegend } from './ChartLegend';
import { ChartScrubber } from './ChartScrubber';
import { useMeasuredWidth } from './useMeasuredWidth';

const FADE_START_OPACITY = 0.35;

interface LineChartProps {
  /** Memoise it: a new object lays the chart out and draws it again. */
  data: ChartData;
  /** What the chart shows, for screen readers and for when it cannot be drawn. */
  summary: string;
  height?: number;
  onSelectDay?(day: Day): void;
}

/** Returns a style that fades the plot in when its range of days changes. */
function useFadeInStyle({ first, last }: DayRange) {
  const opacity = useSharedValue(1);
  const daySpan = last - first;
  const previousDaySpan = useRef(daySpan);
  useLayoutEffect(() => {
    if (daySpan === previousDaySpan.current) return;
    previousDaySpan.current = daySpan;
    opacity.set(FADE_START_OPACITY);
    opacity.set(withTiming(1, { duration: MOTION_DURATION_MS }));
  }, [opacity, daySpan]);
  return useAnimatedStyle(() => ({ opacity: opacity.get() }));
}

type ChartPlotProps = Pick<LineChartProps, 'data' | 'onSelectDay'> & {
  width: number;
  height: number;
};

function ChartPlot({ data, width, height, onSelectDay }: ChartPlotProps) {
  const format = useFormat();
  const labelScale = Math.min(useWindowDimensions().fontScale, MAX_LABEL_SCALE);
  const layout = useMemo(
    () => layOutChart(data, { width, height, labelScale }, format),
    [data, width, height, labelScale, format],
  );
  // The touch layer is invisible until a scrub, so it does not delay the new plot.
  const scrubberProps = { data: useDeferredValue(data), layout: useDeferredValue(layout) };
  return (
    <View aria-hidden>
      <Animated.View style={[{ position: 'absolute', width, height }, useFadeInStyle(data.range)]}>
        <ChartCanvas data={data} layout={layout} />
        <AxisLabels layout={layout} />
        {data.marker && <LabelledMarker marker={data.marker} layout={layout} />}
      </Animated.View>
      <ChartScrubber {...scrubberProps} onSelectDay={onSelectDay} />
    </View>
  );
}

/**
 * Daily amounts of money as lines, with axes, a legend and scrubbing. It belongs in a `Card`,
 * under a title or figure, which its tooltip covers during a scrub.
 */
export const LineChart = memo(function LineChart(props: LineChartProps) {
  const { data, summary, height = 190, onSelectDay } = props;
  const { t } = useTranslation();
  const { width, onLayout } = useMeasuredWidth();
  return (
    <ErrorBoundary renderFallback={() => <Notice title={t('chart.failed')} message={summary} />}>
      <View className="gap-2">
        <View accessible role="img" aria-label={summary} style={{ height }} onLayout={onLayout}>
          {width > 0 && (
            <ChartPlot data={data} width={width} height={height} onSelectDay={onSelectDay} />
          )}
        </View>
        <ChartLegend data={data} />
      </View>
    </ErrorBoundary>
  );
});
