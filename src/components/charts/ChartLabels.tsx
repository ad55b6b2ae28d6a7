import { memo } from 'react';
import { View } from 'react-native';
import { useThemeColors } from '../../theme/theme';
import { Text } from '../ui/Text';
import type { ChartMarker } from './chartData';
import { ChartDot } from './ChartDot';
import {
  AXIS_GAP,
  estimateTextWidth,
  LABEL_SIZE,
  MAX_LABEL_SCALE,
  type ChartLayout,
} from './chartLayout';
import { getCenteredLeft, getDayX, getPosition, getValueY } from './plot';

const DAY_LABEL_WIDTH = 96;
const MARKER_LABEL_PADDING = 14;

const LABEL_PROPS = {
  size: LABEL_SIZE,
  maxFontSizeMultiplier: MAX_LABEL_SCALE,
  numberOfLines: 1,
} as const;

export const AxisLabels = memo(function AxisLabels({ layout }: { layout: ChartLayout }) {
  const { plot, valueTicks, dayTicks, labelHeight } = layout;
  return (
    <>
      {valueTicks.map(({ value, label }, index) => (
        <Text
          key={index}
          {...LABEL_PROPS}
          tone="secondary"
          className="absolute left-0 text-right"
          style={{ top: getValueY(plot, value) - labelHeight / 2, width: plot.left - AXIS_GAP }}
        >
          {label}
        </Text>
      ))}
      {dayTicks.map(({ day, label }, index) => (
        <Text
          key={index}
          {...LABEL_PROPS}
          tone="secondary"
          className="absolute bottom-0 text-center"
          style={{ left: getDayX(plot, day) - DAY_LABEL_WIDTH / 2, width: DAY_LABEL_WIDTH }}
        >
          {label}
        </Text>
      ))}
    </>
  );
});

export function LabelledMarker({ marker, layout }: { marker: ChartMarker; layout: ChartLayout }) {
  const { label, tone } = marker;
  const borderColor = useThemeColors()[tone];
  const { x, y } = getPosition(layout.plot, marker);
  const width = estimateTextWidth(label, LABEL_SIZE * layout.labelScale) + MARKER_LABEL_PADDING;
  const minLeft = layout.plot.left - AXIS_GAP;
  const left = minLeft + getCenteredLeft(x - minLeft, width, layout.width - minLeft);
  return (
    <>
      <ChartDot tone={tone} x={x} y={y} />
      <View className="absolute items-center" style={{ left, top: y + AXIS_GAP + 1, width }}>
        <View className="rounded-full border bg-card px-1.5" style={{ borderColor }}>
          <Text {...LABEL_PROPS} weight="bold" tone={tone}>
            {label}
          </Text>
        </View>
      </View>
    </>
  );
}
