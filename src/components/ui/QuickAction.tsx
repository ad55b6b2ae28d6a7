import { Pressable } from 'react-native';
import type { Tone } from '../../theme/tokens';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

export interface QuickActionProps {
  icon: IconName;
  tone: Tone;
  label: string;
  onPress(): void;
}

/** A round action over its label. Several share a `flex-row`. */
export function QuickAction({ icon, tone, label, onPress }: QuickActionProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="flex-1 items-center gap-1.5 active:opacity-70"
    >
      <IconCircle icon={icon} tone={tone} size={52} />
      <Text size={12} weight="medium" maxFontSizeMultiplier={1.4} className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}
