import { useTranslation } from 'react-i18next';
import { DateField } from '../../../components/forms/DateField';
import { MoneyField } from '../../../components/forms/MoneyField';
import type { FormFields } from '../../../components/forms/useEditorForm';
import type { DebtInput } from './useDebtForm';
import { useBalanceDateDefault } from '../../shared/useBalanceDateDefault';

interface BalanceFieldsProps {
  form: FormFields<DebtInput>;
  autoFocus?: boolean;
}

export function BalanceFields({ form, autoFocus }: BalanceFieldsProps) {
  const { t } = useTranslation();
  useBalanceDateDefault(form);
  return (
    <>
      <MoneyField
        form={form}
        name="balance"
        label={t('debtEditor.balance')}
        autoFocus={autoFocus}
      />
      <DateField form={form} name="balanceDate" label={t('debtEditor.balanceDate')} />
    </>
  );
}
