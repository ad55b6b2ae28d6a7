import { addDays, getLaterDay, type Day } from '../../domain/day';
import { compareDates } from '../../domain/ordering';
import type { Account, Debt } from '../../domain/records';
import { prepareAccount } from '../accounts/projectAccount';
import { runLine, type AddedPosting } from '../accounts/runLine';
import { getFloor, hasFloor } from '../answers/scope';
import { getSettledDates, type ForecastContext } from '../context';
import type { DebtProjection } from '../debts/projectDebt';
import { findIndexBelow } from '../math/lineSearch';
import type { Projection } from '../projectPlan';
import type { Line } from '../series';

/** The expected balances of an account that pays a planned debt, from the start of the plan. */
export interface PayerLine {
  readonly account: Account;
  readonly start: Day;
  readonly balances: Line;
  /** The account is short below this: zero, or for a credit account, its limit. */
  readonly threshold: number;
}

export interface Shortfall {
  readonly account: Account;
  readonly date: Day;
  /** The day after the account's last short day; undefined if the forecast ends short. */
  readonly recoveryDate: Day | undefined;
}

function listPayments(context: ForecastContext, account: Account, { debt, rows }: DebtProjection) {
  if (debt.accountId !== account.id) return [];
  const settledDates = getSettledDates(context, account.id, debt.id);
  return rows
    .filter((row) => !settledDates.has(row.date))
    .map((row): AddedPosting => ({ date: row.date, amount: -row.payment }));
}

/** Prepares the accounts that pay `debts`, to be run with new projections of those debts. */
export function createPayerProjector(
  projection: Projection,
  debts: readonly Debt[],
  firstDay: Day,
) {
  const debtIds = new Set(debts.map(({ id }) => id));
  const otherDebts = projection.debts.filter(({ debt }) => !debtIds.has(debt.id));
  const accountFlows = projection.accounts
    .filter(({ account }) => debts.some(({ accountId }) => accountId === account.id))
    .map(({ account }) => prepareAccount(projection, account, projection.end, otherDebts));

  return (plannedDebts: readonly DebtProjection[]): PayerLine[] =>
    accountFlows.map((flows) => {
      const { account } = flows;
      const start = getLaterDay(flows.start, firstDay);
      const payments = plannedDebts.flatMap((debt) => listPayments(projection, account, debt));
      return {
        account,
        start,
        balances: runLine(flows, 'expected', payments).balances.subarray(start - flows.start),
        threshold: hasFloor(account) ? getFloor(account) : -Infinity,
      };
    });
}

function findLineShortfall({
  account,
  start,
  balances,
  threshold,
}: PayerLine): Shortfall | undefined {
  const firstIndex = findIndexBelow(balances, threshold);
  if (firstIndex < 0) return undefined;
  let recoveryIndex = balances.length;
  while (balances[recoveryIndex - 1]! >= threshold) recoveryIndex--;
  return {
    account,
    date: addDays(start, firstIndex),
    recoveryDate: recoveryIndex < balances.length ? addDays(start, recoveryIndex) : undefined,
  };
}

export function findFirstShortfall(lines: readonly PayerLine[]): Shortfall | undefined {
  return lines.flatMap((line) => findLineShortfall(line) ?? []).sort(compareDates)[0];
}
