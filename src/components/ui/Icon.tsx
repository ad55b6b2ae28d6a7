import { memo } from 'react';
import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import { useThemeColors } from '../../theme/theme';
import { FIXED_COLORS, type ThemeColors } from '../../theme/tokens';
import type { TextTone } from './Text';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
  /** Overrides `tone` with a category's own colour. */
  color?: string;
}

function getToneColor(colors: ThemeColors, tone: TextTone): string {
  if (tone === 'inverse') return FIXED_COLORS.white;
  return tone === 'primary' || tone === 'secondary' ? colors[tone] : colors[`${tone}-text`];
}

/** A decorative icon: the control or text beside it carries the label. */
export const Icon = memo(function Icon({ name, size = 20, tone = 'secondary', color }: IconProps) {
  const colors = useThemeColors();
  return (
    <Ionicons name={name} size={size} color={color ?? getToneColor(colors, tone)} aria-hidden />
  );
});
