import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '../../theme/tokens';
import { Card } from './Card';

const PRESSED_SCALE = 0.98;

interface PressableCardProps {
  /** Everything that the card says, since screen readers treat it as one element. */
  accessibilityLabel: string;
  onPress(): void;
  /** Replaces the default padding and gap. */
  className?: string;
  /** Grows to the height of its parent, to match its neighbours in a row. */
  fillsHeight?: boolean;
  children: ReactNode;
}

export function PressableCard(props: PressableCardProps) {
  const { accessibilityLabel, onPress, className = 'gap-3 p-4', fillsHeight, children } = props;
  const scale = useSharedValue(1);
  const style = useAnimatedStyle(() => ({ flexGrow: 1, transform: [{ scale: scale.get() }] }));
  const animateScale = (target: number) =>
    scale.set(withSpring(target, { duration: MOTION_DURATION_MS }));

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      onPressIn={() => animateScale(PRESSED_SCALE)}
      onPressOut={() => animateScale(1)}
      className={`rounded-card ${fillsHeight ? 'grow' : ''}`}
    >
      <Animated.View style={style}>
        <Card className={`grow ${className}`}>{children}</Card>
      </Animated.View>
    </Pressable>
  );
}
