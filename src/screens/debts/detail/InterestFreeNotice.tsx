import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import {
  findClearingPayment,
  type UnpaidFreePurchase,
} from '../../../engine/debtInsights/interestFree';
import type { DebtViewProps } from '../debtViewProps';

export const InterestFreeNotice = memo(function InterestFreeNotice(
  props: DebtViewProps & UnpaidFreePurchase,
) {
  const { projection, debtProjection, purchase, lastFreeDay, remaining } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { debt } = debtProjection;
  const clearing = findClearingPayment(projection, debtProjection, purchase, lastFreeDay);
  const name = purchase.note ?? t('debts.notices.unnamedPurchase', { amount: purchase.amount });
  const remainder = t('debts.notices.freeRemainder', { amount: remaining, name, rate: debt.apr });
  const advice = clearing
    ? t('debts.notices.clearingPayment', {
        extra: clearing.extra.amount,
        date: clearing.extra.date,
        payment: clearing.firstPayment,
      })
    : t('debts.notices.noPaymentLeft');

  return (
    <Notice
      tone="warning"
      icon="timer-outline"
      title={t('debts.notices.freeEndTitle', { date: lastFreeDay })}
      message={`${remainder} ${advice}`}
    >
      {clearing && (
        <Button
          variant="secondary"
          label={t('debts.notices.addClearingPayment', { amount: clearing.extra.amount })}
          onPress={() =>
            navigation.navigate('DebtEventEditor', {
              debtId: debt.id,
              scenarioId: projection.scenarioId,
              initialFields: clearing.extra,
            })
          }
        />
      )}
    </Notice>
  );
});
