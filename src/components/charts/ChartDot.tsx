import { View } from 'react-native';
import { useThemeColors } from '../../theme/theme';
import type { Tone } from '../../theme/tokens';

/** A dot centred on the point (`x`, `y`) of its parent. */
export function ChartDot({ tone, x = 0, y = 0 }: { tone: Tone; x?: number; y?: number }) {
  return (
    <View
      className="absolute -ml-1.5 -mt-1.5 h-3 w-3 rounded-full border-2 border-card"
      style={{ left: x, top: y, backgroundColor: useThemeColors()[`${tone}-text`] }}
    />
  );
}
