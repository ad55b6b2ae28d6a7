import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ChartData } from '../../../components/charts/chartData';
import { LineChart } from '../../../components/charts/LineChart';
import { Card } from '../../../components/ui/Card';
import { Chip } from '../../../components/ui/Chip';
import { getAmountOwed } from '../../../engine/debtInsights/balances';
import { getFinalPayoffDate } from '../../../engine/debts/payoff';
import { getLongRunPayoff } from '../../../state/selectors/debtSelectors';
import { describePayoff } from '../../shared/debts/describePayoff';
import { HeadlineBalance } from '../../../components/ui/HeadlineBalance';
import { ViewedScenarioPicker } from '../../shared/viewSelection/viewPickers';
import { getChartRange } from '../chartRange';
import type { DebtViewProps } from '../debtViewProps';
import { StatusLine } from '../StatusLine';
import { DebtTiles } from './DebtTiles';

function useChartData({ projection, debtProjection }: DebtViewProps): ChartData {
  const { t } = useTranslation();
  return useMemo(() => {
    const { start, balances } = debtProjection;
    return {
      range: getChartRange(
        { first: start, last: projection.end },
        getFinalPayoffDate(debtProjection.payoff),
      ),
      series: [{ label: t('debts.detail.chartSeries'), tone: 'positive', start, values: balances }],
    };
  }, [projection, debtProjection, t]);
}

export function DebtOverview(view: DebtViewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const chartData = useChartData(view);
  const { projection, debtProjection } = view;
  const { debt, start, payoff, balances } = debtProjection;
  const amount = getAmountOwed(debtProjection, projection.today);
  const status = describePayoff(t, payoff, getLongRunPayoff(projection, debtProjection)?.date);
  const labelKey = start > projection.today ? 'debts.detail.owedOn' : 'debts.detail.owedToday';

  return (
    <View className="gap-3">
      {projection.plan.scenarios.length > 0 && <ViewedScenarioPicker />}
      <Card>
        <View className="flex-row items-center gap-2">
          <HeadlineBalance label={t(labelKey, { date: start })} balance={amount} />
          <Chip
            icon="refresh-outline"
            label={t('checkIn.updateShort')}
            accessibilityLabel={t('checkIn.update')}
            onPress={() =>
              navigation.navigate('DebtEditor', { debtId: debt.id, isNewBalance: true })
            }
          />
        </View>
        <StatusLine {...status} />
        {balances.some((balance) => balance > 0) && (
          <LineChart
            data={chartData}
            height={160}
            summary={t('debts.detail.chartSummary', { amount, payoff: status.sentence })}
          />
        )}
      </Card>
      <DebtTiles {...view} />
    </View>
  );
}
