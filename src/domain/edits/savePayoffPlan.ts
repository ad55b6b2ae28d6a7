import type { PlanEdit } from '../plan';
import type { DebtEvent, Scenario } from '../records';
import { composeEdits } from './composeEdits';
import { saveRecord, saveRecords } from './saveRecords';

/** Saves `scenario` with `extras` as its own debt events, under new ids. */
export function savePayoffPlan(
  scenario: Scenario,
  extras: readonly DebtEvent[],
  createId: () => string,
): PlanEdit {
  const events = extras.map((extra) => ({ ...extra, id: createId(), scenarioId: scenario.id }));
  return composeEdits(saveRecord('scenarios', scenario), saveRecords('debtEvents', events));
}
