import { memo } from 'react';
import { View } from 'react-native';
import { useThemeColors } from '../../theme/theme';
import type { Tone } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';

const TINT_ALPHA_HEX = '24';

export interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  /** Overrides `tone` with a category's own "#RRGGBB" colour. */
  color?: string;
  size?: number;
}

export const IconCircle = memo(function IconCircle({
  icon,
  tone = 'positive',
  color,
  size = 44,
}: IconCircleProps) {
  const colors = useThemeColors();
  const backgroundColor = color ? color + TINT_ALPHA_HEX : colors[`${tone}-tint`];
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor }}
    >
      <Icon name={icon} size={Math.round(size / 2)} tone={tone} color={color} />
    </View>
  );
});
