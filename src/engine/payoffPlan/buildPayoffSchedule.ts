import { compareDates } from '../../domain/ordering';
import type { DebtEvent } from '../../domain/records';
import type { DebtProjection } from '../debts/projectDebt';
import type { PayoffScope } from './participants';
import { PlannedDebt } from './plannedDebt';
import { allocateBudget, rankParticipants, type Strategy } from './strategies';

export interface PayoffSchedule {
  /** In date order, with empty ids. */
  readonly extras: readonly DebtEvent[];
  /** Each participant with `extras` applied. */
  readonly debts: readonly DebtProjection[];
}

/**
 * Spends `monthlyExtra` and the payments of cleared debts, each month, as `strategy` directs.
 * `largestExtraUsed` is the most of `monthlyExtra` that any month spends.
 */
export function buildPayoffSchedule(
  scope: PayoffScope,
  strategy: Strategy,
  monthlyExtra: number,
): PayoffSchedule & { readonly largestExtraUsed: number } {
  const debts = rankParticipants(scope.participants, strategy).map(
    (participant) => new PlannedDebt(scope, participant),
  );
  let largestExtraUsed = 0;
  for (let monthIndex = 0; debts.some((debt) => debt.hasPaymentsLeft()); monthIndex++) {
    debts.forEach((debt) => debt.enterMonth(monthIndex));
    const budget = debts.reduce((total, debt) => total + debt.freedPayment, monthlyExtra);
    const { amounts, unallocated } = allocateBudget(debts, budget, strategy);
    debts.forEach((debt) => debt.payExtra(amounts.get(debt) ?? 0));
    largestExtraUsed = Math.max(largestExtraUsed, monthlyExtra - unallocated);
  }
  return {
    extras: debts.flatMap((debt) => debt.listExtras()).sort(compareDates),
    debts: debts.map((debt) => debt.projection),
    largestExtraUsed,
  };
}
