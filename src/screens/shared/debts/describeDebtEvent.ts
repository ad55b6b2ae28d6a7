import type { TFunction } from 'i18next';
import type { IconName } from '../../../components/ui/Icon';
import { getEffectiveDate } from '../../../domain/debts/debtDates';
import type { Debt, DebtEvent } from '../../../domain/records';
import type { Tone } from '../../../theme/tokens';

export const DEBT_EVENT_STYLES: Record<DebtEvent['type'], { icon: IconName; tone: Tone }> = {
  purchase: { icon: 'bag-handle-outline', tone: 'negative' },
  fee: { icon: 'receipt-outline', tone: 'warning' },
  extra_payment: { icon: 'trending-down-outline', tone: 'positive' },
  limit_change: { icon: 'speedometer-outline', tone: 'transfer' },
};

/** Describes `event` as a sentence that names its debt. An extra is dated on the day it is taken. */
export function describeDebtEvent(t: TFunction, event: DebtEvent, debt: Debt): string {
  const { type, amount, interestFreeUntil, until } = event;
  const values = { name: debt.name, amount, date: getEffectiveDate(debt, event) };
  if (interestFreeUntil !== undefined) {
    return t('debtSummaries.event.freePurchase', { ...values, until: interestFreeUntil });
  }
  if (until !== undefined) return t('debtSummaries.event.monthlyExtraUntil', { ...values, until });
  return t(`debtSummaries.event.${event.repeatMonthly ? 'monthlyExtra' : type}`, values);
}
