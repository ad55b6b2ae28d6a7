import type { BudgetCard } from '../../engine/budgets/cards';
import type { Tone } from '../../theme/tokens';

const WARNING_PERCENT = 80;
const EARLY_PERIOD_DIVISOR = 4;
const MAX_EARLY_DAY_COUNT = 28;

export const STATUS_TONES = {
  nothingLogged: 'neutral',
  overspent: 'negative',
  usedUp: 'warning',
  endedUnder: 'positive',
  spendingFast: 'warning',
  onTrack: 'positive',
} as const satisfies Record<string, Tone>;

export function getBudgetStatus(card: BudgetCard): keyof typeof STATUS_TONES {
  if (card.spent === 0) return 'nothingLogged';
  if (card.remaining === 0) return 'usedUp';
  if (card.remaining < 0 || Number.isNaN(card.remaining)) return 'overspent';
  if (card.remainingDayCount === 0) return 'endedUnder';
  return card.projectedOver <= 0 ? 'onTrack' : 'spendingFast';
}

export function getProgressTone(spent: number, amount: number): Tone {
  if (spent * 100 <= amount * WARNING_PERCENT) return 'positive';
  return spent <= amount ? 'warning' : 'negative';
}

/** Tells whether too few days have elapsed for `card.projected` to be dependable. */
export function isEarlyInPeriod({ elapsedDayCount, dayCount }: BudgetCard): boolean {
  const earlyDayCount = Math.ceil(dayCount / EARLY_PERIOD_DIVISOR);
  return elapsedDayCount <= Math.min(earlyDayCount, MAX_EARLY_DAY_COUNT);
}
