import type { FieldDefinition } from '../../domain/collections';
import type { DecimalMark } from '../../domain/numberText';
import { visitInSteps, type Steps } from '../steps';
import type { DayOrder } from './dateText';
import { isNumeric, parseDayCell, parseNumberCell, type Conventions } from './parseCell';
import type { TableRow } from './readTable';

export interface ExampleCell {
  line: number;
  column: string;
  text: string;
}

/** A convention that the file does not settle, although a value depends on it. */
export interface Question {
  convention: keyof Conventions;
  /** One cell that reads both ways, or two cells that contradict each other. */
  examples: [ExampleCell] | [ExampleCell, ExampleCell];
}

/** The first cell seen that fits only the first option, only the second, or both differently. */
type Evidence = Partial<Record<'first' | 'second' | 'both', ExampleCell>>;

export const DAY_ORDERS: readonly [DayOrder, DayOrder] = ['dayFirst', 'monthFirst'];
export const DECIMAL_MARKS: readonly [DecimalMark, DecimalMark] = ['.', ','];

const STARTS_WITH_YEAR = /^\d{4}/;

function addEvidence(evidence: Evidence, cell: ExampleCell, readings: unknown[]): void {
  if (readings[0] === readings[1]) return;
  if (readings[1] === undefined) evidence.first ??= cell;
  else if (readings[0] === undefined) evidence.second ??= cell;
  else evidence.both ??= cell;
}

function examineCell(
  evidence: Record<keyof Conventions, Evidence>,
  definition: FieldDefinition,
  cell: ExampleCell,
): void {
  if (definition.type === 'day' && !STARTS_WITH_YEAR.test(cell.text)) {
    const readings = DAY_ORDERS.map((dayOrder) => parseDayCell(cell.text, dayOrder));
    addEvidence(evidence.dayOrder, cell, readings);
  } else if (isNumeric(definition)) {
    const readings = DECIMAL_MARKS.map((mark) => parseNumberCell(definition, cell.text, mark));
    addEvidence(evidence.decimalMark, cell, readings);
  }
}

function listQuestions(convention: keyof Conventions, evidence: Evidence): Question[] {
  const { first, second, both } = evidence;
  if (first && second) return [{ convention, examples: [first, second] }];
  return both && !first && !second ? [{ convention, examples: [both] }] : [];
}

/**
 * Decides the day order and the decimal mark once for all `rows`. `answers` override the file.
 * `conventions` is meaningful only if `questions` is empty.
 */
export function* detectConventions(
  rows: readonly TableRow[],
  answers: Partial<Conventions>,
): Steps<{ conventions: Conventions; questions: Question[] }> {
  const evidence: Record<keyof Conventions, Evidence> = { dayOrder: {}, decimalMark: {} };
  yield* visitInSteps(rows, ({ line, cells, rowType, syntaxProblem }) => {
    if (!rowType || syntaxProblem) return;
    for (const column in cells) {
      const definition = rowType.fields[column];
      const text = cells[column];
      if (definition && text) examineCell(evidence, definition, { line, column, text });
    }
  });
  return {
    conventions: {
      dayOrder: answers.dayOrder ?? DAY_ORDERS[evidence.dayOrder.second ? 1 : 0],
      decimalMark: answers.decimalMark ?? DECIMAL_MARKS[evidence.decimalMark.second ? 1 : 0],
    },
    questions: (['dayOrder', 'decimalMark'] as const)
      .filter((convention) => answers[convention] === undefined)
      .flatMap((convention) => listQuestions(convention, evidence[convention])),
  };
}
