import { addDays, addMonths } from '../../domain/day';
import { scaleMoney, type Money } from '../../domain/money';
import type { Item } from '../../domain/records';
import { filterByDate } from '../../domain/dayRange';
import { sumExact } from '../math/exact';
import type { Projection } from '../projectPlan';
import { listOccurrences } from '../schedule/occurrences';

const MONTH_COUNT = 12;

/**
 * Averages the recurring items and debt payments of the next twelve months, so that pauses, rises
 * and ends count. Transfers, one-offs, budgets and archived accounts are left out.
 */
export function getMonthlyTotals(projection: Projection): Record<Item['direction'], Money> {
  const { today, itemsByAccount, changesByItem } = projection;
  const range = { first: today, last: addDays(addMonths(today, MONTH_COUNT), -1) };
  const accountIds = projection.accounts.map(({ account }): string | undefined => account.id);
  const items = accountIds
    .flatMap((accountId) => itemsByAccount.get(accountId) ?? [])
    .filter((item) => item.kind === 'recurring')
    // A weekend shift could give a monthly item 11 or 13 payments within the range.
    .map((item) => ({ ...item, weekendShift: undefined }));
  const listAmounts = (direction: Item['direction']) =>
    items
      .filter((item) => item.direction === direction)
      .flatMap((item) => listOccurrences(item, changesByItem.get(item.id) ?? [], range))
      .map((occurrence) => occurrence.expected);
  const debtPayments = projection.debts
    .filter(({ debt }) => accountIds.includes(debt.accountId))
    .flatMap(({ rows }) => filterByDate(rows, range))
    .map((row) => row.payment);
  const getAverage = (amounts: Money[]) => scaleMoney(sumExact(amounts), 1, MONTH_COUNT);
  return {
    in: getAverage(listAmounts('in')),
    out: getAverage(listAmounts('out').concat(debtPayments)),
  };
}
