import { addDays, type Day } from '../../domain/day';
import { MAX_MONEY, toMoney, type Money } from '../../domain/money';
import type { Debt } from '../../domain/records';
import { findLargestInteger } from '../bisect';
import { hasPayingAccount } from '../debtInsights/warnings';
import type { Projection } from '../projectPlan';
import { buildSchedule } from './buildSchedule';
import { createPayoffScope } from './participants';
import { createShortfallFinder, type Shortfall } from './shortfall';
import type { Strategy } from './strategies';

export type LargestExtra =
  /** No projected account pays `debt`, so the forecast sets no limit. */
  | { readonly status: 'noAccount'; readonly debt: Debt }
  /** An account goes short with no extra at all. */
  | { readonly status: 'short'; readonly shortfall: Shortfall }
  /** `limited`: one minor unit more goes short. `clearsAll`: more would not be spent. */
  | { readonly status: 'limited' | 'clearsAll'; readonly amount: Money };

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
  const findShortfall = createShortfallFinder(projection, debts, start);
  const testExtra = (amount: number) => findShortfall(buildSchedule(scope, strategy, amount).debts);

  const shortfall = testExtra(0);
  if (shortfall) return { status: 'short', shortfall };
  const maximum = buildSchedule(scope, strategy, MAX_MONEY).largestExtraUsed;
  if (!testExtra(maximum)) return { status: 'clearsAll', amount: toMoney(maximum) };
  const amount = findLargestInteger(0, maximum - 1, (candidate) => !testExtra(candidate));
  return { status: 'limited', amount: toMoney(amount) };
}
