import { parseArgs } from 'node:util';
import { DAY_ORDERS, DECIMAL_MARKS } from '../../src/csv/reading/conventions';
import { fromLocalDate, parseIsoDay } from '../../src/domain/day';
import { ReplayError } from './replayError';

export const ANSWER_OPTIONS = {
  dayOrder: `--day-order ${DAY_ORDERS.join('|')}`,
  decimalMark: `--decimal-mark ${DECIMAL_MARKS.join('|')}`,
};

const USAGE =
  'Usage: npm run -s replay -- FILE [--today YYYY-MM-DD] [--scenario ID] [--export] ' +
  `[${ANSWER_OPTIONS.dayOrder}] [${ANSWER_OPTIONS.decimalMark}]`;

const OPTIONS = {
  today: { type: 'string' },
  scenario: { type: 'string' },
  export: { type: 'boolean', default: false },
  'day-order': { type: 'string' },
  'decimal-mark': { type: 'string' },
} as const;

function splitArguments(args: string[]) {
  try {
    return parseArgs({ args, options: OPTIONS, allowPositionals: true });
  } catch (error) {
    throw new ReplayError(`${(error as Error).message}\n${USAGE}`);
  }
}

function parseChoice<Choice>(choices: readonly Choice[], text: string | undefined) {
  const choice = choices.find((candidate) => candidate === text);
  if (choice !== text) throw new ReplayError(`Invalid option value: ${text}\n${USAGE}`);
  return choice;
}

export function parseOptions(args: string[]) {
  const { values, positionals } = splitArguments(args);
  const [path] = positionals;
  if (path === undefined || positionals.length > 1) throw new ReplayError(USAGE);
  const today = values.today === undefined ? fromLocalDate(new Date()) : parseIsoDay(values.today);
  if (today === undefined) throw new ReplayError(`Invalid --today: ${values.today}\n${USAGE}`);
  const answers = {
    dayOrder: parseChoice(DAY_ORDERS, values['day-order']),
    decimalMark: parseChoice(DECIMAL_MARKS, values['decimal-mark']),
  };
  return { path, today, scenarioId: values.scenario, printsExport: values.export, answers };
}
