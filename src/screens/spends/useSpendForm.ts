import { useEditorForm, type EditorForm } from '../../components/forms/useEditorForm';
import { findById } from '../../domain/plan';
import type { Spend } from '../../domain/records';
import { getBalanceInclusion, isSpendInBalance } from '../../domain/spendBalance';
import { validateEnteredSpend } from '../../domain/validation/entryRules';
import { useAppStore } from '../../state/hooks';
import type { RootState } from '../../state/rootReducer';
import { selectActiveAccounts } from '../../state/selectors/planSelectors';
import { selectDefaultAccountId } from '../../state/selectors/viewSelectors';

export interface SpendInput extends Spend {
  isSettled: boolean;
}

export type SpendForm = EditorForm<SpendInput, SpendInput>;

/** Returns the fields that a spend takes from its budget, or their defaults without one. */
export function selectBudgetDefaults(state: RootState, budgetId: string | undefined) {
  const budget = findById(state.plan.budgets, budgetId);
  const account = findById(selectActiveAccounts(state), budget?.accountId);
  return {
    budgetId: budget?.id,
    categoryId: budget?.categoryId,
    accountId: account?.id ?? selectDefaultAccountId(state) ?? budget?.accountId,
  };
}

export function useSpendForm(id: string, existing?: Spend, budgetId?: string): SpendForm {
  const store = useAppStore();
  const state = store.getState();
  return useEditorForm<SpendInput>({
    inputTypes: { amount: 'money', date: 'day', note: 'text' },
    initialInput: existing
      ? { ...existing, isSettled: isSpendInBalance(state.plan, existing) }
      : { id, date: state.today, isSettled: false, ...selectBudgetDefaults(state, budgetId) },
    buildResult(input) {
      const inclusion = getBalanceInclusion(store.getState().plan, input, existing);
      return { ...input, isSettled: inclusion === 'ambiguous' && input.isSettled };
    },
    validateResult: (spend) => validateEnteredSpend(spend, store.getState().today, existing),
  });
}
