import { PickerField, type ChoiceFieldProps } from '../../components/forms/choiceFields';
import { useInputValue } from '../../components/forms/useField';
import { useAccountOptions } from './useRecordOptions';

interface AccountFieldProps<Input> extends Omit<
  ChoiceFieldProps<Input, string | undefined>,
  'options'
> {
  /** Adds a choice of no account, with this label. */
  noneLabel?: string;
}

export function AccountField<Input>({ noneLabel, ...props }: AccountFieldProps<Input>) {
  const options = useAccountOptions(useInputValue(props.form, props.name) as string | undefined);
  const noneOptions = noneLabel === undefined ? [] : [{ value: undefined, label: noneLabel }];
  return <PickerField {...props} options={[...options, ...noneOptions]} />;
}
