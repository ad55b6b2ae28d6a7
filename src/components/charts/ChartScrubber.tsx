import { memo } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getWeekday, type Day } from '../../domain/day';
import { useFormat } from '../../i18n/format';
import type { Tone } from '../../theme/tokens';
import { listAllSeries, type ChartData } from './chartData';
import { ChartDot } from './ChartDot';
import type { ChartLayout } from './chartLayout';
import { getCenteredLeft, getDayX, getPosition, getTappedDay, type Position } from './plot';
import { measureTooltip, ScrubTooltip } from './ScrubTooltip';
import { useScrubGesture } from './useScrubGesture';

/** The height, below the status bar, of the tallest header that content scrolls under. */
const MAX_HEADER_HEIGHT = 104;
const NO_VALUE_TEXT = '–';

type DotPosition = Position | null;

interface ScrubDotProps {
  positions: SharedValue<DotPosition[]>;
  index: number;
  tone: Tone;
}

function ScrubDot({ positions, index, tone }: ScrubDotProps) {
  const style = useAnimatedStyle(() => {
    const position = positions.get()[index];
    return {
      position: 'absolute',
      opacity: position ? 1 : 0,
      transform: [{ translateX: position?.x ?? 0 }, { translateY: position?.y ?? 0 }],
    };
  });
  return (
    <Animated.View style={style}>
      <ChartDot tone={tone} />
    </Animated.View>
  );
}

interface ChartScrubberProps {
  data: ChartData;
  layout: ChartLayout;
  onSelectDay?(day: Day): void;
}

/**
 * The touch layer of a chart. Scrubbing renders nothing: the crosshair moves on the UI thread,
 * and the JavaScript thread, which has the formatters, writes each day's texts to shared values.
 */
export const ChartScrubber = memo(function ChartScrubber({
  data,
  layout,
  onSelectDay,
}: ChartScrubberProps) {
  const { plot, width, height, canvasHeight, labelScale } = layout;
  const { formatMoney, formatFullDay, formatShortWeekday } = useFormat();
  const allSeries = listAllSeries(data);
  const texts = useSharedValue<string[]>([]);
  const dotPositions = useSharedValue<DotPosition[]>([]);

  function showReadout(day: Day) {
    const amounts = allSeries.map(({ start, values }) => values[day - start]);
    texts.set([
      `${formatShortWeekday(getWeekday(day))} ${formatFullDay(day)}`,
      ...amounts.map((amount) => (amount === undefined ? NO_VALUE_TEXT : formatMoney(amount))),
    ]);
    dotPositions.set(
      amounts.map((amount) =>
        amount === undefined ? null : getPosition(plot, { day, value: amount }),
      ),
    );
  }

  const { gesture, scrubbedDay, chartWindowY } = useScrubGesture(plot, {
    onScrubDay: showReadout,
    onTap: (position) => onSelectDay?.(getTappedDay(plot, position, data.marker)),
  });

  const widestValue = formatMoney(-Math.max(plot.extent.max, -plot.extent.min));
  const tooltipSize = measureTooltip(allSeries.length, widestValue, labelScale);
  const headerBottom = useSafeAreaInsets().top + MAX_HEADER_HEIGHT;
  const overlayStyle = useAnimatedStyle(() => ({
    height,
    opacity: scrubbedDay.get() === null ? 0 : 1,
  }));
  const crosshairStyle = useAnimatedStyle(() => ({
    position: 'absolute',
    transform: [{ translateX: getDayX(plot, scrubbedDay.get() ?? plot.range.first) }],
  }));
  const tooltipStyle = useAnimatedStyle(() => {
    const x = getDayX(plot, scrubbedDay.get() ?? plot.range.first);
    const translateX = getCenteredLeft(x, tooltipSize.width, width);
    // The tooltip is above the plot, clear of the finger, unless the header would cover it there.
    const translateY = Math.max(-tooltipSize.height, headerBottom - chartWindowY.get());
    return {
      position: 'absolute',
      width: tooltipSize.width,
      transform: [{ translateX }, { translateY }],
    };
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} pointerEvents="box-only" style={{ height }}>
        <Animated.View testID="chart-readout" style={overlayStyle}>
          <Animated.View style={crosshairStyle}>
            <View className="w-px bg-secondary" style={{ height: canvasHeight }} />
          </Animated.View>
          {data.series.map(({ tone }, index) => (
            <ScrubDot key={index} positions={dotPositions} index={index} tone={tone} />
          ))}
          <Animated.View style={tooltipStyle}>
            <ScrubTooltip series={allSeries} texts={texts} {...tooltipSize} />
          </Animated.View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
});
