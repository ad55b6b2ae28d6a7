import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '../../components/layout/StackScreen';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import type { Day } from '../../domain/day';
import { findById } from '../../domain/plan';
import { useAppSelector } from '../../state/hooks';
import type { ScreenProps } from '../routes';
import { SpendSheet, type SpendSheetTarget } from '../spends/SpendSheet';
import { BudgetPeriodList } from './components/BudgetPeriodList';

export function BudgetDetailScreen({ route, navigation }: ScreenProps<'BudgetDetail'>) {
  const { t } = useTranslation();
  const { budgetId } = route.params;
  const budget = useAppSelector((state) => findById(state.plan.budgets, budgetId));
  const account = useAppSelector((state) => findById(state.plan.accounts, budget?.accountId));
  const [viewedDay, setViewedDay] = useState<Day>();
  const [spendTarget, setSpendTarget] = useState<SpendSheetTarget>();

  if (!budget || !account) {
    return (
      <StackScreen title={t('common.budget')}>
        <EmptyState icon="trash-outline" tone="neutral" title={t('budgets.detail.missingTitle')} />
      </StackScreen>
    );
  }
  const amountPerPeriod = t(`budgets.amountPerPeriod.${budget.period}`, { amount: budget.amount });
  return (
    <StackScreen
      title={budget.name}
      subtitle={t('budgets.detail.subtitle', { amountPerPeriod, account: account.name })}
      action={{
        icon: 'create-outline',
        label: t('budgets.detail.edit'),
        onPress: () => navigation.navigate('BudgetEditor', { budgetId }),
      }}
      footer={
        <Button icon="add" label={t('spends.log')} onPress={() => setSpendTarget({ budgetId })} />
      }
    >
      <BudgetPeriodList
        budget={budget}
        viewedDay={viewedDay}
        onViewDay={setViewedDay}
        onOpenSpend={setSpendTarget}
      />
      {spendTarget && (
        <SpendSheet
          {...spendTarget}
          onSaved={(spend) => setViewedDay(spend.date)}
          onClose={() => setSpendTarget(undefined)}
        />
      )}
    </StackScreen>
  );
}
