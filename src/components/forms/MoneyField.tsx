import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { TextField, type TypedFieldProps } from './TextField';
import type { FormFields } from './useEditorForm';

// The mask drops only a pasted currency symbol. Dropping other characters would turn a typing
// mistake such as "1o0" into a different valid amount instead of an error.
const ANY_BUT_CURRENCY_SYMBOL = /[^$£€¥₹]/;

function buildAmountMask(text = ''): RegExp[] {
  return Array<RegExp>(text.length).fill(ANY_BUT_CURRENCY_SYMBOL);
}

function SignButton<Input>({ form, name }: { form: FormFields<Input>; name: string }) {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name });
  const text = String(field.value ?? '').trim();
  return (
    <Button
      label="+/−"
      accessibilityLabel={t('common.form.switchSign')}
      variant="text"
      className="-mr-2"
      onPress={() => field.onChange(/^[-−]/.test(text) ? text.slice(1) : `-${text}`)}
    />
  );
}

type MoneyFieldProps<Input> = TypedFieldProps<Input> & {
  /** Adds a button that switches the sign, since decimal keypads have no minus key. */
  isSigned?: boolean;
};

export function MoneyField<Input>({ isSigned, ...props }: MoneyFieldProps<Input>) {
  const { currency, formatDecimal } = useFormat();
  return (
    <TextField
      placeholder={formatDecimal('0.00')}
      {...props}
      inputMode="decimal"
      mask={buildAmountMask}
      prefix={
        <Text tone="secondary" numberOfLines={1} className="max-w-12">
          {currency}
        </Text>
      }
      suffix={isSigned && <SignButton form={props.form} name={props.name} />}
    />
  );
}
