import { View } from 'react-native';
import { CheckRow } from './CheckRow';

export interface RadioListProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; title: string; subtitle?: string; isDisabled?: boolean }[];
  value: Value | undefined;
  onChange(value: Value): void;
}

export function RadioList<Value>({ label, options, value, onChange }: RadioListProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="gap-1.5">
      {options.map((option) => (
        <CheckRow
          key={String(option.value)}
          role="radio"
          title={option.title}
          subtitle={option.subtitle}
          isChecked={option.value === value}
          isDisabled={option.isDisabled}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
