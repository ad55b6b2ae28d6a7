import { Pressable } from 'react-native';
import { Icon } from './Icon';
import { RowBody, type RowBodyProps } from './RowBody';
import { joinLabelParts } from './RowContainer';

const ICONS = {
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
  radio: { checked: 'radio-button-on', unchecked: 'radio-button-off' },
} as const;

interface CheckRowProps extends Pick<RowBodyProps, 'title' | 'subtitle' | 'value' | 'valueTone'> {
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
      <RowBody isSubdued title={title} subtitle={subtitle} value={value} valueTone={valueTone} />
    </Pressable>
  );
}
