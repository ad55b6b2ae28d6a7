import { getLaterDay, MAX_DAY, type Day } from '../../domain/day';
import type { Money } from '../../domain/money';
import type { Debt } from '../../domain/records';
import type { ForecastContext } from '../context';
import { sumTotalInterest } from '../debtInsights/balances';
import { getLongRunEnd } from '../debtInsights/longRun';
import { getFinalPayoffDate } from '../debts/payoff';
import type { DebtProjection } from '../debts/projectDebt';
import { compareIds } from '../../domain/ordering';
import { buildPayoffSchedule, type PayoffSchedule } from './buildPayoffSchedule';
import { createPayoffScope } from './participants';
import { STRATEGIES } from './strategies';

export const PAYOFF_METHODS = ['minimums', ...STRATEGIES] as const;
export type PayoffMethod = (typeof PAYOFF_METHODS)[number];

/** The result of one method over 50 years. `debts` are in the order in which they clear. */
export interface PayoffOutcome extends PayoffSchedule {
  /** Undefined if any debt is still owed after 50 years. */
  readonly debtFreeDate: Day | undefined;
  readonly totalInterest: Money;
}

export type PayoffComparison = Readonly<Record<PayoffMethod, PayoffOutcome>>;

function summariseSchedule({ extras, debts }: PayoffSchedule, today: Day): PayoffOutcome {
  const getClearDate = (debt: DebtProjection) => getFinalPayoffDate(debt.payoff) ?? MAX_DAY;
  const lastDate = debts.map(getClearDate).reduce(getLaterDay, today);
  return {
    extras,
    debts: debts
      .slice()
      .sort((a, b) => getClearDate(a) - getClearDate(b) || compareIds(a.debt, b.debt)),
    debtFreeDate: lastDate === MAX_DAY ? undefined : lastDate,
    totalInterest: sumTotalInterest(debts),
  };
}

/** Projects `debts` as they stand, and under each strategy with `monthlyExtra` from `start`. */
export function comparePlans(
  context: ForecastContext,
  debts: readonly Debt[],
  start: Day,
  monthlyExtra: Money,
): PayoffComparison {
  const { today } = context;
  const scope = createPayoffScope(context, debts, { first: start, last: getLongRunEnd(today) });
  const baselines = scope.participants.map(({ baseline }) => baseline);
  return {
    minimums: summariseSchedule({ extras: [], debts: baselines }, today),
    snowball: summariseSchedule(buildPayoffSchedule(scope, 'snowball', monthlyExtra), today),
    avalanche: summariseSchedule(buildPayoffSchedule(scope, 'avalanche', monthlyExtra), today),
  };
}
