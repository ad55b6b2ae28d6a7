import { Pressable, View } from 'react-native';
import { Icon } from './Icon';
import { joinLabelParts } from './RowContainer';
import { Text, type TextTone } from './Text';

const ICONS = {
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
  radio: { checked: 'radio-button-on', unchecked: 'radio-button-off' },
} as const;

interface CheckRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  valueTone?: TextTone;
  role?: keyof typeof ICONS;
  isChecked: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

export function CheckRow(props: CheckRowProps) {
  const { title, subtitle, value, valueTone, role = 'checkbox', isChecked, onPress } = props;
  return (
    <Pressable
      role={role}
      aria-label={joinLabelParts([title, subtitle, value])}
      aria-checked={isChecked}
      disabled={props.isDisabled}
      onPress={() => onPress()}
      className={`min-h-11 flex-row items-center gap-3 active:opacity-70 ${props.isDisabled ? 'opacity-60' : ''}`}
    >
      <Icon
        name={ICONS[role][isChecked ? 'checked' : 'unchecked']}
        size={24}
        tone={isChecked ? 'positive' : 'secondary'}
      />
      <View className="flex-1">
        <Text numberOfLines={3}>{title}</Text>
        {subtitle !== undefined && (
          <Text size={13} tone="secondary">
            {subtitle}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text weight="medium" tone={valueTone} className="max-w-[45%] text-right">
          {value}
        </Text>
      )}
    </Pressable>
  );
}
