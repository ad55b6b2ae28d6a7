import { useTranslation } from 'react-i18next';
import { PickerField } from '../../../components/forms/choiceFields';
import { useInputValue } from '../../../components/forms/useField';
import { TileGrid } from '../../../components/layout/TileGrid';
import { findById } from '../../../domain/plan';
import { useAppSelector, useAppStore } from '../../../state/hooks';
import { AccountField } from '../../shared/AccountField';
import { CategoryField } from '../../shared/categories/CategoryField';
import { useCategoryLookup } from '../../shared/categories/useCategoryLookup';
import { selectBudgetDefaults, type SpendForm } from '../useSpendForm';

/** The budget and the account of a spend, and its category unless that is the budget's. */
export function SpendReferenceFields({ form, isNew }: { form: SpendForm; isNew: boolean }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const getCategory = useCategoryLookup();
  const budgets = useAppSelector((state) => state.plan.budgets);
  const budget = findById(budgets, useInputValue(form, 'budgetId'));
  const accountId = useInputValue(form, 'accountId');
  const categoryId = useInputValue(form, 'categoryId');

  function applyBudgetDefaults(budgetId: string | undefined) {
    if (budgetId === undefined || budgetId === budget?.id) return;
    const defaults = selectBudgetDefaults(store.getState(), budgetId);
    const previousDefaults = selectBudgetDefaults(store.getState(), budget?.id);
    const isAccountChosen = !isNew || accountId !== previousDefaults.accountId;
    form.setInput('categoryId', defaults.categoryId);
    if (!isAccountChosen) form.setInput('accountId', defaults.accountId);
  }

  const budgetOptions = budgets.map((option) => ({
    value: option.id,
    label: option.name,
    color: getCategory(option.categoryId).color,
  }));
  return (
    <>
      <TileGrid>
        <PickerField
          form={form}
          name="budgetId"
          label={t('common.budget')}
          options={[{ value: undefined, label: t('spends.noBudget') }, ...budgetOptions]}
          onChange={applyBudgetDefaults}
        />
        <AccountField form={form} name="accountId" label={t('common.account')} />
      </TileGrid>
      {(!budget || budget.categoryId !== categoryId) && (
        <CategoryField form={form} name="categoryId" />
      )}
    </>
  );
}
