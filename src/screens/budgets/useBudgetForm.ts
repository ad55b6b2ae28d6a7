import { useEditorForm, type EditorForm } from '../../components/forms/useEditorForm';
import { getMonthIndex, getMonthStart, getWeekStart, type Day } from '../../domain/day';
import type { Budget } from '../../domain/records';
import { validateRecord } from '../../domain/validation/validateRecord';
import { useAppSelector } from '../../state/hooks';
import type { RootState } from '../../state/rootReducer';
import { selectDefaultAccountId } from '../../state/selectors/viewSelectors';

export type BudgetForm = EditorForm<Budget, Budget>;

/** Returns the first day of this week for a period of weeks, and of this month for any other. */
export function selectDefaultStart({ today, plan }: RootState, period: Budget['period']): Day {
  return period === 'week' || period === 'fortnight'
    ? getWeekStart(today, plan.settings.weekStart)
    : getMonthStart(getMonthIndex(today));
}

export function useBudgetForm(id: string, existing: Budget | undefined): BudgetForm {
  const accountId = useAppSelector(selectDefaultAccountId);
  const start = useAppSelector((state) => selectDefaultStart(state, 'month'));
  return useEditorForm<Budget>({
    inputTypes: { name: 'text', amount: 'money', low: 'money', high: 'money', start: 'day' },
    initialInput: existing ?? { id, accountId, period: 'month', start },
    validateResult: (budget) => validateRecord('budgets', budget),
  });
}
