import { Picker, type PickerProps } from '../overlays/Picker';
import { ChipGroup } from '../ui/ChipGroup';
import type { Option } from '../ui/option';
import { SegmentedControl } from '../ui/SegmentedControl';
import { ToggleRow } from '../ui/ToggleRow';
import { FieldFrame } from './FieldFrame';
import { useField, type FieldProps } from './useField';

export interface ChoiceFieldProps<Input, Value> extends FieldProps<Input> {
  options: readonly Option<Value>[];
  /** Called after the user's choice is stored, to update dependent fields. */
  onChange?(value: Value): void;
}

function useChoice<Input, Value>(props: ChoiceFieldProps<Input, Value>) {
  const { form, name, label, hint, options, onChange } = props;
  const field = useField(form, name);
  return {
    frameProps: { label, hint, error: field.error },
    controlProps: {
      label,
      options,
      value: (field.value ?? undefined) as Value,
      onChange(value: Value) {
        field.onChange(value ?? null);
        onChange?.(value);
      },
    },
  };
}

export function PickerField<Input, Value>(
  props: ChoiceFieldProps<Input, Value> & Pick<PickerProps<Value>, 'action'>,
) {
  const { frameProps, controlProps } = useChoice(props);
  const variant = frameProps.error === undefined ? 'field' : 'invalidField';
  return (
    <FieldFrame {...frameProps}>
      <Picker {...controlProps} variant={variant} action={props.action} />
    </FieldFrame>
  );
}

export function ChipField<Input, Value>(props: ChoiceFieldProps<Input, Value>) {
  const { frameProps, controlProps } = useChoice(props);
  return (
    <FieldFrame {...frameProps}>
      <ChipGroup {...controlProps} />
    </FieldFrame>
  );
}

/** The type switch at the top of an editor. Its label is only spoken. */
export function SegmentedField<Input, Value>(props: ChoiceFieldProps<Input, Value>) {
  return <SegmentedControl {...useChoice(props).controlProps} />;
}

export function ToggleField<Input>({ form, name, label, hint }: FieldProps<Input>) {
  const field = useField(form, name);
  return (
    <ToggleRow label={label} hint={hint} value={field.value === true} onChange={field.onChange} />
  );
}
