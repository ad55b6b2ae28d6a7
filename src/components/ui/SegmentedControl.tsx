import { Pressable, View } from 'react-native';
import { MAX_CONTROL_FONT_SCALE } from '../../theme/tokens';
import { Icon } from './Icon';
import type { SingleChoiceProps } from './option';
import { Text } from './Text';

export function SegmentedControl<Value>(props: SingleChoiceProps<Value>) {
  const { label, options, value, onChange } = props;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-card border border-border bg-card p-1"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const tone = isSelected ? 'inverse' : 'secondary';
        return (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={`min-h-11 grow flex-row items-center justify-center gap-1 rounded-control px-2 active:opacity-70 ${isSelected ? 'bg-brand-fill' : ''}`}
          >
            {option.icon && <Icon name={option.icon} size={16} tone={tone} />}
            <Text
              size={14}
              weight="medium"
              tone={tone}
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
