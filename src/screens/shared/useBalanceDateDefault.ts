import { useEffect } from 'react';
import type { FormFields } from '../../components/forms/useEditorForm';
import { useInputValue } from '../../components/forms/useField';
import { useLatest } from '../../components/hooks/useLatest';
import type { Day } from '../../domain/day';
import type { Money } from '../../domain/money';
import { useAppSelector } from '../../state/hooks';
import { selectToday } from '../../state/selectors/planSelectors';

/** Dates a newly typed balance today, and restores the stored date along with the stored figure. */
export function useBalanceDateDefault(
  form: FormFields<{ balance: Money; balanceDate: Day }>,
): void {
  const today = useAppSelector(selectToday);
  const storedDate = form.initialInput.balanceDate ?? today;
  const isBalanceEdited = useInputValue(form, 'balance') !== form.initialInput.balance;
  const latestRef = useLatest({ form, date: useInputValue(form, 'balanceDate') });
  useEffect(() => {
    const [from, to] = isBalanceEdited ? [storedDate, today] : [today, storedDate];
    const latest = latestRef.current;
    if (storedDate < today && latest.date === from) latest.form.setInput('balanceDate', to);
  }, [isBalanceEdited, storedDate, today, latestRef]);
}
