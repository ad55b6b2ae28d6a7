import type { Day } from '../domain/day';
import type { Money } from '../domain/money';

/**
 * The postings of one record as parallel columns, in date order, so that five years of them take no
 * object or call each. Amounts are unsigned minor units, and NaN where too large. `low` and `high`
 * are the `expected` array itself for a record without that bound.
 */
export interface PostingTable {
  readonly dates: readonly Day[];
  /** The dates before any weekend shift. */
  readonly scheduledDates: readonly Day[];
  readonly low: ArrayLike<number>;
  readonly expected: ArrayLike<number>;
  readonly high: ArrayLike<number>;
}

export type AmountColumns = Pick<PostingTable, 'low' | 'expected' | 'high'>;

/** Builds a column from `amount`, and one from each of the bounds that is present. */
export function createAmountColumns(
  amount: Money,
  { low, high }: { low?: Money; high?: Money },
  createColumn: (original: Money) => ArrayLike<number>,
): AmountColumns {
  const expected = createColumn(amount);
  return {
    low: low === undefined ? expected : createColumn(low),
    expected,
    high: high === undefined ? expected : createColumn(high),
  };
}

/** Creates the table of postings that have no range and no weekend shift. */
export function createFixedTable(dates: readonly Day[], amounts: readonly number[]): PostingTable {
  return { dates, scheduledDates: dates, low: amounts, expected: amounts, high: amounts };
}
