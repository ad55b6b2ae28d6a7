import { composeEdits } from '../../domain/edits/composeEdits';
import { saveRecords } from '../../domain/edits/saveRecords';
import { matchesSettlement, setSettled, type SettlementKey } from '../../domain/edits/setSettled';
import { toMoney } from '../../domain/money';
import type { Plan, PlanEdit } from '../../domain/plan';
import type { Account } from '../../domain/records';
import type { Posting } from '../accounts/postings';

export function getSettlementKey(posting: Posting, holderId = posting.accountId): SettlementKey {
  return { holderId, sourceId: posting.source.id, date: posting.date };
}

/**
 * Returns the accounts in which switching `posting` between settled and unsettled takes effect,
 * each with the balance that leaves its later forecast unchanged. A transfer can have two.
 */
export function listAdjustedAccounts(plan: Plan, posting: Posting): Account[] {
  const wasSettled = posting.status === 'settled';
  const legIds =
    posting.kind === 'transfer'
      ? [posting.source.accountId, posting.source.toAccountId]
      : [posting.accountId];
  const isSettledIn = (holderId: string) =>
    plan.settlements.some((settlement) =>
      matchesSettlement(settlement, getSettlementKey(posting, holderId)),
    );
  return plan.accounts
    .filter(({ id, archived }) => legIds.includes(id) && !archived)
    .filter(({ id, balanceDate }) => balanceDate <= posting.date && isSettledIn(id) === wasSettled)
    .map((account) => {
      const amount = account.id === posting.accountId ? posting.amount : -posting.amount;
      return { ...account, balance: toMoney(account.balance + (wasSettled ? -amount : amount)) };
    });
}

/** Marks `posting` as already paid, or as unpaid if it is settled. */
export function toggleSettled(
  posting: Posting,
  adjustsBalances: boolean,
  createId: () => string,
): PlanEdit {
  return (plan) => {
    const accounts = listAdjustedAccounts(plan, posting);
    return composeEdits(
      saveRecords('accounts', adjustsBalances ? accounts : []),
      ...accounts.map(({ id }) =>
        setSettled(getSettlementKey(posting, id), posting.status !== 'settled', createId),
      ),
    )(plan);
  };
}
