import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LineChart } from '../../../components/charts/LineChart';
import { Card } from '../../../components/ui/Card';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import type { Day } from '../../../domain/day';
import { HORIZONS } from '../../../domain/horizon';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { selectComparison } from '../../../state/selectors/comparisonSelectors';
import { selectCallouts, selectForecastView } from '../../../state/selectors/forecastSelectors';
import { selectHorizon } from '../../../state/selectors/viewSelectors';
import { viewChanged } from '../../../state/slices/viewSlice';
import { UpdateBalanceButton } from '../../checkIn/UpdateBalanceButton';
import { buildChartData, describeChart } from '../forecastChart';
import { TodayBalance } from './TodayBalance';

interface ChartCardProps {
  onOpenDay(day: Day): void;
}

function ForecastChart({ onOpenDay }: ChartCardProps) {
  const { t } = useTranslation();
  const view = useAppSelector(selectForecastView);
  const horizon = useAppSelector(selectHorizon);
  const comparison = useAppSelector(selectComparison);
  const lowPoint = useAppSelector(selectCallouts).lowest.expected;
  const chart = useMemo(() => {
    // There is no low point if the horizon ends before the first account starts.
    if (!lowPoint) return undefined;
    const source = { view, horizon, comparison, lowPoint };
    return { data: buildChartData(t, source), summary: describeChart(t, source) };
  }, [t, view, horizon, comparison, lowPoint]);
  return chart && <LineChart {...chart} onSelectDay={onOpenDay} />;
}

function HorizonChips() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <ChipGroup
      isStretched
      label={t('forecast.horizon')}
      options={HORIZONS.map((value) => ({
        value,
        label: value,
        accessibilityLabel: t(`common.horizons.${value}`),
      }))}
      value={useAppSelector(selectHorizon)}
      onChange={(horizon) => dispatch(viewChanged({ horizon }))}
    />
  );
}

export function ChartCard({ onOpenDay }: ChartCardProps) {
  return (
    <Card className="gap-1 px-4 pb-1.5 pt-3">
      <View className="flex-row items-center gap-2">
        <TodayBalance />
        <UpdateBalanceButton />
      </View>
      <ForecastChart onOpenDay={onOpenDay} />
      <View className="-mx-2">
        <HorizonChips />
      </View>
    </Card>
  );
}
