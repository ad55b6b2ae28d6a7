import { useTranslation } from 'react-i18next';
import { SegmentedField } from '../../../components/forms/choiceFields';
import { useInputValue } from '../../../components/forms/useField';
import { BUDGET_PERIODS, type Budget } from '../../../domain/records';
import { useAppStore } from '../../../state/hooks';
import { selectDefaultStart, type BudgetForm } from '../useBudgetForm';

/** The period switch. A new budget's start follows it until the user picks another day. */
export function BudgetPeriodField({ form, isNew }: { form: BudgetForm; isNew: boolean }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const period = useInputValue(form, 'period');
  const start = useInputValue(form, 'start');

  function updateDefaultStart(nextPeriod: Budget['period']) {
    const state = store.getState();
    if (isNew && period && start === selectDefaultStart(state, period)) {
      form.setInput('start', selectDefaultStart(state, nextPeriod));
    }
  }

  return (
    <SegmentedField
      form={form}
      name="period"
      label={t('budgets.editor.period')}
      options={BUDGET_PERIODS.map((value) => ({
        value,
        label: t(`budgets.editor.periods.${value}`),
      }))}
      onChange={updateDefaultStart}
    />
  );
}
