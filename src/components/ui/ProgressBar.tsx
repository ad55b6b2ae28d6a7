import { View, type DimensionValue } from 'react-native';
import { useThemeColors } from '../../theme/theme';
import type { Tone } from '../../theme/tokens';

export interface ProgressBarProps {
  label: string;
  /** 0 to 1; values outside that range are clamped. */
  fraction: number;
  tone?: Tone;
  /** The position of a reference mark, from 0 to 1. */
  markFraction?: number;
}

function toPercent(fraction: number): number {
  return Math.round(Math.min(1, Math.max(0, fraction)) * 100);
}

function toDimension(fraction: number): DimensionValue {
  return `${toPercent(fraction)}%`;
}

export function ProgressBar({
  label,
  fraction,
  tone = 'positive',
  markFraction,
}: ProgressBarProps) {
  const colors = useThemeColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={toPercent(fraction)}
      className="h-1.5 justify-center rounded-full bg-border"
    >
      <View
        className="h-1.5 rounded-full"
        style={{ width: toDimension(fraction), backgroundColor: colors[tone] }}
      />
      {markFraction !== undefined && (
        <View
          className="absolute -ml-px h-3.5 w-0.5 rounded-full bg-primary"
          style={{ left: toDimension(markFraction) }}
        />
      )}
    </View>
  );
}
