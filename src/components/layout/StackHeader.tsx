import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../services/services';
import { FIXED_COLORS, HEADER_GRADIENT, MAX_CONTROL_FONT_SCALE } from '../../theme/tokens';
import { IconButton, type IconButtonProps } from '../ui/IconButton';
import { Text } from '../ui/Text';

export interface StackHeaderProps {
  title: string;
  subtitle?: string;
  action?: Omit<IconButtonProps, 'tone'>;
  onBack(): void;
}

export function StackHeader({ title, subtitle, action, onBack }: StackHeaderProps) {
  const { t } = useTranslation();
  const { Gradient } = useServices();
  const insets = useSafeAreaInsets();
  const textProps = {
    tone: 'inverse',
    numberOfLines: 2,
    maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE,
    className: 'text-center',
  } as const;

  return (
    <Gradient
      colors={HEADER_GRADIENT}
      style={{ paddingTop: insets.top, backgroundColor: FIXED_COLORS['brand-fill'] }}
    >
      <View className="min-h-16 flex-row items-center gap-1 p-2">
        <IconButton icon="chevron-back" label={t('common.back')} tone="inverse" onPress={onBack} />
        <View className="flex-1">
          <Text role="heading" size={20} weight="bold" {...textProps}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text size={13} {...textProps}>
              {subtitle}
            </Text>
          )}
        </View>
        {action ? <IconButton {...action} tone="inverse" /> : <View className="w-11" />}
      </View>
    </Gradient>
  );
}
