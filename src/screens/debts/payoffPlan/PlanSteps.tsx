import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import type { PayoffOutcome } from '../../../engine/payoffPlan/comparePlans';
import { describeDebtEvent } from '../../shared/debts/describeDebtEvent';

const FOLDED_STEP_COUNT = 8;

export const PlanSteps = memo(function PlanSteps({ outcome }: { outcome: PayoffOutcome }) {
  const { t } = useTranslation();
  const [isUnfolded, setIsUnfolded] = useState(false);
  const { extras, debts } = outcome;
  if (extras.length === 0) return null;

  const debtsById = new Map(debts.map(({ debt }) => [debt.id, debt]));
  const shownExtras = isUnfolded ? extras : extras.slice(0, FOLDED_STEP_COUNT);
  return (
    <Card title={t('payoffPlan.steps.title')}>
      {shownExtras.map((extra, index) => (
        <View key={index} className="flex-row items-center gap-3">
          <View className="min-h-7 min-w-7 items-center justify-center rounded-full bg-inset">
            <Text size={13} weight="bold">
              {index + 1}
            </Text>
          </View>
          <Text size={14} className="flex-1">
            {describeDebtEvent(t, extra, debtsById.get(extra.debtId)!)}
          </Text>
        </View>
      ))}
      {shownExtras.length < extras.length && (
        <Button
          variant="text"
          label={t('payoffPlan.steps.showAll', { count: extras.length })}
          onPress={() => setIsUnfolded(true)}
        />
      )}
    </Card>
  );
});
