import { HORIZONS } from './horizon';
import type { CollectionName, RecordTypes } from './plan';
import {
  ACCOUNT_TYPES,
  BUDGET_PERIODS,
  DEBT_EVENT_TYPES,
  DEBT_TYPES,
  DIRECTIONS,
  ITEM_CHANGE_TYPES,
  ITEM_KINDS,
  SCHEDULE_UNITS,
  WEEKEND_SHIFTS,
  type Settings,
} from './records';

interface ReferenceType {
  type: 'reference';
  targets: readonly CollectionName[];
  /** Deleting the target either deletes the referring record or clears the field. */
  onDelete: 'cascade' | 'clear';
}

type FieldType =
  | { type: 'text'; maxLength?: number }
  | { type: 'colour' | 'day' | 'boolean' }
  | { type: 'money'; sign: 'any' | 'nonNegative' | 'positive' }
  | { type: 'rate'; max?: number }
  | { type: 'integer'; min: number; max: number }
  | { type: 'enum'; values: readonly string[] }
  | ReferenceType;

export type FieldDefinition = FieldType & {
  isOptional?: boolean;
  /** The value of a required field whose CSV cell is empty. */
  defaultValue?: number | boolean;
};

export type FieldTable<T> = { readonly [Field in keyof T]-?: FieldDefinition };

/** A record viewed by field name, for code driven by a field table. */
export type FieldValues = Readonly<Record<string, unknown>>;

export function toFieldValues(record: object): FieldValues {
  return record as FieldValues;
}

const TEXT: FieldDefinition = { type: 'text' };
const DAY: FieldDefinition = { type: 'day' };
const BOOLEAN: FieldDefinition = { type: 'boolean' };
const RATE: FieldDefinition = { type: 'rate' };
const SIGNED_MONEY: FieldDefinition = { type: 'money', sign: 'any' };
const NON_NEGATIVE_MONEY: FieldDefinition = { type: 'money', sign: 'nonNegative' };
const POSITIVE_MONEY: FieldDefinition = { type: 'money', sign: 'positive' };

function makeOptional(field: FieldDefinition): FieldDefinition {
  return { ...field, isOptional: true };
}

function defineEnum(values: readonly string[]): FieldDefinition {
  return { type: 'enum', values };
}

function defineInteger(min: number, max: number): FieldDefinition {
  return { type: 'integer', min, max };
}

/** Defines a reference whose record is deleted with its target. */
function defineParent(...targets: CollectionName[]): FieldDefinition {
  return { type: 'reference', targets, onDelete: 'cascade' };
}

/** Defines an optional reference that is cleared when its target is deleted. */
function defineLink(target: CollectionName): FieldDefinition {
  return { type: 'reference', targets: [target], onDelete: 'clear', isOptional: true };
}

const SCENARIO_ID = makeOptional(defineParent('scenarios'));

/** The table that drives validation, deletion, saving, export and import. */
export const COLLECTIONS: {
  readonly [Name in CollectionName]: {
    /** The value of the CSV `record` column. */
    readonly recordName: string;
    readonly fields: FieldTable<RecordTypes[Name]>;
  };
} = {
  accounts: {
    recordName: 'account',
    fields: {
      id: TEXT,
      name: TEXT,
      type: defineEnum(ACCOUNT_TYPES),
      balance: SIGNED_MONEY,
      balanceDate: DAY,
      overdraftLimit: makeOptional(NON_NEGATIVE_MONEY),
      overdraftApr: makeOptional(RATE),
      interestPostDay: { ...defineInteger(1, 28), defaultValue: 1 },
      target: makeOptional(SIGNED_MONEY),
      includeInCombined: { ...BOOLEAN, defaultValue: true },
      archived: { ...BOOLEAN, defaultValue: false },
      creditApr: makeOptional(RATE),
    },
  },
  categories: {
    recordName: 'category',
    fields: { id: TEXT, name: TEXT, colour: makeOptional({ type: 'colour' }) },
  },
  items: {
    recordName: 'item',
    fields: {
      id: TEXT,
      name: TEXT,
      accountId: defineParent('accounts'),
      kind: defineEnum(ITEM_KINDS),
      direction: defineEnum(DIRECTIONS),
      toAccountId: makeOptional(defineParent('accounts')),
      categoryId: defineLink('categories'),
      expected: POSITIVE_MONEY,
      low: makeOptional(NON_NEGATIVE_MONEY),
      high: makeOptional(NON_NEGATIVE_MONEY),
      start: DAY,
      end: makeOptional(DAY),
      scenarioId: SCENARIO_ID,
      scheduleUnit: makeOptional(defineEnum(SCHEDULE_UNITS)),
      scheduleEvery: makeOptional(defineInteger(1, 99_999)),
      scheduleDayOfMonth: makeOptional(defineInteger(1, 31)),
      scheduleSecondDay: makeOptional(defineInteger(1, 31)),
      scheduleNth: makeOptional(defineInteger(-1, 4)),
      scheduleWeekday: makeOptional(defineInteger(1, 7)),
      weekendShift: makeOptional(defineEnum(WEEKEND_SHIFTS)),
      risePercent: makeOptional(RATE),
      riseFrom: makeOptional(DAY),
    },
  },
  itemChanges: {
    recordName: 'itemChange',
    fields: {
      id: TEXT,
      itemId: defineParent('items'),
      scenarioId: SCENARIO_ID,
      type: defineEnum(ITEM_CHANGE_TYPES),
      from: DAY,
      until: makeOptional(DAY),
      amount: makeOptional(NON_NEGATIVE_MONEY),
    },
  },
  budgets: {
    recordName: 'budget',
    fields: {
      id: TEXT,
      name: TEXT,
      categoryId: defineLink('categories'),
      accountId: defineParent('accounts'),
      amount: POSITIVE_MONEY,
      period: defineEnum(BUDGET_PERIODS),
      start: DAY,
      low: makeOptional(NON_NEGATIVE_MONEY),
      high: makeOptional(NON_NEGATIVE_MONEY),
    },
  },
  spends: {
    recordName: 'spend',
    fields: {
      id: TEXT,
      budgetId: defineLink('budgets'),
      categoryId: defineLink('categories'),
      accountId: defineParent('accounts'),
      amount: POSITIVE_MONEY,
      date: DAY,
      note: makeOptional(TEXT),
    },
  },
  debts: {
    recordName: 'debt',
    fields: {
      id: TEXT,
      name: TEXT,
      type: defineEnum(DEBT_TYPES),
      accountId: defineLink('accounts'),
      balance: NON_NEGATIVE_MONEY,
      balanceDate: DAY,
      apr: RATE,
      minFixed: makeOptional(NON_NEGATIVE_MONEY),
      minPercent: makeOptional({ type: 'rate', max: 100 }),
      minFloor: makeOptional(NON_NEGATIVE_MONEY),
      minPlusInterest: makeOptional(BOOLEAN),
      paymentDay: defineInteger(1, 31),
      limit: makeOptional(NON_NEGATIVE_MONEY),
    },
  },
  debtEvents: {
    recordName: 'debtEvent',
    fields: {
      id: TEXT,
      debtId: defineParent('debts'),
      type: defineEnum(DEBT_EVENT_TYPES),
      date: DAY,
      amount: NON_NEGATIVE_MONEY,
      interestFreeUntil: makeOptional(DAY),
      scenarioId: SCENARIO_ID,
      note: makeOptional(TEXT),
      repeatMonthly: makeOptional(BOOLEAN),
      until: makeOptional(DAY),
    },
  },
  scenarios: {
    recordName: 'scenario',
    fields: { id: TEXT, name: TEXT, createdAt: DAY },
  },
  settlements: {
    recordName: 'settlement',
    fields: {
      id: TEXT,
      holderId: defineParent('accounts', 'debts'),
      sourceId: defineParent('items', 'spends', 'debts', 'accounts', 'debtEvents'),
      date: DAY,
    },
  },
};

export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as CollectionName[];

export const MAX_CURRENCY_LENGTH = 5;

export const SETTINGS_FIELDS: FieldTable<Settings> = {
  currency: { type: 'text', maxLength: MAX_CURRENCY_LENGTH },
  weekStart: defineInteger(0, 6),
  defaultHorizon: defineEnum(HORIZONS),
};

export function listReferenceFields(collection: CollectionName): [string, ReferenceType][] {
  return Object.entries<FieldDefinition>(COLLECTIONS[collection].fields).filter(
    (entry): entry is [string, ReferenceType] => entry[1].type === 'reference',
  );
}
