import type { Day } from '../../domain/day';
import type { ItemChange } from '../../domain/records';
import { compareIds } from '../../domain/ordering';

interface ChangeInForce {
  readonly change: ItemChange | undefined;
  /** The result is the same for every day through this one. */
  readonly validThrough: number;
}

/** Pops the changes that ended before `day`, and returns the latest one still in force. */
function findLatestInForce(stack: ItemChange[], day: Day): ItemChange | undefined {
  while (stack.length > 0) {
    const change = stack[stack.length - 1]!;
    if (change.until === undefined || change.until >= day) return change;
    stack.pop();
  }
  return undefined;
}

/**
 * Returns a function that finds the change that governs a day: any pause, else the scenario's
 * latest amount change, else the baseline's. It must be called with non-decreasing days.
 */
export function createChangeFinder(changes: readonly ItemChange[]): (day: Day) => ChangeInForce {
  const sorted = changes.slice().sort((a, b) => a.from - b.from || compareIds(a, b));
  const pauses: ItemChange[] = [];
  const scenarioAmounts: ItemChange[] = [];
  const baselineAmounts: ItemChange[] = [];
  let nextIndex = 0;

  return (day) => {
    for (; nextIndex < sorted.length && sorted[nextIndex]!.from <= day; nextIndex++) {
      const change = sorted[nextIndex]!;
      if (change.type === 'pause') pauses.push(change);
      else if (change.scenarioId === undefined) baselineAmounts.push(change);
      else scenarioAmounts.push(change);
    }
    const change =
      findLatestInForce(pauses, day) ??
      findLatestInForce(scenarioAmounts, day) ??
      findLatestInForce(baselineAmounts, day);
    const nextFrom = sorted[nextIndex]?.from ?? Infinity;
    return { change, validThrough: Math.min(change?.until ?? Infinity, nextFrom - 1) };
  };
}
