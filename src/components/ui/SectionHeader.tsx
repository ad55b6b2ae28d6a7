import { View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** Secondary text at the right, such as a total. */
  caption?: string;
  action?: Omit<ButtonProps, 'variant'>;
}

export function SectionHeader({ title, caption, action }: SectionHeaderProps) {
  return (
    <View className="mt-2 flex-row items-center gap-3">
      <Text role="heading" weight="bold" numberOfLines={2} className="flex-1">
        {title}
      </Text>
      {caption !== undefined && (
        <Text size={14} tone="secondary" className="max-w-[50%] text-right">
          {caption}
        </Text>
      )}
      {action && <Button {...action} variant="text" className="-my-2.5 -mr-2" />}
    </View>
  );
}
