import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenList } from '../../components/layout/screenContent';
import { Button, type ButtonProps } from '../../components/ui/Button';
import { Chip } from '../../components/ui/Chip';
import { EmptyState } from '../../components/ui/EmptyState';
import { useAppSelector } from '../../state/hooks';
import { selectBudgetCards } from '../../state/selectors/budgetSelectors';
import { selectHasActiveAccounts } from '../../state/selectors/planSelectors';
import { TabScreen } from '../shared/TabScreen';
import { SpendSheet, type SpendSheetTarget } from '../spends/SpendSheet';
import { BudgetListCard } from './components/BudgetListCard';

const CARDS_PER_SCREEN = 3;

export function BudgetsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rows = useAppSelector(selectBudgetCards);
  const hasAccount = useAppSelector(selectHasActiveAccounts);
  const [spendTarget, setSpendTarget] = useState<SpendSheetTarget>();
  const addAction: ButtonProps = {
    icon: 'add',
    label: t(hasAccount ? 'budgets.add' : 'common.addAccount'),
    onPress: () => navigation.navigate(hasAccount ? 'BudgetEditor' : 'AccountEditor', {}),
  };

  return (
    <TabScreen
      title={t('common.tabs.Budgets')}
      headerAction={
        <Chip
          icon="pie-chart-outline"
          label={t('spending.title')}
          onPress={() => navigation.navigate('Spending')}
        />
      }
    >
      <ScreenList
        data={rows}
        keyExtractor={({ budget }) => budget.id}
        initialNumToRender={CARDS_PER_SCREEN}
        maxToRenderPerBatch={CARDS_PER_SCREEN}
        renderItem={({ item }) => <BudgetListCard {...item} onLogSpend={setSpendTarget} />}
        ListFooterComponent={rows.length > 0 ? <Button {...addAction} variant="tonal" /> : null}
        ListEmptyComponent={
          <EmptyState
            icon="pie-chart-outline"
            title={t('budgets.emptyTitle')}
            message={t(hasAccount ? 'budgets.emptyMessage' : 'budgets.needsAccountMessage')}
            action={addAction}
          />
        }
      />
      {spendTarget && <SpendSheet {...spendTarget} onClose={() => setSpendTarget(undefined)} />}
    </TabScreen>
  );
}
