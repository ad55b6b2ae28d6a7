import fc from 'fast-check';
import { HORIZONS } from '../../src/domain/horizon';
import {
  ACCOUNT_TYPES,
  BUDGET_PERIODS,
  DEBT_TYPES,
  DIRECTIONS,
  WEEKEND_SHIFTS,
} from '../../src/domain/records';
import { TODAY } from '../builders';
import {
  AMOUNT,
  DAY,
  DAY_OF_MONTH,
  listRecords,
  makeOptional,
  mergeFields,
  NEAR_DAY,
  pickAmountRange,
  pickDayRange,
  pickFields,
  pickId,
  pickInteger,
  pickOptionalId,
  pickRate,
  pickValue,
  TEXT,
} from './fields';

const ACCOUNT = fc.record({
  name: TEXT,
  type: pickValue(ACCOUNT_TYPES),
  balance: pickInteger(-200_000, 2_000_000),
  balanceDate: fc.oneof(fc.constant(TODAY), DAY),
  overdraftLimit: makeOptional(pickInteger(0, 300_000)),
  overdraftApr: makeOptional(pickRate(40)),
  creditApr: makeOptional(pickRate(6)),
  interestPostDay: pickInteger(1, 28),
  target: makeOptional(pickInteger(-10_000, 3_000_000)),
  includeInCombined: pickValue([true, true, true, false]),
  archived: pickValue([false, false, false, false, true]),
});

const CATEGORY = fc.record({ name: TEXT, colour: makeOptional(pickValue(['#22C55E', '#3B82F6'])) });

const EVERY = makeOptional(pickInteger(1, 4));
const MONTH_ANCHOR = pickFields(
  { scheduleDayOfMonth: makeOptional(DAY_OF_MONTH) },
  { scheduleNth: pickValue([1, 2, 3, 4, -1]), scheduleWeekday: pickInteger(1, 7) },
);
const SCHEDULE = fc.oneof(
  pickFields(
    { scheduleUnit: fc.constant('day'), scheduleEvery: pickInteger(1, 45) },
    { scheduleUnit: fc.constant('week'), scheduleEvery: EVERY },
  ),
  mergeFields(
    MONTH_ANCHOR,
    pickFields(
      { scheduleUnit: pickValue(['month', 'month', 'year']), scheduleEvery: EVERY },
      { scheduleUnit: fc.constant('month'), scheduleSecondDay: makeOptional(DAY_OF_MONTH) },
    ),
  ),
);

function pickItem({ accounts, categories, scenarios }) {
  const accountId = pickId(accounts);
  const kinds = [
    fc.record({ kind: fc.constant('oneoff'), accountId }),
    mergeFields(fc.record({ kind: fc.constant('recurring'), accountId }), SCHEDULE),
  ];
  if (accounts.length > 1) {
    const ends = fc
      .shuffledSubarray(accounts, { minLength: 2, maxLength: 2 })
      .map(([from, to]) => ({ kind: 'transfer', accountId: from.id, toAccountId: to.id }));
    kinds.push(mergeFields(ends, makeOptional(SCHEDULE)));
  }
  return mergeFields(
    fc.oneof(...kinds),
    fc.record({
      name: TEXT,
      direction: pickValue(DIRECTIONS),
      categoryId: pickOptionalId(categories),
      scenarioId: makeOptional(pickOptionalId(scenarios)),
      weekendShift: makeOptional(pickValue(WEEKEND_SHIFTS)),
    }),
    pickAmountRange('expected'),
    pickDayRange('start', 'end'),
    pickFields({}, { risePercent: pickRate(12), riseFrom: DAY }),
  );
}

function pickItemChange({ items, scenarios }) {
  return mergeFields(
    fc.record({ itemId: pickId(items), scenarioId: pickOptionalId(scenarios) }),
    pickDayRange('from', 'until'),
    pickFields(
      { type: fc.constant('pause') },
      { type: fc.constant('amount'), amount: pickInteger(0, 200_000) },
    ),
  );
}

function pickBudget({ accounts, categories }) {
  return mergeFields(
    fc.record({
      name: TEXT,
      categoryId: pickOptionalId(categories),
      accountId: pickId(accounts),
      period: pickValue(BUDGET_PERIODS),
      start: DAY,
    }),
    pickAmountRange('amount'),
  );
}

function pickSpend({ accounts, budgets, categories }) {
  return fc.record({
    budgetId: pickOptionalId(budgets),
    categoryId: pickOptionalId(categories),
    accountId: pickId(accounts),
    amount: AMOUNT,
    date: DAY,
    note: makeOptional(TEXT),
  });
}

function pickDebt({ accounts }) {
  return mergeFields(
    fc.record({
      name: TEXT,
      type: pickValue(DEBT_TYPES),
      accountId: pickOptionalId(accounts),
      balance: fc.oneof(AMOUNT, pickInteger(0, 3_000_000)),
      balanceDate: fc.oneof(fc.constant(TODAY), DAY),
      apr: pickRate(40),
      paymentDay: DAY_OF_MONTH,
      limit: makeOptional(pickInteger(0, 600_000)),
    }),
    pickFields(
      { minFixed: pickInteger(0, 60_000) },
      {
        minPercent: fc.oneof(pickRate(5), pickRate(100)),
        minFloor: pickInteger(0, 5_000),
        minPlusInterest: makeOptional(fc.boolean()),
      },
    ),
  );
}

function pickDebtEvent({ debts, scenarios }) {
  return mergeFields(
    fc.record({ debtId: pickId(debts), scenarioId: pickOptionalId(scenarios), amount: AMOUNT }),
    fc.oneof(
      mergeFields(fc.constant({ type: 'purchase' }), pickDayRange('date', 'interestFreeUntil')),
      mergeFields(
        fc.constant({ type: 'extra_payment', repeatMonthly: true }),
        pickDayRange('date', 'until'),
      ),
      fc.record({
        type: pickValue(['fee', 'extra_payment', 'limit_change']),
        date: DAY,
        note: makeOptional(TEXT),
      }),
    ),
  );
}

function pickSettlement({ accounts, items, spends, debts, debtEvents }) {
  const settle = (holderId, sourceId, date) =>
    fc.oneof(fc.constant(date), NEAR_DAY).map((day) => ({ holderId, sourceId, date: day }));
  const settleInDebt = (debt, sourceId) =>
    fc.constant({ holderId: debt.id, sourceId, date: debt.balanceDate });
  return fc.oneof(
    ...accounts.map(({ id }) => settle(id, id, TODAY)),
    ...items.map((item) => settle(item.toAccountId ?? item.accountId, item.id, item.start)),
    ...spends.map((spend) => settle(spend.accountId, spend.id, spend.date)),
    ...debts.flatMap((debt) => [
      ...(debt.accountId ? [settle(debt.accountId, debt.id, TODAY)] : []),
      settleInDebt(debt, debt.id),
      ...debtEvents
        .filter(({ debtId, type }) => debtId === debt.id && type !== 'limit_change')
        .map((event) => settleInDebt(debt, event.id)),
    ]),
  );
}

/** Adds collections to a plan: each entry is `[createArbitrary(plan), minLength, maxLength]`. */
function addCollections(definitions) {
  return (plan) => {
    const collections = Object.entries(definitions).map(([name, [create, min, max]]) => [
      name,
      listRecords(name, mergeFields(create(plan)), min, max),
    ]);
    return fc.record(Object.fromEntries(collections)).map((added) => ({ ...plan, ...added }));
  };
}

/** Valid household-sized plans that use every field, dated around TODAY. */
export const planArbitrary = fc
  .record({
    currency: pickValue(['£', '$', '€', 'kr']),
    weekStart: pickInteger(0, 6),
    defaultHorizon: pickValue(HORIZONS),
  })
  .map((settings) => ({ settings: { ...settings } }))
  .chain(
    addCollections({
      accounts: [() => ACCOUNT, 1, 5],
      categories: [() => CATEGORY, 0, 5],
      scenarios: [() => fc.record({ name: TEXT, createdAt: DAY }), 0, 2],
    }),
  )
  .chain(
    addCollections({
      items: [pickItem, 1, 20],
      budgets: [pickBudget, 0, 4],
      debts: [pickDebt, 1, 3],
    }),
  )
  .chain(
    addCollections({
      itemChanges: [pickItemChange, 0, 15],
      spends: [pickSpend, 0, 20],
      debtEvents: [pickDebtEvent, 0, 12],
    }),
  )
  .chain(addCollections({ settlements: [pickSettlement, 0, 10] }));
