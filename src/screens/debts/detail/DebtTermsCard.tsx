import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/ui/Card';
import { ValueRow } from '../../../components/ui/ValueRow';
import { MAX_MONTH_LENGTH } from '../../../domain/day';
import { getPaymentRule } from '../../../domain/debts/debtTerms';
import { findById } from '../../../domain/plan';
import type { Debt } from '../../../domain/records';
import { getCreditLimit } from '../../../engine/debts/terms';
import { useFormat } from '../../../i18n/format';
import type { DebtViewProps } from '../debtViewProps';

function describeMinimum(t: TFunction, debt: Debt): string {
  const { minFixed: fixed = 0, minPercent: percent = '0', minFloor: floor = 0 } = debt;
  return t(`debts.terms.rules.${getPaymentRule(debt)}`, { fixed, percent, floor });
}

export function DebtTermsCard({ projection, debtProjection: { debt } }: DebtViewProps) {
  const { t } = useTranslation();
  const { formatMoney, formatRate } = useFormat();
  const account = findById(projection.plan.accounts, debt.accountId);
  const limit = getCreditLimit(debt, projection.eventsByDebt.get(debt.id) ?? [], projection.today);
  const dayKey = debt.paymentDay === MAX_MONTH_LENGTH ? 'lastDay' : 'dayOfMonth';
  return (
    <Card title={t('debts.terms.title')} className="mt-3 gap-3 p-4">
      <ValueRow title={t('debts.terms.type')} value={t(`debts.types.${debt.type}`)} />
      <ValueRow title={t('debts.terms.rate')} value={formatRate(debt.apr)} />
      <ValueRow title={t('debts.terms.minimum')} value={describeMinimum(t, debt)} />
      <ValueRow
        title={t('debts.terms.paymentDay')}
        value={t(`debts.terms.${dayKey}`, { day: debt.paymentDay })}
      />
      <ValueRow title={t('common.paidFrom')} value={account?.name ?? t('debts.terms.noAccount')} />
      {limit !== undefined && (
        <ValueRow title={t('debts.terms.limit')} value={formatMoney(limit)} />
      )}
      <ValueRow
        title={t('debts.terms.storedBalance')}
        value={t('debts.terms.amountOnDate', { amount: debt.balance, date: debt.balanceDate })}
      />
    </Card>
  );
}
