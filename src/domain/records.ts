import type { Day } from './day';
import type { Horizon } from './horizon';
import type { Money, Rate } from './money';

// Records are flat and their field names are the CSV column names. An optional field is absent or
// undefined, never null. Records and plans are immutable.

export const ACCOUNT_TYPES = ['current', 'savings', 'credit', 'cash'] as const;
export const ITEM_KINDS = ['recurring', 'oneoff', 'transfer'] as const;
export const DIRECTIONS = ['in', 'out'] as const;
export const SCHEDULE_UNITS = ['day', 'week', 'month', 'year'] as const;
export const WEEKEND_SHIFTS = ['earlier', 'later'] as const;
export const ITEM_CHANGE_TYPES = ['pause', 'amount'] as const;
export const BUDGET_PERIODS = ['week', 'fortnight', 'month', 'quarter', 'year'] as const;
export const DEBT_TYPES = ['loan', 'mortgage', 'credit_card', 'store_card'] as const;
export const DEBT_EVENT_TYPES = ['purchase', 'fee', 'extra_payment', 'limit_change'] as const;

export interface Account {
  id: string;
  name: string;
  type: (typeof ACCOUNT_TYPES)[number];
  balance: Money;
  balanceDate: Day;
  overdraftLimit?: Money;
  overdraftApr?: Rate;
  creditApr?: Rate;
  interestPostDay: number;
  target?: Money;
  includeInCombined: boolean;
  archived: boolean;
}

export interface Category {
  id: string;
  name: string;
  /** "#RRGGBB". */
  colour?: string;
}

export interface Item {
  id: string;
  name: string;
  accountId: string;
  kind: (typeof ITEM_KINDS)[number];
  direction: (typeof DIRECTIONS)[number];
  toAccountId?: string;
  categoryId?: string;
  scenarioId?: string;
  expected: Money;
  low?: Money;
  high?: Money;
  start: Day;
  end?: Day;
  /** Absent for an item that occurs once, on `start`. */
  scheduleUnit?: (typeof SCHEDULE_UNITS)[number];
  /** Absent means 1. */
  scheduleEvery?: number;
  scheduleDayOfMonth?: number;
  scheduleSecondDay?: number;
  /** 1 to 4, or -1 for the last. */
  scheduleNth?: number;
  /** 1 for Monday to 7 for Sunday. */
  scheduleWeekday?: number;
  weekendShift?: (typeof WEEKEND_SHIFTS)[number];
  risePercent?: Rate;
  riseFrom?: Day;
}

export interface ItemChange {
  id: string;
  itemId: string;
  scenarioId?: string;
  type: (typeof ITEM_CHANGE_TYPES)[number];
  from: Day;
  until?: Day;
  amount?: Money;
}

export interface Budget {
  id: string;
  name: string;
  categoryId?: string;
  accountId: string;
  amount: Money;
  period: (typeof BUDGET_PERIODS)[number];
  start: Day;
  low?: Money;
  high?: Money;
}

export interface Spend {
  id: string;
  budgetId?: string;
  categoryId?: string;
  accountId: string;
  amount: Money;
  date: Day;
  note?: string;
}

export interface Debt {
  id: string;
  name: string;
  type: (typeof DEBT_TYPES)[number];
  /** The paying account. */
  accountId?: string;
  balance: Money;
  balanceDate: Day;
  apr: Rate;
  /** Either `minFixed` is present, or both `minPercent` and `minFloor` are. */
  minFixed?: Money;
  minPercent?: Rate;
  minFloor?: Money;
  minPlusInterest?: boolean;
  paymentDay: number;
  limit?: Money;
}

export interface DebtEvent {
  id: string;
  debtId: string;
  scenarioId?: string;
  type: (typeof DEBT_EVENT_TYPES)[number];
  date: Day;
  amount: Money;
  interestFreeUntil?: Day;
  note?: string;
  repeatMonthly?: boolean;
  until?: Day;
}

export interface Scenario {
  id: string;
  name: string;
  createdAt: Day;
}

/** States that the posting of `sourceId` on `date` is included in the balance of `holderId`. */
export interface Settlement {
  id: string;
  holderId: string;
  sourceId: string;
  date: Day;
}

/** The settings that belong to the plan and are exported with it. */
export interface Settings {
  currency: string;
  /** 0 for Sunday to 6 for Saturday. */
  weekStart: number;
  defaultHorizon: Horizon;
}
