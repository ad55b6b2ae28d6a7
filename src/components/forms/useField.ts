import { useEffect } from 'react';
import { useController, useWatch } from 'react-hook-form';
import type { FieldName } from './formSchema';
import { InvalidInput } from './inputText';
import type { FormFields } from './useEditorForm';

export interface FieldProps<Input, Field extends FieldName<Input> = FieldName<Input>> {
  form: FormFields<Input>;
  name: Field;
  label: string;
  hint?: string;
}

/** Connects a control to the raw value and the error of one field. */
export function useField<Input>(form: FormFields<Input>, name: string) {
  const { control, mountedFields } = form;
  const { field, fieldState } = useController({ control, name });
  useEffect(() => {
    mountedFields.add(name);
    return () => void mountedFields.delete(name);
  }, [mountedFields, name]);
  return {
    ref: field.ref,
    value: field.value,
    error: fieldState.error?.message,
    onChange(rawValue: unknown) {
      field.onChange(rawValue);
      form.refreshErrors();
    },
  };
}

/** Subscribes to the domain value of one field: undefined while it is blank or unconvertible. */
export function useInputValue<Input, Field extends FieldName<Input>>(
  form: FormFields<Input>,
  field: Field,
): Input[Field] | undefined {
  const name: string = field;
  const value = form.fromRawValue(name, useWatch({ control: form.control, name }));
  return value instanceof InvalidInput ? undefined : (value as Input[Field] | undefined);
}
