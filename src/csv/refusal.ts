export const MAX_FILE_BYTES = 25_000_000;
export const MAX_ROW_COUNT = 200_000;
/** The width of the widest spreadsheet: column ZZZ. */
export const MAX_COLUMN_COUNT = 18_278;

/** Why a whole file cannot be imported. Each reason has a message under `csv.refusal`. */
export interface Refusal {
  reason:
    | 'unreadable'
    | 'notUtf8'
    | 'fileTooLarge'
    | 'tooManyRows'
    | 'tooManyColumns'
    | 'fieldTooLong'
    | 'newerVersion'
    | 'emptyFile'
    | 'noHeader'
    | 'duplicateColumn'
    | 'noRows';
  params?: Readonly<Record<string, string | number>>;
}

export class RefusalError extends Error {
  readonly refusal: Refusal;

  constructor(reason: Refusal['reason'], params?: Refusal['params']) {
    super(`CSV file refused: ${reason}`);
    this.refusal = { reason, params };
  }
}
