import { useMaskedInputProps, type Mask } from 'react-native-mask-input';
import { FieldFrame } from './FieldFrame';
import { InputBox, type InputBoxProps } from './InputBox';
import { useField, type FieldProps } from './useField';

export type TypedFieldProps<Input> = FieldProps<Input> &
  Pick<InputBoxProps, 'placeholder' | 'autoFocus' | 'onSubmitEditing'>;

type TextFieldProps<Input> = FieldProps<Input> &
  InputBoxProps & {
    mask?: Mask;
    /** Rewrites typed or pasted text before the mask applies. */
    normaliseText?(text: string): string;
  };

export function TextField<Input>(props: TextFieldProps<Input>) {
  const { form, name, label, hint, mask, normaliseText, ...inputProps } = props;
  const field = useField(form, name);
  const masked = useMaskedInputProps({
    mask,
    value: String(field.value ?? ''),
    onChangeText: field.onChange,
  });
  return (
    <FieldFrame label={label} hint={hint} error={field.error}>
      <InputBox
        {...inputProps}
        ref={field.ref}
        label={label}
        isInvalid={field.error !== undefined}
        value={masked.value}
        onChangeText={(text) => masked.onChangeText(normaliseText?.(text) ?? text)}
      />
    </FieldFrame>
  );
}
