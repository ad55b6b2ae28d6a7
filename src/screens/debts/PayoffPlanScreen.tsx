import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MoneyField } from '../../components/forms/MoneyField';
import { SaveBar } from '../../components/forms/SaveBar';
import { ScreenScroll } from '../../components/layout/screenContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { Text } from '../../components/ui/Text';
import { listPayoffCandidates } from '../../engine/payoffPlan/participants';
import { STRATEGIES, type Strategy } from '../../engine/payoffPlan/strategies';
import { useAppSelector } from '../../state/hooks';
import { selectProjection } from '../../state/selectors/forecastSelectors';
import { ComparisonCard } from './payoffPlan/ComparisonCard';
import { LargestExtraNotice } from './payoffPlan/LargestExtraNotice';
import { PlanChart } from './payoffPlan/PlanChart';
import { PlanHeadline } from './payoffPlan/PlanHeadline';
import { PlanOptionsCard } from './payoffPlan/PlanOptionsCard';
import { PlanSteps } from './payoffPlan/PlanSteps';
import { usePayoffForm } from './payoffPlan/usePayoffForm';
import { usePayoffResults } from './payoffPlan/usePayoffResults';
import { useSavePayoffPlan } from './payoffPlan/useSavePayoffPlan';

export function PayoffPlanScreen() {
  const { t } = useTranslation();
  // A saved scenario inherits only the baseline, so the plan starts from it whatever is in view.
  const projection = useAppSelector((state) => selectProjection(state, undefined));
  const { today } = projection;
  const candidates = listPayoffCandidates(projection);
  const form = usePayoffForm(
    candidates.map(({ debt }) => debt),
    today,
  );
  const [strategy, setStrategy] = useState<Strategy>('avalanche');
  const { isValid, results } = usePayoffResults(projection, form, strategy);
  const savePlan = useSavePayoffPlan(projection, strategy);
  const header = { title: t('payoffPlan.title'), subtitle: t('payoffPlan.subtitle') };

  if (candidates.length === 0) {
    return (
      <StackScreen {...header}>
        <EmptyState
          icon="rocket-outline"
          title={t('payoffPlan.emptyTitle')}
          message={t('payoffPlan.emptyMessage')}
        />
      </StackScreen>
    );
  }

  return (
    <StackScreen
      {...header}
      footer={<SaveBar form={form} saveLabel={t('payoffPlan.save')} onSave={savePlan} />}
    >
      <ScreenScroll>
        <Card>
          <View className="min-h-24 justify-center">
            {results && (
              <PlanHeadline
                {...results}
                includesAllDebts={results.debtIds.length === candidates.length}
              />
            )}
            {!results && !isValid && <Text tone="secondary">{t('payoffPlan.incomplete')}</Text>}
          </View>
          <MoneyField form={form} name="monthlyExtra" label={t('payoffPlan.extra')} />
          {results && <LargestExtraNotice form={form} {...results} />}
        </Card>
        <PlanOptionsCard form={form} candidates={candidates} today={today} />
        <SegmentedControl
          label={t('payoffPlan.strategy')}
          options={STRATEGIES.map((value) => ({ value, label: t(`payoffPlan.methods.${value}`) }))}
          value={strategy}
          onChange={setStrategy}
        />
        <Text size={13} tone="secondary" className="-mt-1 px-1">
          {t(`payoffPlan.strategyHints.${strategy}`)}
        </Text>
        {results && (
          <>
            <ComparisonCard comparison={results.comparison} strategy={results.strategy} />
            <PlanChart comparison={results.comparison} today={today} />
            <PlanSteps outcome={results.comparison[results.strategy]} />
          </>
        )}
      </ScreenScroll>
    </StackScreen>
  );
}
