import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components/ui/IconButton';
import { IconCircle } from '../../../components/ui/IconCircle';
import { PressableCard } from '../../../components/ui/PressableCard';
import { joinLabelParts } from '../../../components/ui/RowContainer';
import { Text } from '../../../components/ui/Text';
import type { Budget } from '../../../domain/records';
import type { BudgetCard } from '../../../engine/budgets/cards';
import { useFormat } from '../../../i18n/format';
import { describeDayRange } from '../../../i18n/describeDayRange';
import type { SpendSheetTarget } from '../../spends/SpendSheet';
import { describeBudgetCard, type BudgetCardDescription } from '../describeBudgetCard';
import { useBudgetIconLookup } from '../useBudgetIconLookup';
import { BudgetFigures } from './BudgetFigures';

interface BudgetListCardProps {
  budget: Budget;
  /** Undefined until the budget starts. */
  card: BudgetCard | undefined;
  onLogSpend(target: SpendSheetTarget): void;
}

/** For one budget, these fields of its card determine every figure shown. */
const DETERMINING_FIELDS = ['periodIndex', 'elapsedDayCount', 'spent', 'projected'] as const;

function arePropsEqual(previous: BudgetListCardProps, next: BudgetListCardProps): boolean {
  return (
    previous.budget === next.budget &&
    previous.onLogSpend === next.onLogSpend &&
    DETERMINING_FIELDS.every((field) => previous.card?.[field] === next.card?.[field])
  );
}

function listLabelParts({ status, totals, outlook, caveat }: BudgetCardDescription) {
  const figures = [...totals, ...outlook];
  const figureParts = figures.flatMap(({ label, value, caption }) => [
    `${label} ${value}`,
    caption,
  ]);
  return [status, ...figureParts, caveat];
}

export const BudgetListCard = memo(function BudgetListCard(props: BudgetListCardProps) {
  const { budget, card, onLogSpend } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const getBudgetIcon = useBudgetIconLookup();
  const description = card && describeBudgetCard(t, format, budget, card);
  const period = card
    ? describeDayRange(t, card.period)
    : t(`budgets.amountPerPeriod.${budget.period}`, { amount: budget.amount });
  const status = description?.status ?? t('budgets.startsOn', { date: budget.start });
  const labelParts = description ? listLabelParts(description) : [status];

  return (
    <View className="mb-1">
      <PressableCard
        accessibilityLabel={joinLabelParts([budget.name, period, ...labelParts])}
        onPress={() => navigation.navigate('BudgetDetail', { budgetId: budget.id })}
      >
        <View className={`flex-row items-center gap-3 ${card ? 'pr-9' : ''}`}>
          <IconCircle {...getBudgetIcon(budget)} />
          <View className="flex-1">
            <Text weight="bold" numberOfLines={3}>
              {budget.name}
            </Text>
            <View className="flex-row flex-wrap gap-x-2">
              <Text size={13} tone="secondary">
                {period}
              </Text>
              <Text size={13} weight="medium" tone={description?.statusTone ?? 'neutral'}>
                {status}
              </Text>
            </View>
          </View>
        </View>
        {description && <BudgetFigures description={description} />}
      </PressableCard>
      {card && (
        // A sibling of the card, because screen readers cannot reach a button inside a button.
        <View className="absolute right-1.5 top-4">
          <IconButton
            icon="add-circle-outline"
            tone="positive"
            label={t('spends.logInBudget', { name: budget.name })}
            onPress={() => onLogSpend({ budgetId: budget.id })}
          />
        </View>
      )}
    </View>
  );
}, arePropsEqual);
