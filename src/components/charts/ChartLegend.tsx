import { View } from 'react-native';
import { useThemeColors } from '../../theme/theme';
import type { Tone } from '../../theme/tokens';
import { Text } from '../ui/Text';
import type { ChartData } from './chartData';

const SWATCH_CLASSES = {
  line: 'h-1 w-3.5 rounded-full',
  band: 'h-2.5 w-3.5 opacity-30',
  dashedLine: 'h-0.5 w-3.5 items-center',
};

interface LegendEntryProps {
  label: string;
  tone: Tone;
  swatch: keyof typeof SWATCH_CLASSES;
}

function LegendEntry({ label, tone, swatch }: LegendEntryProps) {
  const backgroundColor = useThemeColors()[tone];
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <View className={SWATCH_CLASSES[swatch]} style={{ backgroundColor }}>
        {swatch === 'dashedLine' && <View className="h-0.5 w-1 bg-card" />}
      </View>
      <Text size={12} tone="secondary" className="shrink">
        {label}
      </Text>
    </View>
  );
}

export function ChartLegend({ data }: { data: ChartData }) {
  const { series, band, referenceLines = [] } = data;
  return (
    <View className="flex-row flex-wrap justify-center gap-x-3 gap-y-1">
      {series.map(({ label, tone }, index) => (
        <LegendEntry key={index} label={label} tone={tone} swatch="line" />
      ))}
      {band && <LegendEntry label={band.label} tone={band.upper.tone} swatch="band" />}
      {referenceLines.map(({ label, tone }, index) => (
        <LegendEntry key={index} label={label} tone={tone} swatch="dashedLine" />
      ))}
    </View>
  );
}
