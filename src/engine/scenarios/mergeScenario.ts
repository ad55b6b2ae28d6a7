import { composeEdits } from '../../domain/edits/composeEdits';
import { deleteRecords } from '../../domain/edits/deleteRecords';
import { saveRecords } from '../../domain/edits/saveRecords';
import { isInScenario, type Plan, type PlanEdit } from '../../domain/plan';
import type { DebtEvent } from '../../domain/records';
import { getScenarioRecords } from '../../domain/scenarioRecords';
import { trimOverriddenChanges } from './trimOverriddenChanges';

function setsSameLimit(first: DebtEvent, second: DebtEvent): boolean {
  const areLimitChanges = first.type === 'limit_change' && second.type === 'limit_change';
  return areLimitChanges && first.debtId === second.debtId && first.date === second.date;
}

/** Lists the records that have no effect beside the scenario, but would gain one after the merge. */
function listSupersededIds(plan: Plan, scenarioId: string): string[] {
  const own = getScenarioRecords(plan, scenarioId);
  const ownItemIds = new Set(own.items.map((item) => item.id));
  const otherScenarioChanges = plan.itemChanges.filter(
    (change) => ownItemIds.has(change.itemId) && !isInScenario(change, scenarioId),
  );
  const overriddenLimits = plan.debtEvents.filter(
    (event) =>
      event.scenarioId === undefined && own.debtEvents.some((other) => setsSameLimit(event, other)),
  );
  return [...otherScenarioChanges, ...overriddenLimits].map((record) => record.id);
}

function moveRecordsToBaseline(scenarioId: string): PlanEdit {
  return (plan) => {
    const { items, itemChanges, debtEvents } = getScenarioRecords(plan, scenarioId);
    const clearScenario = <T>(record: T) => ({ ...record, scenarioId: undefined });
    return composeEdits(
      saveRecords('items', items.map(clearScenario)),
      saveRecords('itemChanges', itemChanges.map(clearScenario)),
      saveRecords('debtEvents', debtEvents.map(clearScenario)),
    )(plan);
  };
}

/**
 * Merges a scenario into the baseline and deletes it. The baseline then projects exactly as the
 * scenario did. Other scenarios keep their own records, on top of the new baseline.
 */
export function mergeScenario(scenarioId: string, createId: () => string): PlanEdit {
  return (plan) => {
    const { itemChanges } = getScenarioRecords(plan, scenarioId);
    const changedItemIds = new Set(itemChanges.map((change) => change.itemId));
    return composeEdits(
      deleteRecords(listSupersededIds(plan, scenarioId)),
      ...plan.items
        .filter((item) => changedItemIds.has(item.id))
        .map((item) => trimOverriddenChanges(item, scenarioId, createId)),
      moveRecordsToBaseline(scenarioId),
      deleteRecords([scenarioId]),
    )(plan);
  };
}
