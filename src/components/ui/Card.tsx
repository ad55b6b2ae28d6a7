import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SHADOWS } from '../../theme/tokens';
import { Text } from './Text';

interface CardProps {
  title?: string;
  /** Replaces the default padding and gap. */
  className?: string;
  children: ReactNode;
}

export function Card({ title, className = 'gap-3 p-4', children }: CardProps) {
  return (
    <View className={`rounded-card bg-card ${className}`} style={SHADOWS.card}>
      {title !== undefined && (
        <Text role="heading" weight="bold">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}
