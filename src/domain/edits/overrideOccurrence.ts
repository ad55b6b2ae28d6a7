import type { Day } from '../day';
import type { Money } from '../money';
import type { PlanEdit } from '../plan';
import { saveItemChange } from './saveItemChange';

/** Identifies one occurrence of an item, and the scenario (or baseline) that an edit belongs to. */
export interface OccurrenceKey {
  itemId: string;
  /** The date before any weekend shift. */
  scheduledDate: Day;
  scenarioId: string | undefined;
}

/** Stores a one-day change that skips an occurrence or gives it a new amount. */
export function overrideOccurrence(
  { itemId, scheduledDate, scenarioId }: OccurrenceKey,
  override: Money | 'skip',
  createId: () => string,
): PlanEdit {
  const change = { id: createId(), itemId, scenarioId, from: scheduledDate, until: scheduledDate };
  return saveItemChange(
    override === 'skip'
      ? { ...change, type: 'pause' }
      : { ...change, type: 'amount', amount: override },
  );
}
