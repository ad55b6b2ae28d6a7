import { composeEdits } from '../../domain/edits/composeEdits';
import { saveRecords } from '../../domain/edits/saveRecords';
import { setSettled } from '../../domain/edits/setSettled';
import { sumMoney, toMoney, type Money } from '../../domain/money';
import type { Plan, PlanEdit } from '../../domain/plan';
import type { Account } from '../../domain/records';
import { hasSettlement, type SettlementKey } from '../../domain/settlements';
import type { Posting } from '../accounts/postings';
import { projectDebtsPaidFrom } from '../accounts/projectAccount';
import { listPostingStreams } from '../accounts/streams';
import { createContext } from '../context';

export function getSettlementKey(posting: Posting, holderId = posting.accountId): SettlementKey {
  return { holderId, sourceId: posting.source.id, date: posting.date };
}

/**
 * Sums what a settlement of `posting` covers in `account`: all postings of its source on its date.
 * A stored balance is common to all scenarios, so the amounts are the baseline's.
 */
function sumCoveredPostings(plan: Plan, account: Account, { source, date }: Posting): Money {
  const context = createContext(plan, date);
  const debts = projectDebtsPaidFrom(context, account, date);
  const amounts = listPostingStreams(context, account.id, { first: date, last: date }, debts)
    .filter(({ origin }) => origin.source.id === source.id)
    .flatMap(({ table, isInflow }) =>
      Array.from(table.expected, (amount) => (isInflow ? amount : -amount)),
    );
  return sumMoney(amounts);
}

/**
 * Returns the accounts in which switching `posting` between settled and unsettled takes effect,
 * each with the balance that leaves its later baseline unchanged. A transfer can have two.
 */
export function listAdjustedAccounts(plan: Plan, posting: Posting): Account[] {
  const wasSettled = posting.status === 'settled';
  const legIds =
    posting.kind === 'transfer'
      ? [posting.source.accountId, posting.source.toAccountId]
      : [posting.accountId];
  const isSettledIn = (holderId: string) =>
    hasSettlement(plan.settlements, getSettlementKey(posting, holderId));
  return plan.accounts
    .filter(({ id, archived }) => legIds.includes(id) && !archived)
    .filter(({ id, balanceDate }) => balanceDate <= posting.date && isSettledIn(id) === wasSettled)
    .map((account) => {
      const amount = sumCoveredPostings(plan, account, posting);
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
