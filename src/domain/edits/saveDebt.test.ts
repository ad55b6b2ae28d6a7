import {
  buildDebt,
  buildDebtEvent,
  buildPlan,
  buildScenario,
  buildSettlement,
  parseDay,
  TODAY,
} from '../../../test/builders';
import { listBalanceQuestions } from '../debts/debtBalance';
import { saveDebt } from './saveDebt';

const createId = () => 'created';
const STORED_DEBT = buildDebt({ balanceDate: '2026-12-01' });
const UPDATED_DEBT = buildDebt({ balance: '900.00' });
const DUE_TODAY = buildDebt({ paymentDay: 7 });
const PAYMENT_SETTLEMENT = buildSettlement({ holderId: 'debt', sourceId: 'debt' });

function buildDebtPlan(event) {
  return buildPlan({
    debts: [STORED_DEBT],
    scenarios: [buildScenario()],
    debtEvents: [buildDebtEvent(event)],
  });
}

describe('the payment due on the balance date', () => {
  test('is asked about on first entry', () => {
    expect(listBalanceQuestions(buildPlan(), DUE_TODAY)).toEqual([
      { sourceId: 'debt', date: TODAY, isIncludedByDefault: false },
    ]);
  });

  test('is not asked about on any other day', () => {
    expect(listBalanceQuestions(buildPlan(), buildDebt())).toEqual([]);
  });

  test('is settled when the user ticks it', () => {
    const { settlements } = saveDebt(DUE_TODAY, ['debt'], TODAY, createId)(buildPlan());
    expect(settlements).toEqual([{ ...PAYMENT_SETTLEMENT, id: 'created' }]);
  });

  test('stays settled when the debt is renamed', () => {
    const plan = buildPlan({ debts: [DUE_TODAY], settlements: [PAYMENT_SETTLEMENT] });
    expect(saveDebt({ ...DUE_TODAY, name: 'Van' }, [], TODAY, createId)(plan).settlements).toBe(
      plan.settlements,
    );
  });
});

describe('a new balance date', () => {
  test("removes the debt's settlements and keeps the account's", () => {
    const accountSettlement = buildSettlement({ id: 'kept', sourceId: 'debt' });
    const plan = buildPlan({
      debts: [DUE_TODAY],
      settlements: [PAYMENT_SETTLEMENT, accountSettlement],
    });
    const { settlements } = saveDebt(
      { ...DUE_TODAY, balanceDate: TODAY + 1 },
      [],
      TODAY,
      createId,
    )(plan);
    expect(settlements).toEqual([accountSettlement]);
  });

  test.each([
    ['an extra that was due to be taken', { type: 'extra_payment', date: '2026-12-10' }, [true]],
    [
      'an extra that still awaits its payment',
      { type: 'extra_payment', date: '2026-12-20' },
      [false],
    ],
    ['an extra that the old balance included', { type: 'extra_payment', date: '2026-11-20' }, []],
    ['a monthly extra', { type: 'extra_payment', date: '2026-12-10', repeatMonthly: true }, []],
    ['a purchase on the new date', { date: TODAY }, [false]],
    ['a purchase before the new date', { date: '2026-12-20' }, []],
    [
      "a scenario's purchase before the new date",
      { date: '2026-12-20', scenarioId: 'scenario' },
      [false],
    ],
    ['a later purchase', { date: '2027-01-08' }, []],
  ])('offers the expected default answer for %s', (_, event, expectedDefaults) => {
    const questions = listBalanceQuestions(buildDebtPlan(event), UPDATED_DEBT);
    expect(questions.map((question) => question.isIncludedByDefault)).toEqual(expectedDefaults);
  });

  test('leaves a ticked extra before the balance date', () => {
    const plan = buildDebtPlan({ type: 'extra_payment', date: '2026-12-20' });
    expect(saveDebt(UPDATED_DEBT, ['debtEvent'], TODAY, createId)(plan).debtEvents).toBe(
      plan.debtEvents,
    );
  });

  test('moves an unticked extra to the balance date', () => {
    const plan = buildDebtPlan({ type: 'extra_payment', date: '2026-12-20' });
    expect(saveDebt(UPDATED_DEBT, [], TODAY, createId)(plan).debtEvents[0].date).toBe(TODAY);
  });

  test("moves an unticked extra past that day's settled payment", () => {
    const plan = buildDebtPlan({ type: 'extra_payment', date: '2026-12-20' });
    expect(saveDebt(DUE_TODAY, ['debt'], TODAY, createId)(plan).debtEvents[0].date).toBe(
      parseDay('2027-01-08'),
    );
  });

  test('drops the expired free period of a purchase that it moves', () => {
    const plan = buildDebtPlan({
      date: '2026-12-10',
      interestFreeUntil: '2026-12-31',
      scenarioId: 'scenario',
    });
    expect(saveDebt(UPDATED_DEBT, [], TODAY, createId)(plan).debtEvents[0]).toMatchObject({
      date: TODAY,
      interestFreeUntil: undefined,
    });
  });
});
