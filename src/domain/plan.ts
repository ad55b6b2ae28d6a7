import type {
  Account,
  Budget,
  Category,
  Debt,
  DebtEvent,
  Item,
  ItemChange,
  Scenario,
  Settings,
  Settlement,
  Spend,
} from './records';

export interface RecordTypes {
  accounts: Account;
  categories: Category;
  items: Item;
  itemChanges: ItemChange;
  budgets: Budget;
  spends: Spend;
  debts: Debt;
  debtEvents: DebtEvent;
  scenarios: Scenario;
  settlements: Settlement;
}

export type CollectionName = keyof RecordTypes;
export type PlanRecord = RecordTypes[CollectionName];
export type Collections = { readonly [Name in CollectionName]: readonly RecordTypes[Name][] };
export type Plan = Collections & { readonly settings: Settings };

/** A pure edit. Collections that it leaves unchanged keep their identity. */
export type PlanEdit = (plan: Plan) => Plan;

export const EMPTY_PLAN: Plan = {
  accounts: [],
  categories: [],
  items: [],
  itemChanges: [],
  budgets: [],
  spends: [],
  debts: [],
  debtEvents: [],
  scenarios: [],
  settlements: [],
  settings: { currency: '£', weekStart: 1, defaultHorizon: '3M' },
};

export function findById<T extends { id: string }>(
  records: readonly T[],
  id: string | undefined,
): T | undefined {
  return id === undefined ? undefined : records.find((record) => record.id === id);
}

/** Tells whether `record` applies under `scenarioId`; undefined selects the baseline. */
export function isInScenario(
  record: { scenarioId?: string },
  scenarioId: string | undefined,
): boolean {
  return record.scenarioId === undefined || record.scenarioId === scenarioId;
}

/** Tells whether `record` posts to or from the account `accountId`. */
export function usesAccount(
  record: { accountId?: string; toAccountId?: string },
  accountId: string,
): boolean {
  return record.accountId === accountId || record.toAccountId === accountId;
}
