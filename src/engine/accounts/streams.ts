import type { DayRange } from '../../domain/day';
import type { Budget, Debt, Item, Spend } from '../../domain/records';
import { tabulateBudgetShares } from '../budgets/shares';
import type { ForecastContext } from '../context';
import { filterByDate, listDays } from '../../domain/dayRange';
import type { DebtProjection } from '../debts/projectDebt';
import { createFixedTable, type PostingTable } from '../postingTable';
import { tabulateOccurrences } from '../schedule/occurrences';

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
  readonly table: PostingTable;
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
    table: tabulateOccurrences(item, changes, range),
  };
}

function createOutflowStream(origin: PostingOrigin, table: PostingTable): PostingStream {
  return { origin, isInflow: false, table };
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
  if (range.last < range.first) return [];
  const items = listAccountItems(context, accountId).map((item) =>
    createItemStream(context, item, accountId, range),
  );
  const debtPayments = debts
    .filter(({ debt }) => debt.accountId === accountId)
    .map(({ debt, rows }) => {
      const dueRows = filterByDate(rows, range);
      const dates = dueRows.map((row) => row.date);
      const payments = dueRows.map((row) => row.payment);
      return createOutflowStream(
        { kind: 'debtPayment', source: debt },
        createFixedTable(dates, payments),
      );
    });
  const spends = filterByDate(context.spendsByAccount.get(accountId) ?? [], range).map((spend) =>
    createOutflowStream(
      { kind: 'spend', source: spend },
      createFixedTable([spend.date], [spend.amount]),
    ),
  );
  const budgets = context.budgetsByAccount.get(accountId) ?? [];
  const days = budgets.length > 0 ? listDays(range) : [];
  const budgetShares = budgets.map((budget) => {
    const budgetSpends = context.spendsByBudget.get(budget.id) ?? [];
    const shares = tabulateBudgetShares(budget, budgetSpends, context.today, range);
    return createOutflowStream(
      { kind: 'budgetShare', source: budget },
      { dates: days, scheduledDates: days, ...shares },
    );
  });
  return items.concat(debtPayments, spends, budgetShares);
}
