import { copyRecords } from '../../domain/edits/copyIds';
import { addDays, MAX_DAY, type Day } from '../../domain/day';
import { composeEdits } from '../../domain/edits/composeEdits';
import { deleteRecords } from '../../domain/edits/deleteRecords';
import { saveRecords } from '../../domain/edits/saveRecords';
import { isInScenario, type PlanEdit } from '../../domain/plan';
import type { Item, ItemChange } from '../../domain/records';
import { continueSchedule } from '../items/continueSchedule';
import { listItemChanges } from '../items/itemDraft';
import { countRisesThrough } from '../schedule/amountRuns';
import { createChangeFinder } from '../schedule/changes';

/** A baseline amount change that begins while a scenario's is in force. */
interface Overridden {
  readonly change: ItemChange;
  /** The first day on which it governs under the scenario; undefined if it never does. */
  readonly resumeDay: Day | undefined;
}

function endsBefore(change: ItemChange, day: Day): boolean {
  return change.until !== undefined && change.until < day;
}

/** `changes` are the amount changes of one item under one scenario. */
function listOverridden(changes: readonly ItemChange[]): Overridden[] {
  const scenarioChanges = changes.filter((change) => change.scenarioId !== undefined);
  const expiryDays = changes
    .flatMap(({ until = MAX_DAY }) => (until < MAX_DAY ? addDays(until, 1) : []))
    .sort((a, b) => a - b);
  const findChange = createChangeFinder(changes);
  const governingChanges = expiryDays.map((day) => findChange(day).change);
  return changes
    .filter(({ scenarioId }) => scenarioId === undefined)
    .filter(({ from }) => scenarioChanges.some((own) => own.from <= from && !endsBefore(own, from)))
    .map((change) => ({ change, resumeDay: expiryDays[governingChanges.indexOf(change)] }));
}

/** Finds the first day on which a change resumes after a rise that a later `from` would lose. */
function findSplitDay(item: Item, overridden: readonly Overridden[]): Day | undefined {
  return overridden
    .flatMap(({ change, resumeDay = change.from }) =>
      countRisesThrough(item, resumeDay) > countRisesThrough(item, change.from) ? resumeDay : [],
    )
    .sort((a, b) => a - b)[0];
}

function trimChanges(overridden: readonly Overridden[]): PlanEdit {
  const trimmed = overridden.flatMap(({ change, resumeDay }) =>
    resumeDay === undefined ? [] : { ...change, from: resumeDay },
  );
  const ids = overridden.map(({ change }) => change.id);
  return composeEdits(deleteRecords(ids), saveRecords('itemChanges', trimmed));
}

/** Ends `item` before `day`, and gives `successor` the changes and settlements that it needs. */
function splitItem(item: Item, successor: Item, day: Day, createId: () => string): PlanEdit {
  return (plan) => {
    const changes = listItemChanges(plan, item.id).filter((change) => !endsBefore(change, day));
    const settlements = plan.settlements.filter(({ sourceId }) => sourceId === item.id);
    return composeEdits(
      saveRecords('items', [{ ...item, end: addDays(day, -1) }, successor]),
      saveRecords('itemChanges', copyRecords(changes, { itemId: successor.id }, createId)),
      saveRecords('settlements', copyRecords(settlements, { sourceId: successor.id }, createId)),
    )(plan);
  };
}

/**
 * Rewrites the baseline's amount changes of `item` so that "the latest `from` wins" alone gives the
 * amounts of the scenario. An overridden change is trimmed to start on the day that it resumes.
 * Rises compound from a change's `from` and are rounded once, so where trimming would lose a rise
 * no new amount is exact: the item continues as a second one, which keeps the change untrimmed.
 */
export function trimOverriddenChanges(
  item: Item,
  scenarioId: string,
  createId: () => string,
): PlanEdit {
  return (plan) => {
    const overridden = listOverridden(
      listItemChanges(plan, item.id).filter(
        (change) => change.type === 'amount' && isInScenario(change, scenarioId),
      ),
    );
    const splitDay = findSplitDay(item, overridden);
    const remainder = splitDay === undefined ? undefined : continueSchedule(item, splitDay);
    if (splitDay === undefined || !remainder) return trimChanges(overridden)(plan);
    const successor = { ...remainder, id: createId() };
    return composeEdits(
      splitItem(item, successor, splitDay, createId),
      trimChanges(overridden),
      deleteRecords(splitDay <= item.start ? [item.id] : []),
      trimOverriddenChanges(successor, scenarioId, createId),
    )(plan);
  };
}
