import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useThemeColors } from '../../theme/theme';
import type { Tone } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TONE_ICONS: Record<Tone, IconName> = {
  positive: 'checkmark-circle-outline',
  negative: 'alert-circle-outline',
  warning: 'warning-outline',
  transfer: 'information-circle-outline',
  scenario: 'git-branch-outline',
  neutral: 'information-circle-outline',
};

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message: string;
  /** Actions, under the message. */
  children?: ReactNode;
}

/** A tinted note or warning. */
export function Notice({ tone = 'neutral', icon, title, message, children }: NoticeProps) {
  const colors = useThemeColors();
  return (
    <View className="gap-2 rounded-control p-3" style={{ backgroundColor: colors[`${tone}-tint`] }}>
      <View className="flex-row gap-2">
        <Icon name={icon ?? TONE_ICONS[tone]} tone={tone} />
        <View className="flex-1">
          {title !== undefined && (
            <Text size={14} weight="bold">
              {title}
            </Text>
          )}
          <Text size={14}>{message}</Text>
        </View>
      </View>
      {children}
    </View>
  );
}
