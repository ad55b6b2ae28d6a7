import { View, type ViewStyle } from 'react-native';
import type { GradientProps } from '../../src/services/platformViews';

export function Gradient({ colors, style, children }: GradientProps) {
  const background = { backgroundImage: `linear-gradient(135deg, ${colors.join(', ')})` };
  return <View style={[style, background as ViewStyle]}>{children}</View>;
}
