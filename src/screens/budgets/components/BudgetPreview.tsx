import { useTranslation } from 'react-i18next';
import { useLiveResult } from '../../../components/forms/useLiveResult';
import { Notice } from '../../../components/ui/Notice';
import { scaleMoney } from '../../../domain/money';
import { getBudgetPeriod, getBudgetPeriodIndex } from '../../../engine/budgets/periods';
import { countDays } from '../../../domain/dayRange';
import { useAppSelector } from '../../../state/hooks';
import { selectToday } from '../../../state/selectors/planSelectors';
import type { BudgetForm } from '../useBudgetForm';

/** The dates and the daily share that the entered figures give. */
export function BudgetPreview({ form }: { form: BudgetForm }) {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const budget = useLiveResult(form, ['name', 'low', 'high']);
  if (!budget) return null;

  const hasStarted = budget.start <= today;
  const period = getBudgetPeriod(budget, hasStarted ? getBudgetPeriodIndex(budget, today) : 0);
  const share = scaleMoney(budget.amount, 1, countDays(period));
  const key = hasStarted ? 'budgets.editor.currentPreview' : 'budgets.editor.firstPreview';
  return <Notice tone="positive" icon="calendar-outline" message={t(key, { ...period, share })} />;
}
