import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { QuickAction, type QuickActionProps } from '../../components/ui/QuickAction';
import { useAppSelector } from '../../state/hooks';
import { selectRecentBudgets } from '../../state/selectors/budgetSelectors';
import { useBudgetIconLookup } from '../budgets/useBudgetIconLookup';
import type { SpendSheetTarget } from '../spends/SpendSheet';
import { MenuSection } from './MenuSection';

/** One action for each recent budget, and one for any other spend. */
export function LogSpendActions({ onSelect }: { onSelect(target: SpendSheetTarget): void }) {
  const { t } = useTranslation();
  const budgets = useAppSelector(selectRecentBudgets);
  const getBudgetIcon = useBudgetIconLookup();
  if (budgets.length === 0) {
    return <Button icon="receipt-outline" label={t('spends.log')} onPress={() => onSelect({})} />;
  }

  const actions: QuickActionProps[] = [
    ...budgets.map((budget) => ({
      ...getBudgetIcon(budget),
      label: budget.name,
      accessibilityLabel: t('spends.logInBudget', { name: budget.name }),
      onPress: () => onSelect({ budgetId: budget.id }),
    })),
    {
      icon: 'ellipsis-horizontal',
      tone: 'neutral',
      label: t('spends.logOther'),
      accessibilityLabel: t('spends.logOtherLabel'),
      onPress: () => onSelect({}),
    },
  ];
  return (
    <MenuSection title={t('spends.menu.logSection')}>
      {actions.map((action, index) => (
        <View key={index} className="w-1/4 flex-row">
          <QuickAction {...action} />
        </View>
      ))}
    </MenuSection>
  );
}
