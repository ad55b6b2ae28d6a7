import { StyleSheet, View } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import type { GradientProps } from '../src/services/platformViews';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/**
 * LinearGradient is a legacy view, which the iOS interop layer insets by its own padding. It is
 * therefore only the background here, and a plain View lays out `children`.
 */
export function Gradient({ colors, style, children }: GradientProps) {
  return (
    <View style={[style, styles.clip]}>
      <LinearGradient
        colors={colors}
        start={TOP_LEFT}
        end={BOTTOM_RIGHT}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ clip: { overflow: 'hidden' } });
