import { getHorizonEnd, type Horizon } from '../../domain/horizon';
import { toMoney, type Money } from '../../domain/money';
import { compareDates } from '../../domain/ordering';
import { sumInterestPaid } from '../accounts/projectAccount';
import { sumExact } from '../math/exact';
import { getCallouts, type BalancePoint } from '../views/callouts';
import { sumDebtInterest, type DebtProjection } from '../debts/projectDebt';
import { getBalances } from '../series';
import type { ForecastView } from '../views/view';

/** The figures by which scenarios are compared, from the expected line within a horizon. */
export interface ScenarioOutcome {
  readonly lowest: BalancePoint | undefined;
  /** The first time that an account in view closes below zero or past its limit. */
  readonly firstShort: BalancePoint | undefined;
  /** Undefined if no account in view has started by the end of the horizon. */
  readonly endBalance: Money | undefined;
  /** The overdraft interest of the accounts in view, plus the interest of every debt. */
  readonly interestPaid: Money;
  readonly debts: readonly DebtProjection[];
}

export function getScenarioOutcome(view: ForecastView, horizon: Horizon): ScenarioOutcome {
  const { today, debts } = view.projection;
  const last = getHorizonEnd(today, horizon);
  const isTooLarge = ({ tooLargeFrom }: ForecastView | DebtProjection) =>
    tooLargeFrom !== undefined && tooLargeFrom <= last;
  const { lowest, belowZero, pastLimit } = getCallouts(view, horizon);
  const [firstShort] = [belowZero.expected, pastLimit.expected]
    .filter((point) => point !== undefined)
    .sort(compareDates);
  const interestAmounts = [
    ...view.accounts.map((account) => sumInterestPaid(account, last)),
    ...debts.map((debt) =>
      isTooLarge(debt) ? NaN : sumDebtInterest(debt.rows, { first: today, last }),
    ),
  ];
  return {
    lowest: lowest.expected,
    firstShort,
    endBalance: isTooLarge(view)
      ? toMoney(NaN)
      : lowest.expected && getBalances(view, last)?.expected,
    interestPaid: sumExact(interestAmounts),
    debts,
  };
}
