import { addMonths, getMonthIndex, type Day } from '../../domain/day';
import type { Money } from '../../domain/money';
import type { Item, ItemChange } from '../../domain/records';
import { createChangeFinder } from './changes';

/** Consecutive occurrences of an item that have the same amounts. */
interface AmountRun {
  readonly scheduledDates: readonly Day[];
  /** The expected amount before rises: the item's own, or that of the change in force. */
  readonly amount: Money;
  readonly riseCount: number;
}

function getRiseDate({ riseFrom }: Item, riseIndex: number): number {
  return riseFrom === undefined ? Infinity : addMonths(riseFrom, riseIndex * 12);
}

/** Counts the rises of `item` dated on or before `day`. */
export function countRisesThrough(item: Item, day: Day): number {
  if (item.riseFrom === undefined || day < item.riseFrom) return 0;
  const yearCount = Math.floor((getMonthIndex(day) - getMonthIndex(item.riseFrom)) / 12);
  return getRiseDate(item, yearCount) <= day ? yearCount + 1 : yearCount;
}

/** Splits ascending `scheduledDates` at each change and rise, and drops the paused ones. */
export function listAmountRuns(
  item: Item,
  changes: readonly ItemChange[],
  scheduledDates: readonly Day[],
): AmountRun[] {
  const findChange = createChangeFinder(changes);
  const runs: AmountRun[] = [];
  let index = 0;
  while (index < scheduledDates.length) {
    const startIndex = index;
    const day = scheduledDates[index]!;
    const { change, validThrough } = findChange(day);
    const totalRiseCount = countRisesThrough(item, day);
    const last = Math.min(validThrough, getRiseDate(item, totalRiseCount) - 1);
    while (index < scheduledDates.length && scheduledDates[index]! <= last) index++;
    if (change?.type === 'pause') continue;
    runs.push({
      scheduledDates: scheduledDates.slice(startIndex, index),
      amount: change?.amount ?? item.expected,
      riseCount: totalRiseCount - (change ? countRisesThrough(item, change.from) : 0),
    });
  }
  return runs;
}
