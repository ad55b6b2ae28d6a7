import { View } from 'react-native';
import { Chip } from './Chip';
import type { SingleChoiceProps } from './option';

interface ChipGroupProps<Value> extends SingleChoiceProps<Value> {
  /** Divides one row equally between the chips instead of wrapping them. */
  isStretched?: boolean;
}

export function ChipGroup<Value>(props: ChipGroupProps<Value>) {
  const { label, options, value, onChange, isStretched } = props;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row ${isStretched ? '' : 'flex-wrap gap-x-2'}`}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          accessibilityLabel={option.accessibilityLabel}
          icon={option.icon}
          isSelected={option.value === value}
          isStretched={isStretched}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
