import type { TFunction } from 'i18next';
import { MEAN_MONTH_LENGTH, type Day } from '../../../domain/day';
import { getEndBalance, getFinalPayoffDate, type Payoff } from '../../../engine/debts/payoff';
import type { Tone } from '../../../theme/tokens';

/** Longer gaps between dates are rounded to months. */
const MAX_GAP_IN_DAYS = 58;

/** How a figure changes. `tone` is positive for a change for the better. */
export interface Difference {
  text: string;
  tone: Tone;
}

function getChangeTone(isBetter: boolean): Tone {
  return isBetter ? 'positive' : 'negative';
}

function describeNoChange(t: TFunction): Difference {
  return { text: t('compare.difference.same'), tone: 'neutral' };
}

/** `better` names the direction of a change for the better. */
export function describeAmountChange(
  t: TFunction,
  amount: number,
  better: 'higher' | 'lower',
): Difference | undefined {
  if (!Number.isSafeInteger(amount)) return undefined;
  if (amount === 0) return describeNoChange(t);
  return {
    text: t('compare.difference.amount', { amount }),
    tone: getChangeTone(better === 'higher' ? amount > 0 : amount < 0),
  };
}

function describeDateChange(
  t: TFunction,
  dayCount: number,
  better: 'sooner' | 'later',
): Difference {
  if (dayCount === 0) return describeNoChange(t);
  const direction = dayCount < 0 ? 'sooner' : 'later';
  const gap = Math.abs(dayCount);
  const duration =
    gap <= MAX_GAP_IN_DAYS
      ? t('compare.difference.days', { count: gap })
      : t('compare.difference.months', { count: Math.round(gap / MEAN_MONTH_LENGTH) });
  return {
    text: t(`compare.difference.${direction}`, { duration }),
    tone: getChangeTone(direction === better),
  };
}

/** Compares two first days short, each undefined if there is none. */
export function describeShortChange(
  t: TFunction,
  from: Day | undefined,
  to: Day | undefined,
): Difference {
  if (from === to) return describeNoChange(t);
  if (from === undefined) return { text: t('compare.difference.goesShort'), tone: 'negative' };
  if (to === undefined) return { text: t('compare.difference.avoidsShort'), tone: 'positive' };
  return describeDateChange(t, to - from, 'later');
}

/** Compares the final payoff dates, or failing that what is owed in five years. */
export function describePayoffChange(
  t: TFunction,
  from: Payoff,
  to: Payoff,
): Difference | undefined {
  if (from.status === 'tooLarge' || to.status === 'tooLarge') return undefined;
  const fromDate = getFinalPayoffDate(from);
  const toDate = getFinalPayoffDate(to);
  if (fromDate !== undefined && toDate !== undefined) {
    return describeDateChange(t, toDate - fromDate, 'sooner');
  }
  const amount = getEndBalance(to) - getEndBalance(from);
  if (amount !== 0) {
    return { text: t('compare.difference.owed', { amount }), tone: getChangeTone(amount < 0) };
  }
  return fromDate === toDate ? describeNoChange(t) : undefined;
}
