import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenList, ScreenScroll } from '../../../components/layout/screenContent';
import { EmptyState } from '../../../components/ui/EmptyState';
import { getEarlierDay, type Day } from '../../../domain/day';
import type { Budget } from '../../../domain/records';
import { getBudgetCard } from '../../../engine/budgets/cards';
import { getBudgetPeriodIndex } from '../../../engine/budgets/periods';
import { sortNewestFirst } from '../../../domain/ordering';
import { useAppSelector } from '../../../state/hooks';
import { selectToday } from '../../../state/selectors/planSelectors';
import { SpendRow } from '../../spends/SpendRow';
import type { SpendSheetTarget } from '../../spends/SpendSheet';
import { BudgetPeriodHeader } from './BudgetPeriodHeader';

interface BudgetPeriodListProps {
  budget: Budget;
  /** Any day of the period to show. Undefined follows today. */
  viewedDay: Day | undefined;
  onViewDay(day: Day): void;
  onOpenSpend(target: SpendSheetTarget): void;
}

/** The figures and the spends of one period of a budget. */
export const BudgetPeriodList = memo(function BudgetPeriodList(props: BudgetPeriodListProps) {
  const { budget, viewedDay, onViewDay, onOpenSpend } = props;
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const spends = useAppSelector((state) => state.plan.spends);
  const periodIndex = getBudgetPeriodIndex(budget, getEarlierDay(viewedDay ?? today, today));
  const card = getBudgetCard(budget, spends, today, Math.max(0, periodIndex));

  if (!card) {
    return (
      <ScreenScroll>
        <EmptyState
          icon="time-outline"
          title={t('budgets.startsOn', { date: budget.start })}
          message={t('budgets.detail.notStartedMessage')}
        />
      </ScreenScroll>
    );
  }
  return (
    <ScreenList
      data={sortNewestFirst(card.spends.slice().reverse())}
      renderItem={({ item }) => <SpendRow spend={item} onPress={onOpenSpend} />}
      ListHeaderComponent={<BudgetPeriodHeader budget={budget} card={card} onViewDay={onViewDay} />}
      ListEmptyComponent={
        <EmptyState
          icon="receipt-outline"
          tone="neutral"
          title={t('budgets.detail.emptyTitle')}
          message={card.remainingDayCount > 0 ? t('budgets.detail.emptyMessage') : undefined}
        />
      }
    />
  );
});
