import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring, withTiming } from 'react-native-reanimated';
import { Icon, type IconName } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import type { TabRoutes } from '../../screens/routes';
import { MOTION_DURATION_MS, SHADOWS } from '../../theme/tokens';

/** The height of the bar, without the bottom inset. */
export const TAB_BAR_HEIGHT = 64;

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Forecast: 'analytics-outline',
  Calendar: 'calendar-outline',
  Items: 'list-outline',
  Budgets: 'pie-chart-outline',
  Debts: 'card-outline',
};

interface TabButtonProps {
  name: keyof TabRoutes;
  isActive: boolean;
  navigation: BottomTabBarProps['navigation'];
}

const TabButton = memo(function TabButton({ name, isActive, navigation }: TabButtonProps) {
  const { t } = useTranslation();
  const label = t(`common.tabs.${name}`);
  const tone = isActive ? 'positive' : 'secondary';
  const pillStyle = useAnimatedStyle(() => ({
    position: 'absolute',
    opacity: withTiming(isActive ? 1 : 0, { duration: MOTION_DURATION_MS }),
    transform: [{ scaleX: withSpring(isActive ? 1 : 0.5, { duration: MOTION_DURATION_MS }) }],
  }));

  return (
    <Pressable
      // iOS has no accessibility trait for a tab.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-label={label}
      aria-selected={isActive}
      onPress={() => navigation.navigate(name)}
      className="flex-1 items-center justify-center gap-0.5 active:opacity-70"
    >
      <View className="h-8 w-14 items-center justify-center">
        <Animated.View style={pillStyle}>
          <View className="h-8 w-14 rounded-full bg-positive-tint" />
        </Animated.View>
        <Icon name={TAB_ICONS[name]} size={22} tone={tone} />
      </View>
      <Text size={11} weight={isActive ? 'bold' : 'medium'} tone={tone} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Pressable>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <View
      role="tablist"
      className="absolute bottom-0 left-0 right-0 flex-row rounded-t-sheet bg-card px-2"
      style={[
        SHADOWS.raised,
        { height: TAB_BAR_HEIGHT + insets.bottom, paddingBottom: insets.bottom },
      ]}
    >
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name as keyof TabRoutes}
          isActive={index === state.index}
          navigation={navigation}
        />
      ))}
    </View>
  );
}
