import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../ui/Text';

interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A label above a control, with its error or hint below. */
export function FieldFrame({ label, hint, error, children }: FieldFrameProps) {
  return (
    <View className="gap-1">
      <Text size={14} weight="medium">
        {label}
      </Text>
      {children}
      {error !== undefined && (
        <Text role="alert" size={13} tone="negative">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text size={13} tone="secondary">
          {hint}
        </Text>
      )}
    </View>
  );
}
