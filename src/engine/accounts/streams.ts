import type { Day, DayRange } from '../../domain/day';
import type { Money } from '../../domain/money';
import type { Budget, Debt, Item, Spend } from '../../domain/records';
import { visitBudgetShares } from '../budgets/shares';
import type { ForecastContext } from '../context';
import { filterByDate } from '../dayRange';
import type { DebtProjection } from '../debts/projectDebt';
import { visitOccurrences, type PostingVisitor } from '../schedule/occurrences';

/** The record that a posting comes from. A settlement of the posting refers to `source.id`. */
export type PostingOrigin =
  | { readonly kind: 'item' | 'transfer'; readonly source: Item }
  | { readonly kind: 'spend'; readonly source: Spend }
  | { readonly kind: 'debtPayment'; readonly source: Debt }
  | { readonly kind: 'budgetShare'; readonly source: Budget };

/** The postings of one record to one account within a range, settled ones included. */
export interface PostingStream {
  readonly origin: PostingOrigin;
  readonly isInflow: boolean;
  readonly visitPostings: (visit: PostingVisitor) => void;
}

function visitFixedAmount(visit: PostingVisitor, date: Day, amount: Money): void {
  visit(date, { low: amount, expected: amount, high: amount }, date);
}

/** Creates the stream of `item` as seen from `accountId`, which for a transfer is either end. */
export function createItemStream(
  context: ForecastContext,
  item: Item,
  accountId: string,
  range: DayRange,
): PostingStream {
  const isTransfer = item.kind === 'transfer';
  const changes = context.changesByItem.get(item.id) ?? [];
  return {
    origin: { kind: isTransfer ? 'transfer' : 'item', source: item },
    isInflow: isTransfer ? item.toAccountId === accountId : item.direction === 'in',
    visitPostings: (visit) => visitOccurrences(item, changes, range, visit),
  };
}

function createOutflowStream(
  origin: PostingOrigin,
  visitPostings: PostingStream['visitPostings'],
): PostingStream {
  return { origin, isInflow: false, visitPostings };
}

/** Lists the items of an account, with the transfers into it. */
export function listAccountItems(context: ForecastContext, accountId: string): Item[] {
  const ownItems = context.itemsByAccount.get(accountId) ?? [];
  return ownItems.concat(context.transfersByDestination.get(accountId) ?? []);
}

/**
 * Defines what posts to an account on which day, apart from its interest, which depends on its
 * balances. Both the projected balances and the itemised lists are built from these streams.
 */
export function listPostingStreams(
  context: ForecastContext,
  accountId: string,
  range: DayRange,
  debts: readonly DebtProjection[],
): PostingStream[] {
  const items = listAccountItems(context, accountId).map((item) =>
    createItemStream(context, item, accountId, range),
  );
  const debtPayments = debts
    .filter(({ debt }) => debt.accountId === accountId)
    .map(({ debt, rows }) =>
      createOutflowStream({ kind: 'debtPayment', source: debt }, (visit) =>
        filterByDate(rows, range).forEach((row) => visitFixedAmount(visit, row.date, row.payment)),
      ),
    );
  const spends = filterByDate(context.spendsByAccount.get(accountId) ?? [], range).map((spend) =>
    createOutflowStream({ kind: 'spend', source: spend }, (visit) =>
      visitFixedAmount(visit, spend.date, spend.amount),
    ),
  );
  const budgetShares = (context.budgetsByAccount.get(accountId) ?? []).map((budget) =>
    createOutflowStream({ kind: 'budgetShare', source: budget }, (visit) => {
      const budgetSpends = context.spendsByBudget.get(budget.id) ?? [];
      visitBudgetShares(budget, budgetSpends, context.today, range, visit);
    }),
  );
  return items.concat(debtPayments, spends, budgetShares);
}
