import type { Day } from './day';
import { isInScenario, type Plan } from './plan';
import type { Item, Scenario } from './records';

export type ScenarioRecords = Pick<Plan, 'items' | 'itemChanges' | 'debtEvents'>;

/**
 * Returns the records that take effect under `scenarioId` and not in the baseline. That includes
 * the changes of the scenario's own items, whether or not they name the scenario.
 */
export function getScenarioRecords(plan: Plan, scenarioId: string): ScenarioRecords {
  const isOwn = (record: { scenarioId?: string }) => record.scenarioId === scenarioId;
  const itemById = new Map(plan.items.map((item) => [item.id, item]));
  return {
    items: plan.items.filter(isOwn),
    itemChanges: plan.itemChanges.filter((change) => {
      const pair = [change, itemById.get(change.itemId)!];
      return pair.some(isOwn) && pair.every((record) => isInScenario(record, scenarioId));
    }),
    debtEvents: plan.debtEvents.filter(isOwn),
  };
}

/** Lists the other scenarios that change an item which `scenarioId` changes too. */
export function listOverlappingScenarios(plan: Plan, scenarioId: string): Scenario[] {
  const itemIds = new Set(
    getScenarioRecords(plan, scenarioId).itemChanges.map(({ itemId }) => itemId),
  );
  const scenarioIds = new Set(
    plan.itemChanges.filter(({ itemId }) => itemIds.has(itemId)).map((change) => change.scenarioId),
  );
  return plan.scenarios.filter(({ id }) => id !== scenarioId && scenarioIds.has(id));
}

export function countScenarioRecords({ items, itemChanges, debtEvents }: ScenarioRecords): number {
  return items.length + itemChanges.length + debtEvents.length;
}

/** Tells whether `item` is a one-off dated before `today`, which no longer affects the forecast. */
export function isExpiredOneOff({ scheduleUnit, start }: Item, today: Day): boolean {
  return scheduleUnit === undefined && start < today;
}
