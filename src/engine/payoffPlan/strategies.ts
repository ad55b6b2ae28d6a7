import { MAX_DAY } from '../../domain/day';
import { ExactDecimal } from '../../domain/money';
import { compareIds } from '../../domain/ordering';
import type { Participant } from './participants';
import type { PlannedDebt } from './plannedDebt';

export const STRATEGIES = ['snowball', 'avalanche'] as const;
export type Strategy = (typeof STRATEGIES)[number];

/** Ranks by smallest balance for a snowball, and by highest rate for an avalanche. */
export function rankParticipants(participants: readonly Participant[], strategy: Strategy) {
  return participants.slice().sort((first, second) => {
    const byBalance = first.rankedBalance - second.rankedBalance;
    const byRate = new ExactDecimal(second.debt.apr).comparedTo(first.debt.apr);
    const order = strategy === 'snowball' ? byBalance || byRate : byRate || byBalance;
    return order || compareIds(first.debt, second.debt);
  });
}

function getNextFreePeriodEnd({ participant, paymentDate = MAX_DAY }: PlannedDebt): number {
  if (participant.debt.apr === '0') return MAX_DAY;
  return participant.lastFreeDays.find((day) => day >= paymentDate) ?? MAX_DAY;
}

function sortByFreePeriodEnd(rankedDebts: readonly PlannedDebt[]): PlannedDebt[] {
  return rankedDebts
    .map((debt, rank) => ({ debt, rank, end: getNextFreePeriodEnd(debt) }))
    .sort((first, second) => first.end - second.end || first.rank - second.rank)
    .map(({ debt }) => debt);
}

/**
 * Divides one month's `budget` between `rankedDebts`. An avalanche pays a balance that bears no
 * interest only when nothing else is owed, and then by the earliest end of a free period.
 */
export function allocateBudget(
  rankedDebts: readonly PlannedDebt[],
  budget: number,
  strategy: Strategy,
) {
  const amounts = new Map<PlannedDebt, number>();
  let unallocated = budget;

  function fillDebts(debts: readonly PlannedDebt[], limit: 'capacity' | 'bearingCapacity'): void {
    for (let index = 0; index < debts.length && unallocated > 0; index++) {
      const debt = debts[index]!;
      const allocated = amounts.get(debt) ?? 0;
      const amount = Math.min(unallocated, debt[limit] - allocated);
      if (amount > 0) amounts.set(debt, allocated + amount);
      unallocated -= amount;
    }
  }

  fillDebts(rankedDebts, strategy === 'snowball' ? 'capacity' : 'bearingCapacity');
  if (unallocated > 0) fillDebts(sortByFreePeriodEnd(rankedDebts), 'capacity');
  return { amounts, unallocated };
}
