import { Pressable } from 'react-native';
import { Icon, type IconName } from './Icon';
import type { TextTone } from './Text';

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  tone?: TextTone;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, tone, isDisabled }: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-50 ${isDisabled ? 'opacity-30' : ''}`}
    >
      <Icon name={icon} size={24} tone={tone} />
    </Pressable>
  );
}
