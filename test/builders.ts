import { COLLECTIONS } from '../src/domain/collections';
import { parseIsoDay } from '../src/domain/day';
import { parseDecimalMoney } from '../src/domain/money';
import { EMPTY_PLAN } from '../src/domain/plan';

// Builders take money as decimal strings ('12.50') and days as ISO strings ('2027-01-07').

export function parseDay(text) {
  const day = parseIsoDay(text);
  if (day === undefined) throw new Error(`Invalid ISO day: ${text}`);
  return day;
}

export function parseMoney(text) {
  const amount = parseDecimalMoney(text);
  if (amount === undefined) throw new Error(`Invalid decimal amount: ${text}`);
  return amount;
}

export const TODAY_ISO = '2027-01-07';
export const TODAY = parseDay(TODAY_ISO);

const PARSERS = { day: parseDay, money: parseMoney };

function createBuilder(collection, defaults) {
  const { fields, recordName } = COLLECTIONS[collection];
  return (overrides = {}) =>
    Object.fromEntries(
      Object.entries({ id: recordName, ...defaults, ...overrides })
        .filter(([, value]) => value !== undefined)
        .map(([field, value]) => {
          const parse = PARSERS[fields[field].type];
          return [field, parse && typeof value === 'string' ? parse(value) : value];
        }),
    );
}

export const buildAccount = createBuilder('accounts', {
  name: 'Current account',
  type: 'current',
  balance: '1000.00',
  balanceDate: TODAY,
  interestPostDay: 1,
  includeInCombined: true,
  archived: false,
});
export const buildCategory = createBuilder('categories', { name: 'Food', colour: '#22C55E' });
export const buildItem = createBuilder('items', {
  name: 'Rent',
  accountId: 'account',
  kind: 'recurring',
  direction: 'out',
  expected: '200.00',
  start: '2027-02-01',
  scheduleUnit: 'month',
});
export const buildOneOff = (overrides) =>
  buildItem({ kind: 'oneoff', scheduleUnit: undefined, ...overrides });
export const buildItemChange = createBuilder('itemChanges', {
  itemId: 'item',
  type: 'pause',
  from: '2027-02-01',
});
export const buildBudget = createBuilder('budgets', {
  name: 'Groceries',
  accountId: 'account',
  amount: '300.00',
  period: 'month',
  start: '2027-01-01',
});
export const buildSpend = createBuilder('spends', {
  accountId: 'account',
  amount: '10.00',
  date: TODAY,
});
export const buildDebt = createBuilder('debts', {
  name: 'Car loan',
  type: 'loan',
  accountId: 'account',
  balance: '1000.00',
  balanceDate: TODAY,
  apr: '0',
  minFixed: '100.00',
  paymentDay: 15,
});
export const buildDebtEvent = createBuilder('debtEvents', {
  debtId: 'debt',
  type: 'purchase',
  date: '2027-01-20',
  amount: '100.00',
});
export const buildScenario = createBuilder('scenarios', { name: 'New job', createdAt: TODAY });
export const buildSettlement = createBuilder('settlements', {
  holderId: 'account',
  sourceId: 'item',
  date: TODAY,
});

/** Builds a plan that has one default account unless `overrides.accounts` is given. */
export function buildPlan(overrides = {}) {
  return { ...EMPTY_PLAN, accounts: [buildAccount()], ...overrides };
}
