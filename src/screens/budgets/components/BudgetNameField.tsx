import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../state/hooks';
import { SuggestedNameField } from '../../../components/forms/SuggestedNameField';
import type { BudgetForm } from '../useBudgetForm';

export function BudgetNameField({ form }: { form: BudgetForm }) {
  const { t } = useTranslation();
  const budgets = useAppSelector((state) => state.plan.budgets);
  const names = t('budgets.editor.nameSuggestions', { returnObjects: true });
  return (
    <SuggestedNameField
      form={form}
      placeholder={t('budgets.editor.namePlaceholder')}
      suggestions={names.filter((name) => budgets.every((budget) => budget.name !== name))}
    />
  );
}
