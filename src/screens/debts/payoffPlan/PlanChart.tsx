import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { LineChart } from '../../../components/charts/LineChart';
import { Card } from '../../../components/ui/Card';
import { getLaterDay, type Day } from '../../../domain/day';
import { sumDailyBalances } from '../../../engine/debtInsights/balances';
import { getLongRunEnd } from '../../../engine/debtInsights/longRun';
import { PAYOFF_METHODS, type PayoffComparison } from '../../../engine/payoffPlan/comparePlans';
import { getChartRange } from '../chartRange';
import { useDebtFreeFormatter } from '../useDebtFreeFormatter';
import { METHOD_TONES } from './methodTones';

interface PlanChartProps {
  comparison: PayoffComparison;
  today: Day;
}

/** The total owed under each method, until both strategies have cleared it. */
export const PlanChart = memo(function PlanChart({ comparison, today }: PlanChartProps) {
  const { t } = useTranslation();
  const formatDebtFree = useDebtFreeFormatter();
  const { minimums, snowball, avalanche } = comparison;
  const last = getLongRunEnd(today);
  const laterPayoffDate = getLaterDay(
    snowball.debtFreeDate ?? last,
    avalanche.debtFreeDate ?? last,
  );
  const range = getChartRange({ first: today, last }, laterPayoffDate);
  const series = PAYOFF_METHODS.map((method) => ({
    label: t(`payoffPlan.methods.${method}`),
    tone: METHOD_TONES[method],
    start: today,
    values: sumDailyBalances(comparison[method].debts, range),
  })).reverse();

  return (
    <Card title={t('payoffPlan.chart.title')}>
      <LineChart
        data={{ range, series }}
        summary={t('payoffPlan.chart.summary', {
          minimums: formatDebtFree(minimums.debtFreeDate),
          snowball: formatDebtFree(snowball.debtFreeDate),
          avalanche: formatDebtFree(avalanche.debtFreeDate),
        })}
      />
    </Card>
  );
});
