import { addDays, formatIsoDay, type Day } from '../../src/domain/day';
import { formatDecimalMoney } from '../../src/domain/money';
import { compareCodeUnits } from '../../src/domain/ordering';
import { listBudgetCards, type BudgetCard } from '../../src/engine/budgets/cards';
import type { DebtProjection } from '../../src/engine/debts/projectDebt';
import type { Projection } from '../../src/engine/projectPlan';
import type { BalanceSeries } from '../../src/engine/series';
import { ReplayError } from './replayError';

type Entry = [id: string, value: unknown];

const COMBINED_KEY = 'combined';

function formatAmount(amount: number | undefined): string {
  if (amount !== undefined && Number.isSafeInteger(amount)) return formatDecimalMoney(amount);
  throw new ReplayError('An amount is too large for exact arithmetic');
}

function mapDates(
  { start, tooLargeFrom }: { start: Day; tooLargeFrom: Day | undefined },
  dayCount: number,
  formatValue: (index: number) => unknown,
) {
  if (tooLargeFrom !== undefined) {
    const date = formatIsoDay(tooLargeFrom);
    throw new ReplayError(`A balance is too large for exact arithmetic from ${date}`);
  }
  const dates = Array.from({ length: dayCount }, (_, index) => formatIsoDay(addDays(start, index)));
  return Object.fromEntries(dates.map((date, index) => [date, formatValue(index)]));
}

function formatBalances(series: BalanceSeries) {
  const lines = [series.worst, series.expected, series.best];
  return mapDates(series, series.expected.length, (index) =>
    lines.map((line) => formatAmount(line[index])),
  );
}

function formatDebt(projection: DebtProjection) {
  const { payoff, balances } = projection;
  return {
    payoff: payoff.date === undefined ? null : formatIsoDay(payoff.date),
    balances: mapDates(projection, balances.length, (index) => formatAmount(balances[index])),
  };
}

function formatBudget(card: BudgetCard) {
  return {
    spent: formatAmount(card.spent),
    remaining: formatAmount(card.remaining),
    allowance: formatAmount(card.allowance),
    projected: formatAmount(card.projected),
  };
}

function sortById(entries: Entry[]): Entry[] {
  return entries.sort(([first], [second]) => compareCodeUnits(first, second));
}

/** Keeps the order of `entries`, which an object would not do for integer-like ids. */
function serialiseEntries(entries: Entry[]): string {
  const members = entries.map(([id, value]) => `${JSON.stringify(id)}:${JSON.stringify(value)}`);
  return `{${members.join(',')}}`;
}

/** Serialises every closing balance, payoff date and budget card of `projection` as JSON. */
export function formatForecast({ plan, today, combined, accounts, debts }: Projection): string {
  if (accounts.some(({ account }) => account.id === COMBINED_KEY)) {
    throw new ReplayError(`The account id "${COMBINED_KEY}" collides with the combined series`);
  }
  const accountEntries = accounts.map((series): Entry => [
    series.account.id,
    formatBalances(series),
  ]);
  const debtEntries = debts.map((series): Entry => [series.debt.id, formatDebt(series)]);
  const budgetEntries = listBudgetCards(plan, today).flatMap(({ budget, card }): Entry[] =>
    card ? [[budget.id, formatBudget(card)]] : [],
  );
  const combinedEntry: Entry = [COMBINED_KEY, formatBalances(combined)];
  const sections = [
    `"balances":${serialiseEntries([combinedEntry, ...sortById(accountEntries)])}`,
    `"debts":${serialiseEntries(sortById(debtEntries))}`,
    `"budgets":${serialiseEntries(sortById(budgetEntries))}`,
  ];
  return `{${sections.join(',')}}\n`;
}
