import { getEarlierDay, type Day, type DayRange } from '../../domain/day';
import { groupBy } from '../../domain/groupBy';
import { ExactDecimal, type Money } from '../../domain/money';
import type { Plan } from '../../domain/plan';
import type { Item, Spend } from '../../domain/records';
import { filterByDate } from '../../domain/dayRange';
import { sortNewestFirst } from '../../domain/ordering';
import { sumExact } from '../math/exact';
import { groupChangesByItem, listOccurrences } from '../schedule/occurrences';

export type SpendingEntry = { readonly date: Day; readonly amount: Money } & (
  | { readonly kind: 'spend'; readonly source: Spend }
  | { readonly kind: 'item'; readonly source: Item }
);

export interface CategorySpending {
  /** Undefined for "Uncategorised". */
  readonly categoryId: string | undefined;
  readonly total: Money;
  /** A whole number. The percentages of all categories add up to 100. */
  readonly percent: number;
  /** Newest first. */
  readonly entries: readonly SpendingEntry[];
}

export interface Spending {
  /** NaN, with no categories, if it outgrows exact arithmetic. */
  readonly total: Money;
  /** Largest total first. */
  readonly categories: readonly CategorySpending[];
}

type SpendingRecords = Pick<Plan, 'spends' | 'items' | 'itemChanges'>;

function listEntries(plan: SpendingRecords, today: Day, range: DayRange): SpendingEntry[] {
  const entries = filterByDate(plan.spends, range).map((source): SpendingEntry => ({
    kind: 'spend',
    source,
    date: source.date,
    amount: source.amount,
  }));
  const changesByItem = groupChangesByItem(plan.itemChanges);
  const elapsed = { first: range.first, last: getEarlierDay(range.last, today) };
  plan.items
    .filter((item) => item.scenarioId === undefined)
    .filter((item) => item.kind !== 'transfer' && item.direction === 'out')
    .forEach((source) => {
      const changes = changesByItem.get(source.id) ?? [];
      listOccurrences(source, changes, elapsed).forEach(({ date, expected: amount }) => {
        if (amount !== 0) entries.push({ kind: 'item', source, date, amount });
      });
    });
  return entries;
}

function sumEntries(entries: readonly SpendingEntry[]): Money {
  return sumExact(entries.map((entry) => entry.amount));
}

/** Apportions 100 among `amounts` by largest remainder. The earlier amount wins a tie. */
function apportionPercentages(amounts: readonly Money[], total: Money): number[] {
  const shares = amounts.map((amount, index) => {
    const scaled = new ExactDecimal(amount).times(100);
    const percent = scaled.dividedToIntegerBy(total).toNumber();
    return { index, percent, remainder: scaled.modulo(total).toNumber() };
  });
  const unassigned = shares.reduce((rest, share) => rest - share.percent, 100);
  const ranked = shares.slice().sort((a, b) => b.remainder - a.remainder || a.index - b.index);
  const roundedUp = new Set(ranked.slice(0, unassigned));
  return shares.map((share) => (roundedUp.has(share) ? share.percent + 1 : share.percent));
}

/**
 * Totals by category the spends within `range`, and the baseline's one-off and recurring outflows
 * within it that post through `today`.
 */
export function getSpending(plan: SpendingRecords, today: Day, range: DayRange): Spending {
  const allEntries = sortNewestFirst(listEntries(plan, today, range));
  const total = sumEntries(allEntries);
  if (Number.isNaN(total)) return { total, categories: [] };

  const groups = Array.from(groupBy(allEntries, (entry) => entry.source.categoryId))
    .map(([categoryId, entries]) => ({ categoryId, entries, total: sumEntries(entries) }))
    .sort((a, b) => b.total - a.total);
  const totals = groups.map((group) => group.total);
  const percentages = apportionPercentages(totals, total);
  return {
    total,
    categories: groups.map((group, index) => ({ ...group, percent: percentages[index]! })),
  };
}
