import type { Day } from '../../domain/day';
import { compareDates } from '../../domain/ordering';
import type { DebtEvent, Item, ItemChange } from '../../domain/records';
import type { ScenarioRecords } from '../../domain/scenarioRecords';

export type Override = { readonly date: Day } & (
  | { readonly type: 'change'; readonly record: ItemChange }
  | { readonly type: 'item'; readonly record: Item }
  | { readonly type: 'debtEvent'; readonly record: DebtEvent }
);

/** Lists a scenario's records in the order in which they take effect. */
export function listOverrides({ items, itemChanges, debtEvents }: ScenarioRecords): Override[] {
  return [
    ...itemChanges.map((record): Override => ({ type: 'change', record, date: record.from })),
    ...items.map((record): Override => ({ type: 'item', record, date: record.start })),
    ...debtEvents.map((record): Override => ({ type: 'debtEvent', record, date: record.date })),
  ].sort(compareDates);
}
