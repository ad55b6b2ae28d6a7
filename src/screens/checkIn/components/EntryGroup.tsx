import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/ui/Text';

interface EntryGroupProps {
  title: string;
  hint?: string;
  children: ReactNode;
}

export function EntryGroup({ title, hint, children }: EntryGroupProps) {
  return (
    <View className="gap-2 border-t border-border pt-3">
      <View>
        <Text role="heading" size={14} weight="bold">
          {title}
        </Text>
        {hint !== undefined && (
          <Text size={13} tone="secondary">
            {hint}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
