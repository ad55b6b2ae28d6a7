import { copyRecords, createCopyIds } from './copyIds';
import type { PlanEdit } from '../plan';
import type { Scenario } from '../records';
import { getScenarioRecords } from '../scenarioRecords';
import { composeEdits } from './composeEdits';
import { saveRecord, saveRecords } from './saveRecords';

/** Adds `copy` with its own copy of every record of the scenario `sourceId`. */
export function duplicateScenario(
  sourceId: string,
  copy: Scenario,
  createId: () => string,
): PlanEdit {
  return (plan) => {
    const { items, itemChanges, debtEvents } = getScenarioRecords(plan, sourceId);
    const copyIds = createCopyIds([...items, ...itemChanges, ...debtEvents], createId);
    const getCopyId = (id: string) => copyIds.get(id) ?? id;
    const copyRecord = <T extends { id: string; scenarioId?: string }>(record: T) => ({
      ...record,
      id: getCopyId(record.id),
      scenarioId: record.scenarioId && copy.id,
    });
    const changes = itemChanges.map((change) => ({ ...change, itemId: getCopyId(change.itemId) }));
    const settlements = plan.settlements
      .filter((settlement) => copyIds.has(settlement.sourceId))
      .map((settlement) => ({ ...settlement, sourceId: getCopyId(settlement.sourceId) }));
    return composeEdits(
      saveRecord('scenarios', copy),
      saveRecords('items', items.map(copyRecord)),
      saveRecords('itemChanges', changes.map(copyRecord)),
      saveRecords('debtEvents', debtEvents.map(copyRecord)),
      saveRecords('settlements', copyRecords(settlements, {}, createId)),
    )(plan);
  };
}
