import { useTranslation } from 'react-i18next';
import type { Day } from '../../domain/day';
import { useFormat } from '../../i18n/format';

/** Returns a formatter for the month of a long-run payoff date. Undefined is beyond 50 years. */
export function useDebtFreeFormatter(): (date: Day | undefined) => string {
  const { t } = useTranslation();
  const { formatMonth } = useFormat();
  return (date) => (date === undefined ? t('debts.beyondLongRun') : formatMonth(date));
}
