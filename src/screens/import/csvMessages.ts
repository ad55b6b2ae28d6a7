import type { TFunction } from 'i18next';
import type { CsvProblemReason, Problem } from '../../csv/badRow';
import type { Refusal } from '../../csv/refusal';
import { describeViolation } from '../../i18n/describeViolation';
import { csv } from '../../i18n/en/csv';

const MAX_EXCERPT_LENGTH = 40;
const MAX_LISTED_HEADINGS = 20;

/** Shortens text from a file to one line without control characters. */
export function createExcerpt(text: string): string {
  const characters = Array.from(text.replace(/[^ -~\u00a0-\uffff]+/g, ' '));
  const ellipsis = characters.length > MAX_EXCERPT_LENGTH ? '…' : '';
  return characters.slice(0, MAX_EXCERPT_LENGTH).join('') + ellipsis;
}

function isCsvReason(reason: Problem['reason']): reason is CsvProblemReason {
  return reason in csv.problem;
}

export function describeProblem(t: TFunction, { column, reason, params }: Problem): string {
  if (!isCsvReason(reason)) return describeViolation(t, { field: column, reason, params });
  return t(`csv.problem.${reason}`, { otherLine: '', recordName: '', ...params });
}

export function describeRefusal(t: TFunction, { reason, params }: Refusal): string {
  return t(`csv.refusal.${reason}`, { line: '', column: '', version: '', ...params });
}

export function describeCell(
  t: TFunction,
  { line, column, text }: { line: number; column: string; text: string | undefined },
): string {
  if (text === undefined) return t('csv.cell', { line, column });
  return t('csv.cellWithText', { line, column, text: createExcerpt(text) });
}

export function describeUnknownColumns(t: TFunction, unknownColumns: readonly string[]): string {
  const headings = unknownColumns
    .slice(0, MAX_LISTED_HEADINGS)
    .map((heading) => createExcerpt(heading) || t('csv.noHeading'));
  if (unknownColumns.length > MAX_LISTED_HEADINGS) headings.push('…');
  return t('csv.unknownColumns', { headings: headings.join(', ') });
}
