import type { TFunction } from 'i18next';
import { getDayParts, type Day } from '../../../domain/day';
import { isOwedAtEnd, type Payoff } from '../../../engine/debts/payoff';
import type { Tone } from '../../../theme/tokens';

interface PayoffDescription {
  /** For use under a label such as "Payoff date": "15 Sept 2029". It can wrap over lines. */
  value: string;
  /** The same status, for use without a label: "Paid off on 15 Sept 2029". */
  sentence: string;
  /** The lines to show beside "Not paid off within 5 years"; otherwise empty. */
  details: string[];
  tone: Tone;
}

function describeDates(t: TFunction, payoff: Payoff & { date: Day }): string {
  const { date } = payoff;
  if (payoff.status === 'paidOff') return t('debtSummaries.payoff.date', { date });
  const { clearedAgainDate, endBalance } = payoff;
  return clearedAgainDate === undefined
    ? t('debtSummaries.payoff.owesAgain', { date, amount: endBalance })
    : t('debtSummaries.payoff.clearsAgain', { date, clearedAgainDate });
}

/** Describes a five-year payoff status. `longRunDate` is the payoff date beyond those five years. */
export function describePayoff(t: TFunction, payoff: Payoff, longRunDate?: Day): PayoffDescription {
  if (payoff.date !== undefined) {
    const value = describeDates(t, payoff);
    const sentence = t('debtSummaries.payoff.paidOff', { dates: value });
    return { value, sentence, details: [], tone: isOwedAtEnd(payoff) ? 'warning' : 'positive' };
  }

  const isClear = payoff.status === 'nothingOwed';
  const value = t(`debtSummaries.payoff.${isClear ? 'nothingOwed' : 'notPaidOff'}`);
  if (isClear) return { value, sentence: value, details: [], tone: 'positive' };
  if (payoff.status !== 'notPaidOff') {
    return {
      value,
      sentence: value,
      details: [t('debtSummaries.payoff.tooLarge')],
      tone: 'negative',
    };
  }
  const details: string[] = [t('debtSummaries.payoff.endBalance', { amount: payoff.endBalance })];
  if (longRunDate !== undefined) {
    details.push(t('debtSummaries.payoff.longRun', { year: getDayParts(longRunDate).year }));
  }
  return { value, sentence: value, details, tone: 'warning' };
}
