import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

const SHAKE_OFFSETS = [-12, 10, -6, 4, 0];
const SHAKE_STEP_MS = 55;

interface PinDotsProps {
  dotCount: number;
  filledCount: number;
  /** The dots shake whenever this increases. */
  rejectionCount: number;
}

export function PinDots({ dotCount, filledCount, rejectionCount }: PinDotsProps) {
  const { t } = useTranslation();
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  useEffect(() => {
    if (rejectionCount === 0) return;
    offset.set(
      withSequence(...SHAKE_OFFSETS.map((x) => withTiming(x, { duration: SHAKE_STEP_MS }))),
    );
  }, [rejectionCount, offset]);

  return (
    <Animated.View style={shakeStyle}>
      <View
        accessible
        role="img"
        aria-label={t('lock.pin.digitCount', { count: filledCount })}
        className="flex-row gap-4"
      >
        {Array.from({ length: dotCount }, (_, index) => (
          <View
            key={index}
            className={`h-4 w-4 rounded-full border-2 ${index < filledCount ? 'border-positive-text bg-positive-text' : 'border-placeholder'}`}
          />
        ))}
      </View>
    </Animated.View>
  );
}
