import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { FittedText } from '../../../components/ui/FittedText';
import { RowContainer } from '../../../components/ui/RowContainer';
import { Text } from '../../../components/ui/Text';
import type { Money } from '../../../domain/money';
import type { PayoffComparison, PayoffOutcome } from '../../../engine/payoffPlan/comparePlans';
import type { Strategy } from '../../../engine/payoffPlan/strategies';
import { useFormat } from '../../../i18n/format';

interface PlanHeadlineProps {
  comparison: PayoffComparison;
  strategy: Strategy;
  monthlyExtra: Money;
  includesAllDebts: boolean;
}

function describeSaving(
  t: TFunction,
  minimums: PayoffOutcome,
  outcome: PayoffOutcome,
): string | undefined {
  if (outcome.debtFreeDate === undefined) return undefined;
  if (minimums.debtFreeDate === undefined) return t('payoffPlan.headline.endless');
  const amount = minimums.totalInterest - outcome.totalInterest;
  return amount > 0 ? t('payoffPlan.headline.saving', { amount }) : undefined;
}

export function PlanHeadline({
  comparison,
  strategy,
  monthlyExtra: amount,
  includesAllDebts,
}: PlanHeadlineProps) {
  const { t } = useTranslation();
  const { formatLongMonth } = useFormat();
  const { debtFreeDate } = comparison[strategy];
  const scopeKey = includesAllDebts ? 'allDebts' : 'someDebts';
  const clearedKey = amount > 0 ? scopeKey : (`${scopeKey}NoExtra` as const);
  const sentence = t(`payoffPlan.headline.${debtFreeDate === undefined ? 'never' : clearedKey}`, {
    amount,
  });
  const figure =
    debtFreeDate === undefined ? t('debts.beyondLongRun') : formatLongMonth(debtFreeDate);
  const saving = describeSaving(t, comparison.minimums, comparison[strategy]);
  return (
    <RowContainer labelParts={[sentence, figure, saving]} className="gap-0.5">
      <Text size={14} tone="secondary">
        {sentence}
      </Text>
      <FittedText capacity={16} size={30} weight="bold">
        {figure}
      </FittedText>
      {saving !== undefined && (
        <Text size={14} weight="medium" tone="positive">
          {saving}
        </Text>
      )}
    </RowContainer>
  );
}
