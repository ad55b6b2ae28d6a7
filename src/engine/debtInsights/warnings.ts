import { getEarlierDay, type Day } from '../../domain/day';
import type { Debt } from '../../domain/records';
import type { DebtProjection } from '../debts/projectDebt';
import type { DebtRow } from '../debts/simulateDebt';
import type { Projection } from '../projectPlan';
import { listUpcomingRows } from './balances';

export type DebtWarning =
  /** `date` is that of the first of `count` purchases. */
  | { readonly kind: 'overLimit'; readonly date: Day; readonly count: number }
  /** `row` is the first upcoming payment that is less than its interest. */
  | { readonly kind: 'uncoveredInterest'; readonly row: DebtRow }
  | { readonly kind: 'noAccount' };

/** Tells whether the payments of `debt` leave an account that has a forecast. */
export function hasPayingAccount({ accounts }: Projection, debt: Debt): boolean {
  return accounts.some(({ account }) => account.id === debt.accountId);
}

export function listDebtWarnings(
  projection: Projection,
  debtProjection: DebtProjection,
): DebtWarning[] {
  const { debt, overLimitPurchaseIds } = debtProjection;
  const warnings: DebtWarning[] = [];
  const dates = (projection.eventsByDebt.get(debt.id) ?? [])
    .filter(({ id }) => overLimitPurchaseIds.has(id))
    .map(({ date }) => date);
  if (dates.length > 0) {
    warnings.push({ kind: 'overLimit', date: dates.reduce(getEarlierDay), count: dates.length });
  }
  const row = listUpcomingRows(debtProjection).find(({ payment, interest }) => payment < interest);
  if (row) warnings.push({ kind: 'uncoveredInterest', row });
  if (!hasPayingAccount(projection, debt)) warnings.push({ kind: 'noAccount' });
  return warnings;
}
