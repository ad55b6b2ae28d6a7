import { formatIsoDay } from '../../src/domain/day';
import { formatDecimalMoney } from '../../src/domain/money';
import { projectPlan } from '../../src/engine/projectPlan';
import { getBalances } from '../../src/engine/series';
import { selectView } from '../../src/engine/views/view';
import {
  buildAccount,
  buildDebt,
  buildDebtEvent,
  buildOneOff,
  buildPlan,
  parseDay,
  TODAY,
  TODAY_ISO,
} from '../builders';

// Engine tests state their inputs and results as text: '2027-01-07' and '12.50'.

export function parseRange(first, last) {
  return { first: parseDay(first), last: parseDay(last) };
}

/** Projects `buildPlan(records)`, and selects `accountId` or the combined view. */
export function projectView(records, { today = TODAY_ISO, accountId, scenarioId } = {}) {
  return selectView(projectPlan(buildPlan(records), parseDay(today), scenarioId), accountId);
}

/** Returns the worst, expected and best closing balances of one date. */
export function readLines(series, date) {
  const { worst, expected, best } = getBalances(series, parseDay(date));
  return [worst, expected, best].map(formatDecimalMoney);
}

/** Returns the expected closing balance of each of `dates`. */
export function readBalances(series, ...dates) {
  return dates.map((date) => readLines(series, date)[1]);
}

/** Formats `record.date`, followed by the amounts in `fields`. */
export function formatDated(record, ...fields) {
  const amounts = fields.map((field) => formatDecimalMoney(record[field]));
  return [formatIsoDay(record.date), ...amounts].join(' ');
}

export function formatPostings(postings) {
  return postings.map(
    (posting) => `${formatDated(posting, 'amount')} ${posting.kind} ${posting.status}`,
  );
}

export function buildSavings(overrides = {}) {
  return buildAccount({ id: 'savings', type: 'savings', balance: '500.00', ...overrides });
}

/** Builds a one-off transfer of 100.00 to the account of `buildSavings`, on 10 January. */
export function buildTransfer(overrides = {}) {
  const defaults = { toAccountId: 'savings', expected: '100.00', start: '2027-01-10' };
  return buildOneOff({ kind: 'transfer', ...defaults, ...overrides });
}

/** Projects `buildDebt(fields)` with one debt event, `event-0` and so on, for each of `events`. */
export function projectOneDebt(fields, events = [], settlements = []) {
  const debtEvents = events.map((event, index) =>
    buildDebtEvent({ id: `event-${index}`, ...event }),
  );
  return projectView({ debts: [buildDebt(fields)], debtEvents, settlements }).projection.debts[0];
}

/** Formats the first `count` rows of a debt as "date interest payment closing". */
export function formatDebtRows({ rows }, count = 1) {
  return rows.slice(0, count).map((row) => formatDated(row, 'interest', 'payment', 'closing'));
}

/** Serialises every projected daily balance of every account, debt and the combined view. */
export function serialiseBalances(plan, scenarioId?) {
  const { accounts, combined, debts } = projectPlan(plan, TODAY, scenarioId);
  return [...accounts, combined]
    .flatMap(({ worst, expected, best }) => [worst, expected, best])
    .concat(debts.map(({ balances }) => balances))
    .map((line) => Buffer.from(line.slice().buffer).toString('base64'));
}
