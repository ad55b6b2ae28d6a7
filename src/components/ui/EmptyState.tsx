import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../../theme/tokens';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ButtonProps;
  /** Further actions, under the main one. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, message, action, children }: EmptyStateProps) {
  return (
    <View className="items-center gap-3 px-4 py-8">
      <IconCircle icon={icon} tone={tone} size={80} />
      <Text role="heading" size={18} weight="bold" className="text-center">
        {title}
      </Text>
      {message !== undefined && (
        <Text size={14} tone="secondary" className="text-center">
          {message}
        </Text>
      )}
      {action && <Button {...action} className="mt-2" />}
      {children}
    </View>
  );
}
