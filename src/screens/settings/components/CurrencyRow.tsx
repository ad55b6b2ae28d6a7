import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../../components/forms/FormSheet';
import { TextField } from '../../../components/forms/TextField';
import { useEditorForm } from '../../../components/forms/useEditorForm';
import { useInputValue } from '../../../components/forms/useField';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { ValueRow } from '../../../components/ui/ValueRow';
import { MAX_CURRENCY_LENGTH, SETTINGS_FIELDS } from '../../../domain/collections';
import { validateFields } from '../../../domain/validation/validateRecord';

const COMMON_SYMBOLS = ['£', '$', '€', '¥', '₹', 'kr'].map((value) => ({ value, label: value }));

interface CurrencyRowProps {
  currency: string;
  onChange(currency: string): void;
}

function CurrencySheet({ currency, onChange, onClose }: CurrencyRowProps & { onClose(): void }) {
  const { t } = useTranslation();
  const form = useEditorForm<{ currency: string }>({
    inputTypes: { currency: 'text' },
    initialInput: { currency },
    validateResult: (result) => validateFields({ currency: SETTINGS_FIELDS.currency }, result),
  });
  const typedSymbol = useInputValue(form, 'currency');

  function saveCurrency(result: { currency: string }) {
    onClose();
    onChange(result.currency);
  }

  return (
    <FormSheet title={t('settings.currency')} form={form} onSave={saveCurrency} onClose={onClose}>
      <ChipGroup
        isStretched
        label={t('settings.commonCurrencies')}
        options={COMMON_SYMBOLS}
        value={typedSymbol}
        onChange={(symbol) => form.setInput('currency', symbol)}
      />
      <TextField
        form={form}
        name="currency"
        label={t('settings.currencyField')}
        hint={t('settings.currencyHint')}
        maxLength={MAX_CURRENCY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormSheet>
  );
}

export function CurrencyRow(props: CurrencyRowProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ValueRow
        icon="cash-outline"
        title={t('settings.currency')}
        value={props.currency}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <CurrencySheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
