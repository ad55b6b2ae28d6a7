import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MiniChart } from '../../../components/charts/MiniChart';
import { IconCircle } from '../../../components/ui/IconCircle';
import { PressableCard } from '../../../components/ui/PressableCard';
import { RowBody } from '../../../components/ui/RowBody';
import { joinLabelParts } from '../../../components/ui/RowContainer';
import { getAmountOwed } from '../../../engine/debtInsights/balances';
import { listDebtWarnings } from '../../../engine/debtInsights/warnings';
import { useFormat } from '../../../i18n/format';
import { getLongRunPayoff } from '../../../state/selectors/debtSelectors';
import { describePayoff } from '../../shared/debts/describePayoff';
import { DEBT_STYLES } from '../debtStyles';
import type { DebtViewProps } from '../debtViewProps';
import { describeDebtType } from '../describeDebtType';
import { StatusLine } from '../StatusLine';

export const DebtCard = memo(function DebtCard({ projection, debtProjection }: DebtViewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { debt, start, balances, payoff } = debtProjection;
  const style = DEBT_STYLES[debt.type];
  const owed = useFormat().formatMoney(getAmountOwed(debtProjection, projection.today));
  const asOf = start > projection.today ? t('debts.asOf', { date: start }) : undefined;
  const terms = describeDebtType(t, debt);
  const status = describePayoff(t, payoff, getLongRunPayoff(projection, debtProjection)?.date);
  const warnings = listDebtWarnings(projection, debtProjection).map(({ kind }) =>
    t(`debts.warnings.${kind}`),
  );
  const labelParts = [
    debt.name,
    terms,
    owed,
    asOf,
    status.sentence,
    ...status.details,
    ...warnings,
  ];

  return (
    <PressableCard
      accessibilityLabel={joinLabelParts(labelParts)}
      onPress={() => navigation.navigate('DebtDetail', { debtId: debt.id })}
    >
      <View className="flex-row items-center gap-3">
        <IconCircle {...style} />
        <RowBody title={debt.name} subtitle={terms} value={owed} valueCaption={asOf} />
      </View>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <StatusLine {...status} />
        </View>
        <View className="w-[28%]">
          <MiniChart
            start={start}
            values={balances}
            last={projection.end}
            tone={style.tone}
            height={40}
          />
        </View>
      </View>
      {warnings.map((warning) => (
        <StatusLine key={warning} sentence={warning} tone="negative" />
      ))}
    </PressableCard>
  );
});
