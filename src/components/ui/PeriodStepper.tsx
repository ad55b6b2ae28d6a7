import { View } from 'react-native';
import { Card } from './Card';
import { IconButton, type IconButtonProps } from './IconButton';
import { Text } from './Text';

type Step = Pick<IconButtonProps, 'label' | 'onPress' | 'isDisabled'>;

interface PeriodStepperProps {
  title: string;
  subtitle?: string;
  previous: Step;
  next: Step;
}

export function PeriodStepper({ title, subtitle, previous, next }: PeriodStepperProps) {
  return (
    <Card className="flex-row items-center p-1">
      <IconButton icon="chevron-back" tone="positive" {...previous} />
      <View className="flex-1" aria-live="polite">
        <Text role="heading" weight="bold" className="text-center">
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text size={12} tone="secondary" className="text-center">
            {subtitle}
          </Text>
        )}
      </View>
      <IconButton icon="chevron-forward" tone="positive" {...next} />
    </Card>
  );
}
