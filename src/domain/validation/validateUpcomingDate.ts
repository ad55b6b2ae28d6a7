import type { Day } from '../day';
import type { Violation } from './violation';

/** Checks a date that a posting moves to. One before `today` would drop it from the forecast. */
export function validateUpcomingDate(
  field: string,
  date: Day | undefined,
  today: Day,
): Violation[] {
  if (date === undefined) return [{ field, reason: 'required' }];
  return date < today ? [{ field, reason: 'pastDate' }] : [];
}
