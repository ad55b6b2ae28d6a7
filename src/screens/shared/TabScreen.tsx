import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';

interface TabScreenProps {
  title: string;
  /** A control between the title and the Settings gear. */
  headerAction?: ReactNode;
  /** A `ScreenScroll` or `ScreenList`, and any overlays. */
  children: ReactNode;
}

/** The frame of one of the five tabs. */
export function TabScreen({ title, headerAction, children }: TabScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-1" style={{ paddingTop: useSafeAreaInsets().top }}>
      <View className="flex-row items-center gap-1 pl-4 pr-2 pt-1">
        <Text
          role="heading"
          size={24}
          weight="bold"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.3}
          className="flex-1"
        >
          {title}
        </Text>
        {headerAction}
        <IconButton
          icon="settings-outline"
          label={t('common.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      {children}
    </View>
  );
}
