import { TextInput, View, type TextInputProps, type TextStyle } from 'react-native';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import { useThemeColors } from '../../theme/theme';
import { FONT_FAMILIES, LINE_HEIGHTS, SHADOWS } from '../../theme/tokens';
import { Text } from '../ui/Text';
import type { ChartSeries } from './chartData';
import { estimateTextWidth, MAX_LABEL_SCALE } from './chartLayout';

const TEXT_SIZE = 12;
/** The width without the column of values. */
const BASE_WIDTH = 96;
/** The height of the padding and the borders. */
const FRAME_HEIGHT = 14;

/** Sizes a tooltip in advance, since the texts that it will show are not known at layout. */
export function measureTooltip(seriesCount: number, widestValue: string, labelScale: number) {
  const valueWidth = estimateTextWidth(widestValue, TEXT_SIZE * labelScale);
  const rowHeight = LINE_HEIGHTS[TEXT_SIZE] * labelScale;
  const height = (seriesCount + 1) * rowHeight + FRAME_HEIGHT;
  return { valueWidth, rowHeight, width: BASE_WIDTH * labelScale + valueWidth, height };
}

const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

interface SharedTextProps {
  texts: SharedValue<string[]>;
  index: number;
  style: TextStyle;
}

/** A read-only input, since that is the one native view whose text can change without a render. */
function SharedText({ texts, index, style }: SharedTextProps) {
  const animatedProps = useAnimatedProps<TextInputProps & { text: string }>(() => {
    const text = texts.get()[index] ?? '';
    return { text, defaultValue: text };
  });
  return (
    <AnimatedTextInput
      readOnly
      aria-disabled
      maxFontSizeMultiplier={MAX_LABEL_SCALE}
      style={style}
      animatedProps={animatedProps}
    />
  );
}

interface ScrubTooltipProps {
  series: readonly ChartSeries[];
  /** The date, and then the value of each series. */
  texts: SharedValue<string[]>;
  valueWidth: number;
  rowHeight: number;
}

export function ScrubTooltip({ series, texts, valueWidth, rowHeight }: ScrubTooltipProps) {
  const textStyle: TextStyle = {
    height: rowHeight,
    padding: 0,
    includeFontPadding: false,
    fontFamily: FONT_FAMILIES.bold,
    fontSize: TEXT_SIZE,
    color: useThemeColors().primary,
  };
  const valueStyle: TextStyle = { ...textStyle, width: valueWidth, textAlign: 'right' };
  return (
    <View
      className="rounded-control border border-outline bg-card px-2.5 py-1.5"
      style={SHADOWS.raised}
    >
      <SharedText texts={texts} index={0} style={textStyle} />
      {series.map(({ label, tone }, index) => (
        <View key={index} className="flex-row items-center">
          <Text
            size={TEXT_SIZE}
            tone={tone}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
            className="flex-1"
          >
            {label}
          </Text>
          <SharedText texts={texts} index={index + 1} style={valueStyle} />
        </View>
      ))}
    </View>
  );
}
