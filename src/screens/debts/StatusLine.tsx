import { View } from 'react-native';
import { Icon, type IconName } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import type { Tone } from '../../theme/tokens';

const TONE_ICONS: Partial<Record<Tone, IconName>> = {
  positive: 'flag-outline',
  warning: 'hourglass-outline',
};

interface StatusLineProps {
  sentence: string;
  details?: readonly string[];
  tone: Tone;
}

/** A payoff status or a warning, beside its icon. */
export function StatusLine({ sentence, details = [], tone }: StatusLineProps) {
  return (
    <View className="flex-row gap-2">
      <Icon name={TONE_ICONS[tone] ?? 'alert-circle-outline'} size={18} tone={tone} />
      <View className="flex-1">
        <Text size={14} weight="medium" tone={tone}>
          {sentence}
        </Text>
        {details.map((detail) => (
          <Text key={detail} size={13} tone="secondary">
            {detail}
          </Text>
        ))}
      </View>
    </View>
  );
}
