import { findById, type Plan } from './plan';
import type { Spend } from './records';
import { hasSettlement, type SettlementKey } from './settlements';

type BalanceRecords = Pick<Plan, 'accounts' | 'settlements'>;

/** Whether an account's stored balance includes a spend. Only the user can resolve `ambiguous`. */
type BalanceInclusion = 'included' | 'excluded' | 'ambiguous';

export function getSpendSettlementKey({ id, accountId, date }: Spend): SettlementKey {
  return { holderId: accountId, sourceId: id, date };
}

/** Tells whether the forecast treats a stored `spend` as part of its account's stored balance. */
export function isSpendInBalance({ accounts, settlements }: BalanceRecords, spend: Spend): boolean {
  const account = findById(accounts, spend.accountId);
  if (account && spend.date < account.balanceDate) return true;
  return hasSettlement(settlements, getSpendSettlementKey(spend));
}

/**
 * Classifies a spend that is being entered. `storedSpend` is its version before the edit: a balance
 * that included it still does after its date moves later, unless the user says otherwise.
 */
export function getBalanceInclusion(
  records: BalanceRecords,
  { accountId, date }: Partial<Spend>,
  storedSpend?: Spend,
): BalanceInclusion {
  const account = findById(records.accounts, accountId);
  if (!account || date === undefined) return 'excluded';
  if (date < account.balanceDate) return 'included';
  const wasIncluded =
    storedSpend?.accountId === account.id && isSpendInBalance(records, storedSpend);
  return date === account.balanceDate || wasIncluded ? 'ambiguous' : 'excluded';
}
