import { addDays, type Day } from '../../domain/day';
import type { Account, Debt } from '../../domain/records';
import type { AccountFlows } from '../accounts/flows';
import { prepareAccount } from '../accounts/projectAccount';
import { runLine, type AddedPosting } from '../accounts/runLine';
import { getSettledDates, type ForecastContext } from '../context';
import type { DebtProjection } from '../debts/projectDebt';
import { findIndexBelow } from '../lineSearch';
import type { Projection } from '../projectPlan';

/** An expected line that closes below zero, or for a credit account, past its limit. */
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

function findAccountShortfall(
  flows: AccountFlows,
  payments: readonly AddedPosting[],
  firstDay: Day,
): Shortfall | undefined {
  const { account, start } = flows;
  const { balances } = runLine(flows, 'expected', payments);
  const threshold = account.type === 'credit' ? -(account.overdraftLimit ?? Infinity) : 0;
  const firstIndex = findIndexBelow(balances, threshold, Math.max(0, firstDay - start));
  if (firstIndex < 0) return undefined;
  let recoveryIndex = balances.length;
  while (balances[recoveryIndex - 1]! >= threshold) recoveryIndex--;
  return {
    account,
    date: addDays(start, firstIndex),
    recoveryDate: recoveryIndex < balances.length ? addDays(start, recoveryIndex) : undefined,
  };
}

/**
 * Prepares the accounts that pay `debts`. The returned function takes new projections of those
 * debts, and finds the earliest shortfall from `firstDay` through the end of the forecast.
 */
export function createShortfallFinder(
  projection: Projection,
  debts: readonly Debt[],
  firstDay: Day,
) {
  const debtIds = new Set(debts.map(({ id }) => id));
  const otherDebts = projection.debts.filter(({ debt }) => !debtIds.has(debt.id));
  const accountFlows = projection.accounts
    .filter(({ account }) => debts.some(({ accountId }) => accountId === account.id))
    .map(({ account }) => prepareAccount(projection, account, projection.end, otherDebts));

  return (plannedDebts: readonly DebtProjection[]): Shortfall | undefined =>
    accountFlows
      .flatMap((flows) => {
        const payments = plannedDebts.flatMap((debt) =>
          listPayments(projection, flows.account, debt),
        );
        return findAccountShortfall(flows, payments, firstDay) ?? [];
      })
      .sort((first, second) => first.date - second.date)[0];
}
