import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components/ui/Text';
import type { Money } from '../../../domain/money';
import type { PayoffComparison } from '../../../engine/payoffPlan/comparePlans';
import type { Strategy } from '../../../engine/payoffPlan/strategies';
import { useFormat } from '../../../i18n/format';
import { HeadlineFigure } from '../HeadlineFigure';

interface PlanHeadlineProps {
  comparison: PayoffComparison;
  strategy: Strategy;
  monthlyExtra: Money;
  includesAllDebts: boolean;
}

export function PlanHeadline({
  comparison,
  strategy,
  monthlyExtra: amount,
  includesAllDebts,
}: PlanHeadlineProps) {
  const { t } = useTranslation();
  const { formatLongMonth } = useFormat();
  const { minimums } = comparison;
  const { debtFreeDate, totalInterest } = comparison[strategy];
  if (debtFreeDate === undefined) {
    return (
      <HeadlineFigure
        label={t('payoffPlan.headline.never', { amount })}
        value={t('debts.beyondLongRun')}
      />
    );
  }

  const scopeKey = includesAllDebts ? 'allDebts' : 'someDebts';
  const saving = minimums.totalInterest - totalInterest;
  const isEndless = minimums.debtFreeDate === undefined;
  return (
    <View aria-live="polite">
      <HeadlineFigure
        label={t(`payoffPlan.headline.${scopeKey}${amount > 0 ? '' : 'NoExtra'}`, { amount })}
        value={formatLongMonth(debtFreeDate)}
      />
      {(isEndless || saving > 0) && (
        <Text size={14} weight="medium" tone="positive">
          {t(isEndless ? 'payoffPlan.headline.endless' : 'payoffPlan.headline.saving', {
            amount: saving,
          })}
        </Text>
      )}
    </View>
  );
}
