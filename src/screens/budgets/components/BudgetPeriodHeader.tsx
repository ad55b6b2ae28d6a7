import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { Notice } from '../../../components/ui/Notice';
import { PeriodStepper } from '../../../components/ui/PeriodStepper';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { Text } from '../../../components/ui/Text';
import { addDays, type Day } from '../../../domain/day';
import { findById } from '../../../domain/plan';
import type { Budget } from '../../../domain/records';
import type { BudgetCard } from '../../../engine/budgets/cards';
import { useFormat } from '../../../i18n/format';
import { useAppSelector } from '../../../state/hooks';
import { describeDayRange } from '../../../i18n/describeDayRange';
import { describeBudgetCard } from '../describeBudgetCard';
import { BudgetFigures } from './BudgetFigures';

interface BudgetPeriodHeaderProps {
  budget: Budget;
  card: BudgetCard;
  onViewDay(day: Day): void;
}

export function BudgetPeriodHeader({ budget, card, onViewDay }: BudgetPeriodHeaderProps) {
  const { t } = useTranslation();
  const description = describeBudgetCard(t, useFormat(), budget, card);
  const account = useAppSelector((state) => findById(state.plan.accounts, budget.accountId));
  const isCurrent = card.remainingDayCount > 0;
  return (
    <View className="gap-3">
      {account?.archived && <Notice tone="warning" message={t('budgets.detail.archivedAccount')} />}
      <PeriodStepper
        title={describeDayRange(t, card.period)}
        subtitle={t(isCurrent ? 'budgets.detail.currentPeriod' : 'budgets.detail.earlierPeriod')}
        previous={{
          label: t('budgets.detail.previousPeriod'),
          isDisabled: card.periodIndex === 0,
          onPress: () => onViewDay(addDays(card.period.first, -1)),
        }}
        next={{
          label: t('budgets.detail.nextPeriod'),
          isDisabled: isCurrent,
          onPress: () => onViewDay(addDays(card.period.last, 1)),
        }}
      />
      <Card>
        <Text size={18} weight="bold" tone={description.statusTone}>
          {description.status}
        </Text>
        <BudgetFigures description={description} />
      </Card>
      {card.spends.length > 0 && (
        <SectionHeader title={t('budgets.detail.spendCount', { count: card.spends.length })} />
      )}
    </View>
  );
}
