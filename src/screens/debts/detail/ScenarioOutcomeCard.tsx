import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FigureRow } from '../../../components/ui/FigureRow';
import { PressableCard } from '../../../components/ui/PressableCard';
import { joinLabelParts } from '../../../components/ui/RowContainer';
import { Text } from '../../../components/ui/Text';
import { getHorizonEnd } from '../../../domain/horizon';
import type { Scenario } from '../../../domain/records';
import { createContext } from '../../../engine/context';
import { getAmountOwed } from '../../../engine/debtInsights/balances';
import { findLongRunPayoff } from '../../../engine/debtInsights/longRun';
import { projectDebt } from '../../../engine/debts/projectDebt';
import { useFormat } from '../../../i18n/format';
import { useAppDispatch } from '../../../state/hooks';
import { viewChanged } from '../../../state/slices/viewSlice';
import { describePayoff } from '../../shared/debts/describePayoff';
import { getScenarioName } from '../../shared/scenarioName';
import type { DebtViewProps } from '../debtViewProps';
import { StatusLine } from '../StatusLine';
import { getInterestLabel } from './getInterestLabel';

interface ScenarioOutcomeCardProps extends DebtViewProps {
  /** Undefined for the baseline. */
  scenario: Scenario | undefined;
}

/** One debt's figures under `scenario`. Pressing it brings that scenario into view. */
export function ScenarioOutcomeCard({
  projection,
  debtProjection: { debt },
  scenario,
}: ScenarioOutcomeCardProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const dispatch = useAppDispatch();
  const { plan, today, end } = projection;
  const scenarioId = scenario?.id;
  const { outcome, longRun } = useMemo(() => {
    const context = createContext(plan, today, scenarioId);
    const projected = projectDebt(context, debt, end);
    return { outcome: projected, longRun: findLongRunPayoff(context, projected) };
  }, [plan, today, scenarioId, debt, end]);

  const name = getScenarioName(t, scenario);
  const badge = scenarioId === projection.scenarioId ? t('scenarios.inView') : undefined;
  const status = describePayoff(t, outcome.payoff, longRun?.date);
  const figures = [
    {
      label: t('debts.scenarios.inOneYear'),
      amount: getAmountOwed(outcome, getHorizonEnd(today, '1Y')),
    },
    { label: t('debts.scenarios.inFiveYears'), amount: getAmountOwed(outcome, end) },
    { label: getInterestLabel(t, outcome), amount: outcome.totalInterest },
  ].map(({ label, amount }) => ({ label, value: formatMoney(amount) }));
  const figureTexts = figures.flatMap(({ label, value }) => [label, value]);

  return (
    <PressableCard
      accessibilityLabel={joinLabelParts([
        name,
        status.sentence,
        ...status.details,
        ...figureTexts,
        badge,
      ])}
      className="gap-2 p-4"
      onPress={() => dispatch(viewChanged({ scenarioId }))}
    >
      <View className="flex-row items-center gap-2">
        <Text weight="medium" numberOfLines={2} className="flex-1">
          {name}
        </Text>
        {badge !== undefined && (
          <View className="rounded-full bg-scenario-tint px-2 py-0.5">
            <Text size={12} weight="medium" tone="scenario">
              {badge}
            </Text>
          </View>
        )}
      </View>
      <StatusLine {...status} />
      <FigureRow figures={figures} />
    </PressableCard>
  );
}
