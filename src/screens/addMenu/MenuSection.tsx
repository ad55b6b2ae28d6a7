import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/ui/Text';

export function MenuSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="gap-3 pb-2">
      <Text role="heading" size={14} weight="medium" tone="secondary">
        {title}
      </Text>
      <View className="flex-row flex-wrap gap-y-3">{children}</View>
    </View>
  );
}
