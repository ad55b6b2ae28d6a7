import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useInputValue } from '../../../components/forms/useField';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { findById } from '../../../domain/plan';
import { useAppSelector } from '../../../state/hooks';
import { selectToday } from '../../../state/selectors/planSelectors';
import type { SpendForm } from '../useSpendForm';

interface SpendDateNoticeProps {
  form: SpendForm;
  isNew: boolean;
  onNavigate(): void;
}

/** Offers a one-off for a future date, and points out a date before the budget's start. */
export function SpendDateNotice({ form, isNew, onNavigate }: SpendDateNoticeProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const budgetId = useInputValue(form, 'budgetId');
  const budget = useAppSelector((state) => findById(state.plan.budgets, budgetId));
  const date = useInputValue(form, 'date');

  function openOneOffEditor() {
    const { amount, note, accountId, categoryId } = form.evaluateInput().result;
    onNavigate();
    navigation.navigate('ItemEditor', {
      initialFields: {
        kind: 'oneoff',
        direction: 'out',
        scenarioId: undefined,
        name: note ?? budget?.name,
        expected: amount,
        start: date,
        accountId,
        categoryId,
      },
    });
  }

  if (date === undefined) return null;
  // A stored spend gets no offer: it would be counted along with the one-off.
  if (isNew && date > today) {
    return (
      <Notice tone="transfer" message={t('spends.futureMessage')}>
        <Button variant="secondary" label={t('spends.planOneOff')} onPress={openOneOffEditor} />
      </Notice>
    );
  }
  if (!budget || date >= budget.start) return null;
  return (
    <Notice
      tone="warning"
      message={t('spends.beforeBudgetStart', { name: budget.name, date: budget.start })}
    />
  );
}
