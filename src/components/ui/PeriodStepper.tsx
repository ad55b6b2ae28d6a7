import { Pressable, View } from 'react-native';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconButton, type IconButtonProps } from './IconButton';
import { joinLabelParts } from './RowContainer';
import { Text } from './Text';

type Step = Pick<IconButtonProps, 'label' | 'onPress' | 'isDisabled'>;

interface PeriodStepperProps {
  title: string;
  subtitle?: string;
  previous: Step;
  next: Step;
  /** Makes the title a button that opens a choice of periods. */
  picker?: Pick<Step, 'label' | 'onPress'>;
}

export function PeriodStepper({ title, subtitle, previous, next, picker }: PeriodStepperProps) {
  return (
    <Card className="flex-row items-center p-1">
      <IconButton icon="chevron-back" tone="positive" {...previous} />
      <View className="flex-1" aria-live="polite">
        {picker ? (
          <Pressable
            role="button"
            aria-label={joinLabelParts([picker.label, title])}
            onPress={() => picker.onPress()}
            className="min-h-11 flex-row items-center justify-center gap-1 active:opacity-70"
          >
            <Text weight="bold" className="shrink text-center">
              {title}
            </Text>
            <Icon name="chevron-down" size={16} />
          </Pressable>
        ) : (
          <Text role="heading" weight="bold" className="text-center">
            {title}
          </Text>
        )}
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
