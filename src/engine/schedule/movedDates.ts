import { addDays, type Day, type DayRange } from '../../domain/day';

/** A payment that moves further than this counts as a different one. */
const MAX_MOVE_DAYS = 14;

/** Lists the dates of one version of a schedule within `range`. */
export type DateLister = (range: DayRange) => Day[];

export function includesDate(listDates: DateLister, date: Day): boolean {
  return listDates({ first: date, last: date }).length > 0;
}

/** The earlier date wins a tie. */
function findNearestDate(listDates: DateLister, day: Day): Day | undefined {
  const range = { first: addDays(day, -MAX_MOVE_DAYS), last: addDays(day, MAX_MOVE_DAYS) };
  return listDates(range).sort((a, b) => Math.abs(a - day) - Math.abs(b - day) || a - b)[0];
}

/** Follows a payment across an edit. Two dates are the same payment if each is the other's nearest. */
export function findMovedDate(before: DateLister, after: DateLister, date: Day): Day | undefined {
  const candidate = findNearestDate(after, date);
  if (candidate === undefined) return undefined;
  return findNearestDate(before, candidate) === date ? candidate : undefined;
}
