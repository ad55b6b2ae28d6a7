import { addDays, type Day } from '../../domain/day';
import { MAX_MONEY, toMoney, type Money } from '../../domain/money';
import type { Debt } from '../../domain/records';
import { findLargestInteger } from '../math/bisect';
import { hasPayingAccount } from '../debtInsights/warnings';
import type { Projection } from '../projectPlan';
import { buildPayoffSchedule } from './buildPayoffSchedule';
import { createPayoffScope } from './participants';
import {
  createPayerProjector,
  findFirstShortfall,
  type PayerLine,
  type Shortfall,
} from './shortfall';
import type { Strategy } from './strategies';

export type LargestExtra =
  /** No projected account pays `debt`, so the forecast sets no limit. */
  | { readonly status: 'noAccount'; readonly debt: Debt }
  /** An account goes short with no extra at all. */
  | { readonly status: 'short'; readonly shortfall: Shortfall }
  /** `limited`: one minor unit more goes short. `clearsAll`: more would not be spent. */
  | { readonly status: 'limited' | 'clearsAll'; readonly amount: Money };

interface Trial {
  readonly amount: number;
  readonly lines: readonly PayerLine[];
  readonly shortfall: Shortfall | undefined;
}

const MAX_INTERPOLATION_COUNT = 20;

/** Guesses the extra at which the first day goes short, as if each balance were linear in it. */
function interpolateLimit(accepted: Trial, rejected: Trial): number {
  let fraction = 1;
  rejected.lines.forEach(({ balances, threshold }, lineIndex) => {
    const acceptedBalances = accepted.lines[lineIndex]!.balances;
    for (let index = 0, { length } = balances; index < length; index++) {
      if (balances[index]! >= threshold) continue;
      const upper = acceptedBalances[index]!;
      const dayFraction = (upper - threshold) / (upper - balances[index]!);
      if (dayFraction < fraction) fraction = dayFraction;
    }
  });
  return accepted.amount + Math.max(1, Math.floor((rejected.amount - accepted.amount) * fraction));
}

/** Each trial builds a whole plan, and interpolation needs far fewer of them than bisection. */
function searchLimit(runTrial: (amount: number) => Trial, lowest: Trial, highest: Trial): number {
  let accepted = lowest;
  let rejected = highest;
  for (let count = 0; count < MAX_INTERPOLATION_COUNT; count++) {
    if (rejected.amount - accepted.amount === 1) break;
    const trial = runTrial(interpolateLimit(accepted, rejected));
    if (trial.shortfall) rejected = trial;
    else accepted = trial;
  }
  return findLargestInteger(
    accepted.amount,
    rejected.amount - 1,
    (amount) => !runTrial(amount).shortfall,
  );
}

/** Finds the largest monthly extra with which no paying account goes short within five years. */
export function findLargestExtra(
  projection: Projection,
  debts: readonly Debt[],
  start: Day,
  strategy: Strategy,
): LargestExtra {
  const unpaidDebt = debts.find((debt) => !hasPayingAccount(projection, debt));
  if (unpaidDebt) return { status: 'noAccount', debt: unpaidDebt };

  // The plan's last month must be whole, since its payments share one budget.
  const last = addDays(projection.end, 31);
  const scope = createPayoffScope(projection, debts, { first: start, last });
  const projectPayers = createPayerProjector(projection, debts, start);
  function runTrial(monthlyExtra: number): Trial {
    const schedule = buildPayoffSchedule(scope, strategy, monthlyExtra);
    const lines = projectPayers(schedule.debts);
    return { amount: schedule.largestExtraUsed, lines, shortfall: findFirstShortfall(lines) };
  }

  const lowest = runTrial(0);
  if (lowest.shortfall) return { status: 'short', shortfall: lowest.shortfall };
  const highest = runTrial(MAX_MONEY);
  if (!highest.shortfall) return { status: 'clearsAll', amount: toMoney(highest.amount) };
  return { status: 'limited', amount: toMoney(searchLimit(runTrial, lowest, highest)) };
}
