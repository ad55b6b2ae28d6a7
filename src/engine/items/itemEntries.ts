import type { Day } from '../../domain/day';
import type { Money } from '../../domain/money';
import { isInScenario } from '../../domain/plan';
import type { Debt, Item } from '../../domain/records';
import { getSettledDates } from '../context';
import type { Projection } from '../projectPlan';
import { getItemStatus, type ItemStatus } from './itemStatus';

export interface ItemEntry {
  readonly type: 'item';
  readonly record: Item;
  readonly status: ItemStatus;
}

export interface DebtPaymentEntry {
  readonly type: 'debtPayment';
  readonly record: Debt;
  readonly date: Day;
  readonly amount: Money;
}

export type Entry = ItemEntry | DebtPaymentEntry;

function listDebtPayments(projection: Projection): DebtPaymentEntry[] {
  return projection.debts.flatMap(({ debt, rows }) => {
    if (debt.accountId === undefined) return [];
    const settledDates = getSettledDates(projection, debt.accountId, debt.id);
    const next = rows.find(
      ({ date, payment }) => date >= projection.today && payment > 0 && !settledDates.has(date),
    );
    return next
      ? [{ type: 'debtPayment', record: debt, date: next.date, amount: next.payment }]
      : [];
  });
}

/** Orders what is due by its next date, then what is paused, then the rest, latest first. */
function getSortKey(entry: Entry): [rank: number, day: number] {
  if (entry.type === 'debtPayment') return [0, entry.date];
  const { status, record } = entry;
  if (status.next) return [0, status.next.date];
  return [status.state === 'paused' ? 1 : 2, -(record.end ?? record.start)];
}

/** Lists every item of the projection's scenario and each debt's next payment, soonest first. */
export function listEntries(projection: Projection): Entry[] {
  const items = projection.plan.items
    .filter((item) => isInScenario(item, projection.scenarioId))
    .map((record): Entry => ({ type: 'item', record, status: getItemStatus(projection, record) }));
  return items
    .concat(listDebtPayments(projection))
    .map((entry) => ({ entry, key: getSortKey(entry) }))
    .sort((a, b) => a.key[0] - b.key[0] || a.key[1] - b.key[1])
    .map(({ entry }) => entry);
}
