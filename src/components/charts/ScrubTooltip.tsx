import { TextInput, View, type TextInputProps, type TextStyle } from 'react-native';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import { useThemeColors } from '../../theme/theme';
import { FONT_FAMILIES, LINE_HEIGHTS, SHADOWS } from '../../theme/tokens';
import { Text } from '../ui/Text';
import type { ChartSeries } from './chartData';
import { MAX_LABEL_SCALE } from './chartLayout';

export const TOOLTIP_TEXT_SIZE = 12;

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
      tabIndex={-1}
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
  labelScale: number;
}

export function ScrubTooltip({ series, texts, valueWidth, labelScale }: ScrubTooltipProps) {
  const textStyle: TextStyle = {
    height: LINE_HEIGHTS[TOOLTIP_TEXT_SIZE] * labelScale,
    padding: 0,
    includeFontPadding: false,
    fontFamily: FONT_FAMILIES.bold,
    fontSize: TOOLTIP_TEXT_SIZE,
    color: useThemeColors().primary,
  };
  const valueStyle: TextStyle = { ...textStyle, width: valueWidth, textAlign: 'right' };
  return (
    <View
      className="rounded-control border border-border bg-card px-2.5 py-1.5"
      style={SHADOWS.raised}
    >
      <SharedText texts={texts} index={0} style={textStyle} />
      {series.map(({ label, tone }, index) => (
        <View key={index} className="flex-row items-center">
          <Text
            size={TOOLTIP_TEXT_SIZE}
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
