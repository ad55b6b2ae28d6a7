import { addDays, type Day } from '../../domain/day';
import { composeEdits } from '../../domain/edits/composeEdits';
import { overrideOccurrence, type OccurrenceKey } from '../../domain/edits/overrideOccurrence';
import { saveRecord } from '../../domain/edits/saveRecords';
import { addSettlement } from '../../domain/edits/setSettled';
import { findById, usesAccount, type Plan, type PlanEdit } from '../../domain/plan';
import type { Item } from '../../domain/records';
import { hasSettlement } from '../../domain/settlements';
import {
  groupChangesByItem,
  listOccurrences,
  MAX_SHIFT_DAYS,
  type Occurrence,
} from '../schedule/occurrences';

/** Returns none if the date is paused, and two where both anchors of a schedule fall on it. */
function listScheduledOn(plan: Plan, item: Item, { scheduledDate, scenarioId }: OccurrenceKey) {
  const changes = groupChangesByItem(plan.itemChanges, scenarioId).get(item.id) ?? [];
  const range = {
    first: addDays(scheduledDate, -MAX_SHIFT_DAYS),
    last: addDays(scheduledDate, MAX_SHIFT_DAYS),
  };
  return listOccurrences(item, changes, range).filter(
    (occurrence) => occurrence.scheduledDate === scheduledDate,
  );
}

function buildOneOff(item: Item, { low, expected, high }: Occurrence): Omit<Item, 'id' | 'start'> {
  const { name, accountId, toAccountId, direction, categoryId } = item;
  return {
    name,
    accountId,
    toAccountId,
    direction,
    categoryId,
    kind: item.kind === 'transfer' ? 'transfer' : 'oneoff',
    expected,
    low: item.low === undefined ? undefined : low,
    high: item.high === undefined ? undefined : high,
  };
}

/** Keeps `moved` out of each account whose balance already includes the original posting. */
function carrySettlements(
  plan: Plan,
  item: Item,
  date: Day,
  moved: Item,
  createId: () => string,
): PlanEdit[] {
  return plan.accounts
    .filter(({ id }) => usesAccount(item, id))
    .filter(
      ({ id: holderId, balanceDate }) =>
        date < balanceDate ||
        hasSettlement(plan.settlements, { holderId, sourceId: item.id, date }),
    )
    .map(({ id: holderId }) =>
      addSettlement({ holderId, sourceId: moved.id, date: moved.start }, createId),
    );
}

/** Repeats on `moved` what each scenario did to the baseline occurrence that it replaces. */
function carryScenarioChanges(
  plan: Plan,
  item: Item,
  key: OccurrenceKey,
  moved: Item,
  createId: () => string,
): PlanEdit[] {
  if (key.scenarioId !== undefined) return [];
  return plan.scenarios.flatMap(({ id: scenarioId }) => {
    const [occurrence] = listScheduledOn(plan, item, { ...key, scenarioId });
    if (occurrence?.expected === moved.expected) return [];
    const movedKey = { itemId: moved.id, scheduledDate: moved.start, scenarioId };
    return overrideOccurrence(movedKey, occurrence?.expected ?? 'skip', createId);
  });
}

/** Moves one occurrence to `newDate`, as a one-day pause and a one-off. A plain one-off is redated. */
export function moveOccurrence(key: OccurrenceKey, newDate: Day, createId: () => string): PlanEdit {
  return (plan) => {
    const item = findById(plan.items, key.itemId);
    if (!item) return plan;
    const isRedated =
      item.scheduleUnit === undefined &&
      item.scenarioId === key.scenarioId &&
      !plan.itemChanges.some((change) => change.itemId === item.id);

    const edits = listScheduledOn(plan, item, key).flatMap((occurrence) => {
      const id = isRedated ? item.id : createId();
      const moved = {
        ...buildOneOff(item, occurrence),
        id,
        start: newDate,
        scenarioId: key.scenarioId,
      };
      return [
        saveRecord('items', moved),
        ...(isRedated ? [] : [overrideOccurrence(key, 'skip', createId)]),
        ...carrySettlements(plan, item, occurrence.date, moved, createId),
        ...carryScenarioChanges(plan, item, key, moved, createId),
      ];
    });
    return composeEdits(...edits)(plan);
  };
}
