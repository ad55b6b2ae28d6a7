import { groupBy } from '../../domain/groupBy';
import { compareArchivedLast } from '../../domain/ordering';
import type { Plan } from '../../domain/plan';
import type { Account, Item } from '../../domain/records';
import type { Entry } from '../../engine/items/itemEntries';

export type ItemsRow = Entry | { readonly type: 'account'; readonly record: Account };

interface ItemFilter {
  kind: Item['kind'];
  /** Unless it is empty, it is matched against names and categories, whatever their `kind`. */
  query: string;
}

function createEntryFilter(plan: Plan, { kind, query }: ItemFilter): (entry: Entry) => boolean {
  const lowerCaseQuery = query.toLowerCase();
  if (lowerCaseQuery === '') {
    return (entry) => (entry.type === 'item' ? entry.record.kind : 'recurring') === kind;
  }
  const matchesName = ({ name }: { name: string }) => name.toLowerCase().includes(lowerCaseQuery);
  const categoryIds = new Set<unknown>(plan.categories.filter(matchesName).map(({ id }) => id));
  return (entry) =>
    matchesName(entry.record) ||
    (entry.type === 'item' && categoryIds.has(entry.record.categoryId));
}

/** Lists the entries that pass `filter`, each group under the heading of its account. */
export function listRows(plan: Plan, entries: readonly Entry[], filter: ItemFilter): ItemsRow[] {
  const groups = groupBy(
    entries.filter(createEntryFilter(plan, filter)),
    ({ record }) => record.accountId,
  );
  return plan.accounts
    .filter((account) => groups.has(account.id))
    .sort(compareArchivedLast)
    .flatMap((record): ItemsRow[] => [{ type: 'account', record }, ...groups.get(record.id)!]);
}
