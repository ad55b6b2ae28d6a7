import { findById, type Plan } from './plan';
import type { Settlement, Spend } from './records';

type BalanceRecords = Pick<Plan, 'accounts' | 'settlements'>;

/** Whether an account's stored balance includes a spend. Only the user can resolve `ambiguous`. */
export type BalanceInclusion = 'included' | 'excluded' | 'ambiguous';

export function isSettlementOf(settlement: Settlement, spend: Spend): boolean {
  const { sourceId, holderId, date } = settlement;
  return sourceId === spend.id && holderId === spend.accountId && date === spend.date;
}

/** Tells whether the forecast treats a stored `spend` as part of its account's stored balance. */
export function isSpendInBalance({ accounts, settlements }: BalanceRecords, spend: Spend): boolean {
  const account = findById(accounts, spend.accountId);
  if (account && spend.date < account.balanceDate) return true;
  return settlements.some((settlement) => isSettlementOf(settlement, spend));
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
