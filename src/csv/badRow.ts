import type { Violation, ViolationReason } from '../domain/validation/violation';

/** Reasons that only a file can give. Each has a message under `csv.problem`. */
export type CsvProblemReason =
  | 'unclosedQuote'
  | 'extraCell'
  | 'unusedColumn'
  | 'otherDecimalMark'
  | 'otherDayOrder'
  | 'ambiguousYear'
  | 'serialDate'
  | 'repeatedId'
  | 'repeatedSettings'
  | 'dependsOnBadRow'
  | 'conflictsWithPlan';

export interface Problem {
  /** A column name, or the 1-based position of a column that has none. */
  column: string;
  reason: ViolationReason | CsvProblemReason;
  params?: Violation['params'];
}

export interface SourceRow {
  /** The 1-based line that the row starts on. */
  line: number;
  /** The text of each non-empty cell, by column name. */
  cells: Readonly<Partial<Record<string, string>>>;
}

/** A row that the import skips. */
export interface BadRow extends SourceRow {
  problems: readonly Problem[];
}

export function createBadRow({ line, cells }: SourceRow, problems: readonly Problem[]): BadRow {
  return { line, cells, problems };
}
