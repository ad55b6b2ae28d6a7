import { addDays, getEarlierDay, type Day, type DayRange } from '../../domain/day';
import { findLargestInteger } from '../math/bisect';
import { findFirstDayBelow, type DatedLine } from '../accounts/datedLine';

/** A payment, or a series of equal payments, whose first date is to be chosen. */
interface StartSearch {
  readonly candidates: DayRange;
  readonly amount: number;
  readonly floor: number;
  /** The line without the payments. */
  readonly currentLine: DatedLine;
  /** Returns the line with the payments beginning on `start`. */
  runFrom(start: Day): DatedLine;
  /** Returns the last day to check for `start`. It must not decrease as `start` increases. */
  getLastDay(start: Day): Day;
}

/** Finds the last start, from `start` on, that is known to fail; undefined if `start` fits. */
function findLastRejectedStart(search: StartSearch, start: Day): Day | undefined {
  const { candidates, amount, floor, currentLine, runFrom } = search;
  const last = search.getLastDay(start);
  // A day that one payment takes below `floor` rejects every start up to it, without a rerun.
  for (let day = last; day >= start; day--) {
    if (currentLine.values[day - currentLine.start]! - amount < floor) return day;
  }

  const isRejected = (first: Day) =>
    findFirstDayBelow(runFrom(first), floor, { first, last }) !== undefined;
  if (!isRejected(start)) return undefined;
  // While `last` is fixed, a later start only raises balances, so rejection is monotonic.
  const maxDelay = getEarlierDay(last, candidates.last) - start;
  return addDays(
    start,
    findLargestInteger(0, maxDelay, (delay) => isRejected(addDays(start, delay))),
  );
}

/** Finds the first candidate from which the line stays at or above `floor` through its last day. */
export function findEarliestStart(search: StartSearch): Day | undefined {
  let start = search.candidates.first;
  while (start <= search.candidates.last) {
    const rejectedStart = findLastRejectedStart(search, start);
    if (rejectedStart === undefined) return start;
    start = addDays(rejectedStart, 1);
  }
  return undefined;
}
