import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { FittedText } from '../../../components/ui/FittedText';
import { RowContainer } from '../../../components/ui/RowContainer';
import { Text } from '../../../components/ui/Text';
import { getFinalPayoffDate } from '../../../engine/debts/payoff';
import {
  PAYOFF_METHODS,
  type PayoffComparison,
  type PayoffMethod,
  type PayoffOutcome,
} from '../../../engine/payoffPlan/comparePlans';
import type { Strategy } from '../../../engine/payoffPlan/strategies';
import { useFormat } from '../../../i18n/format';
import { useThemeColors } from '../../../theme/theme';
import { useDebtFreeFormatter } from '../useDebtFreeFormatter';
import { METHOD_TONES } from './methodTones';

const MAX_COLUMN_FONT_SCALE = 1.3;
const CAPTION_PROPS = {
  size: 12,
  tone: 'secondary',
  maxFontSizeMultiplier: MAX_COLUMN_FONT_SCALE,
} as const;

interface MethodColumnProps {
  method: PayoffMethod;
  outcome: PayoffOutcome;
  isChosen: boolean;
}

function MethodColumn({ method, outcome, isChosen }: MethodColumnProps) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const formatDebtFree = useDebtFreeFormatter();
  const tone = METHOD_TONES[method];
  const title = t(`payoffPlan.methods.${method}`);
  const figures = [
    { label: t('payoffPlan.comparison.debtFree'), value: formatDebtFree(outcome.debtFreeDate) },
    {
      label: t('payoffPlan.comparison.interest'),
      value: useFormat().formatMoney(outcome.totalInterest),
    },
  ];
  const order = outcome.debts.map((each, index) => ({
    label: t('payoffPlan.comparison.position', { position: index + 1, name: each.debt.name }),
    value: formatDebtFree(getFinalPayoffDate(each.payoff)),
  }));

  return (
    <RowContainer
      labelParts={[title, ...[...figures, ...order].flatMap(({ label, value }) => [label, value])]}
      className="flex-1 gap-2 rounded-control p-2"
      style={isChosen ? { backgroundColor: colors[`${tone}-tint`] } : undefined}
    >
      <FittedText capacity={13} size={13} weight="bold" tone={tone}>
        {title}
      </FittedText>
      {figures.map(({ label, value }) => (
        <View key={label}>
          <Text {...CAPTION_PROPS}>{label}</Text>
          <FittedText capacity={10} weight="bold">
            {value}
          </FittedText>
        </View>
      ))}
      <View className="h-px bg-border" />
      {order.map(({ label, value }) => (
        <View key={label}>
          <Text {...CAPTION_PROPS} tone="primary" weight="medium" numberOfLines={2}>
            {label}
          </Text>
          <Text {...CAPTION_PROPS}>{value}</Text>
        </View>
      ))}
    </RowContainer>
  );
}

interface ComparisonCardProps {
  comparison: PayoffComparison;
  strategy: Strategy;
}

export const ComparisonCard = memo(function ComparisonCard({
  comparison,
  strategy,
}: ComparisonCardProps) {
  const { t } = useTranslation();
  return (
    <Card title={t('payoffPlan.comparison.title')}>
      <View className="-mx-2 -mb-2 flex-row">
        {PAYOFF_METHODS.map((method) => (
          <MethodColumn
            key={method}
            method={method}
            outcome={comparison[method]}
            isChosen={method === strategy}
          />
        ))}
      </View>
      {comparison.minimums.debtFreeDate === undefined && (
        <Text size={13} tone="secondary">
          {t('payoffPlan.comparison.longRunNote')}
        </Text>
      )}
    </Card>
  );
});
