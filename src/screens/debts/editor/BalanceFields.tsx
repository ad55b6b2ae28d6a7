import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../../components/forms/DateField';
import { MoneyField } from '../../../components/forms/MoneyField';
import type { FormFields } from '../../../components/forms/useEditorForm';
import { useInputValue } from '../../../components/forms/useField';
import { useAppSelector } from '../../../state/hooks';
import { selectToday } from '../../../state/selectors/planSelectors';
import type { DebtInput } from './useDebtForm';

/**
 * Moves an untouched past date to today when the balance is first edited. A new figure under the
 * old date would have the payments since then taken from it again.
 */
function useTodayForNewBalance(form: FormFields<DebtInput>): void {
  const today = useAppSelector(selectToday);
  const isBalanceEdited = useInputValue(form, 'balance') !== form.initialInput.balance;
  const date = useInputValue(form, 'balanceDate');
  const hasRunRef = useRef(false);
  useEffect(() => {
    if (!isBalanceEdited || hasRunRef.current) return;
    hasRunRef.current = true;
    const isDateUntouched = date !== undefined && date === form.initialInput.balanceDate;
    if (isDateUntouched && date < today) form.setInput('balanceDate', today);
  }, [form, isBalanceEdited, date, today]);
}

interface BalanceFieldsProps {
  form: FormFields<DebtInput>;
  autoFocus?: boolean;
}

export function BalanceFields({ form, autoFocus }: BalanceFieldsProps) {
  const { t } = useTranslation();
  useTodayForNewBalance(form);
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
