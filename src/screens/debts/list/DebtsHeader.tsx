import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { FigureRow } from '../../../components/ui/FigureRow';
import { ListRow } from '../../../components/ui/ListRow';
import { sumAmountsOwed, sumPaymentsWithinMonth } from '../../../engine/debtInsights/balances';
import { listPayoffCandidates } from '../../../engine/payoffPlan/participants';
import type { Projection } from '../../../engine/projectPlan';
import { useFormat } from '../../../i18n/format';
import { getDebtFreeDate } from '../../../state/selectors/debtSelectors';
import { HeadlineBalance } from '../../../components/ui/HeadlineBalance';
import { ViewedScenarioPicker } from '../../shared/viewSelection/viewPickers';
import { useDebtFreeFormatter } from '../useDebtFreeFormatter';

export const DebtsHeader = memo(function DebtsHeader({ projection }: { projection: Projection }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const formatDebtFree = useDebtFreeFormatter();
  const navigation = useNavigation();
  const { debts, today } = projection;
  const debtFreeDate = getDebtFreeDate(projection);

  return (
    <View className="mb-1 gap-3">
      {projection.plan.scenarios.length > 0 && <ViewedScenarioPicker />}
      <Card>
        <HeadlineBalance label={t('debts.totalOwed')} balance={sumAmountsOwed(debts, today)} />
        <FigureRow
          figures={[
            {
              label: t('debts.nextPayments'),
              value: formatMoney(sumPaymentsWithinMonth(debts, today)),
            },
            {
              label: t('debts.debtFree'),
              value: debtFreeDate === today ? t('debts.alreadyFree') : formatDebtFree(debtFreeDate),
            },
          ]}
        />
        {listPayoffCandidates(projection).length > 0 && (
          <View className="-mb-1 border-t border-border pt-2">
            <ListRow
              isFlat
              icon="rocket-outline"
              title={t('payoffPlan.title')}
              subtitle={t('payoffPlan.invitation')}
              onPress={() => navigation.navigate('PayoffPlan')}
            />
          </View>
        )}
      </Card>
    </View>
  );
});
