import { getEarlierDay, type Day } from '../domain/day';
import { groupBy } from '../domain/groupBy';
import { isInScenario, type Plan } from '../domain/plan';
import type { Budget, DebtEvent, Item, ItemChange, Settlement, Spend } from '../domain/records';
import { getBudgetPeriod, getBudgetPeriodIndex } from './budgets/periods';
import { groupChangesByItem } from './schedule/occurrences';

type Groups<T> = ReadonlyMap<string | undefined, readonly T[]>;

/** A plan under one scenario on one day, with its records indexed for projection. */
export interface ForecastContext {
  readonly plan: Plan;
  readonly today: Day;
  readonly scenarioId: string | undefined;
  readonly itemsByAccount: Groups<Item>;
  readonly transfersByDestination: Groups<Item>;
  readonly changesByItem: Groups<ItemChange>;
  readonly budgetsByAccount: Groups<Budget>;
  /** The spend indexes omit spends that are too old to affect any balance. */
  readonly spendsByAccount: Groups<Spend>;
  readonly spendsByBudget: Groups<Spend>;
  readonly eventsByDebt: Groups<DebtEvent>;
  readonly settlementsBySource: Groups<Settlement>;
}

/** Indexes the spends since the earliest balance date, and those of the budget periods since. */
function indexSpends({ accounts, budgets, spends }: Plan, today: Day) {
  const earliestDay = accounts
    .filter((account) => !account.archived)
    .reduce((day, account) => getEarlierDay(day, account.balanceDate), today);
  const periodStartByBudget = new Map<string | undefined, Day>(
    budgets.map((budget) => [
      budget.id,
      getBudgetPeriod(budget, getBudgetPeriodIndex(budget, earliestDay)).first,
    ]),
  );
  const first = Array.from(periodStartByBudget.values()).reduce(getEarlierDay, earliestDay);
  const accountSpends: Spend[] = [];
  const budgetSpends: Spend[] = [];
  for (let index = 0; index < spends.length; index++) {
    const spend = spends[index]!;
    if (spend.date < first) continue;
    if (spend.date >= earliestDay) accountSpends.push(spend);
    const periodStart = periodStartByBudget.get(spend.budgetId);
    if (periodStart !== undefined && spend.date >= periodStart) budgetSpends.push(spend);
  }
  return {
    spendsByAccount: groupBy(accountSpends, (spend) => spend.accountId),
    spendsByBudget: groupBy(budgetSpends, (spend) => spend.budgetId),
  };
}

/** Indexes `plan`. An undefined `scenarioId` selects the baseline. */
export function createContext(plan: Plan, today: Day, scenarioId?: string): ForecastContext {
  const items = plan.items.filter((item) => isInScenario(item, scenarioId));
  const transfers = items.filter((item) => item.kind === 'transfer');
  const events = plan.debtEvents.filter((event) => isInScenario(event, scenarioId));
  return {
    plan,
    today,
    scenarioId,
    itemsByAccount: groupBy(items, (item) => item.accountId),
    transfersByDestination: groupBy(transfers, (item) => item.toAccountId),
    changesByItem: groupChangesByItem(plan.itemChanges, scenarioId),
    budgetsByAccount: groupBy(plan.budgets, (budget) => budget.accountId),
    ...indexSpends(plan, today),
    eventsByDebt: groupBy(events, (event) => event.debtId),
    settlementsBySource: groupBy(plan.settlements, (settlement) => settlement.sourceId),
  };
}

const NO_DATES: ReadonlySet<Day> = new Set();

/** Returns the dates on which postings of `sourceId` are already in the balance of `holderId`. */
export function getSettledDates(
  context: ForecastContext,
  holderId: string,
  sourceId: string,
): ReadonlySet<Day> {
  const dates = context.settlementsBySource
    .get(sourceId)
    ?.filter((settlement) => settlement.holderId === holderId)
    .map((settlement) => settlement.date);
  return dates ? new Set(dates) : NO_DATES;
}
