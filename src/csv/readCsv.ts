import { parseTypedNumber } from '../domain/numberText';
import { FORMAT_VERSION } from './columns';
import { collectRecords, type FileRecords } from './reading/collectRecords';
import { detectConventions, type Question } from './reading/conventions';
import type { Conventions } from './reading/parseCell';
import { readTable, type TableRow } from './reading/readTable';
import { MAX_FILE_BYTES, RefusalError, type Refusal } from './refusal';
import { scaleProgress, type Steps } from './steps';

export interface CsvContents extends FileRecords {
  /** The headings of the ignored columns. "" stands for values under no heading. */
  unknownColumns: readonly string[];
}

export type ReadResult =
  | { status: 'refused'; refusal: Refusal }
  | { status: 'ambiguous'; questions: Question[] }
  | { status: 'read'; contents: CsvContents };

function assertSupportedVersion(rows: readonly TableRow[]): void {
  rows.forEach(({ rowType, cells, line }) => {
    if (rowType?.collection !== 'settings') return;
    const version = Number(parseTypedNumber(cells.formatVersion ?? '', '.'));
    if (version > FORMAT_VERSION) throw new RefusalError('newerVersion', { line, version });
  });
}

function* readContents(text: string, answers: Partial<Conventions>): Steps<ReadResult> {
  // Callers check the size in bytes before reading. A character is at least one byte.
  if (text.length > MAX_FILE_BYTES) throw new RefusalError('fileTooLarge');
  const { rows, unknownColumns } = yield* scaleProgress(0, 0.4, readTable(text));
  if (rows.length === 0) throw new RefusalError('noRows');
  assertSupportedVersion(rows);
  const detected = yield* scaleProgress(0.4, 0.6, detectConventions(rows, answers));
  if (detected.questions.length > 0) return { status: 'ambiguous', questions: detected.questions };
  const records = yield* scaleProgress(0.6, 1, collectRecords(rows, detected.conventions));
  return { status: 'read', contents: { ...records, unknownColumns } };
}

/**
 * Reads a file into records, independently of any plan. After an `ambiguous` result, call it again
 * with the user's `answers`.
 */
export function* readCsv(text: string, answers: Partial<Conventions> = {}): Steps<ReadResult> {
  try {
    return yield* readContents(text, answers);
  } catch (error) {
    if (error instanceof RefusalError) return { status: 'refused', refusal: error.refusal };
    throw error;
  }
}
