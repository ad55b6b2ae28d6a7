import { readFileSync, statSync } from 'node:fs';
import type { BadRow } from '../../src/csv/badRow';
import { previewImport } from '../../src/csv/previewImport';
import { readCsv } from '../../src/csv/readCsv';
import type { Question } from '../../src/csv/reading/conventions';
import type { Conventions } from '../../src/csv/reading/parseCell';
import { MAX_FILE_BYTES } from '../../src/csv/refusal';
import { runAllSteps } from '../../src/csv/steps';
import { EMPTY_PLAN, type Plan } from '../../src/domain/plan';
import { createTranslator } from '../../src/i18n/createTranslator';
import { createFormat } from '../../src/i18n/format';
import {
  describeCell,
  describeProblem,
  describeRefusal,
  describeUnknownColumns,
} from '../../src/screens/import/csvMessages';
import { decodeUtf8 } from '../decodeUtf8';
import { ANSWER_OPTIONS } from './parseOptions';
import { ReplayError } from './replayError';

const { t } = createTranslator(
  createFormat({ ...EMPTY_PLAN.settings, locale: 'en-GB', currentYear: new Date().getFullYear() }),
);

function readText(path: string): string {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats || stats.isDirectory()) throw new ReplayError(`No such file: ${path}`);
  if (stats.size > MAX_FILE_BYTES) throw new ReplayError(t('csv.refusal.fileTooLarge'));
  const text = decodeUtf8(readFileSync(path));
  if (text === undefined) throw new ReplayError(t('csv.refusal.notUtf8'));
  return text;
}

function describeQuestion({ convention, examples }: Question): string[] {
  return [
    `${t(`csv.question.${convention}`)} Pass ${ANSWER_OPTIONS[convention]}`,
    ...examples.map((example) => `  ${describeCell(t, example)}`),
  ];
}

function describeBadRow({ line, cells, problems }: BadRow): string[] {
  return problems.map((problem) => {
    const cell = describeCell(t, { line, column: problem.column, text: cells[problem.column] });
    return `${cell}: ${describeProblem(t, problem)}`;
  });
}

/** Imports a file into an empty plan. Throws a ReplayError unless every row is imported. */
export function readPlanFile(
  path: string,
  answers: Partial<Conventions> = {},
): { plan: Plan; warning: string | undefined } {
  const result = runAllSteps(readCsv(readText(path), answers));
  if (result.status === 'refused') throw new ReplayError(describeRefusal(t, result.refusal));
  if (result.status === 'ambiguous') {
    throw new ReplayError(result.questions.flatMap(describeQuestion).join('\n'));
  }
  const { plan, badRows } = runAllSteps(previewImport(result.contents, EMPTY_PLAN, 'replace'));
  if (badRows.length > 0) throw new ReplayError(badRows.flatMap(describeBadRow).join('\n'));
  const { unknownColumns } = result.contents;
  const warning = unknownColumns.length > 0 ? describeUnknownColumns(t, unknownColumns) : undefined;
  return { plan, warning };
}
