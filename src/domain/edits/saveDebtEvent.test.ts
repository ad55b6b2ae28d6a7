import {
  buildDebt,
  buildDebtEvent,
  buildPlan,
  buildSettlement,
  parseDay,
  parseMoney,
  TODAY,
} from '../../../test/builders';
import { inferIsInBalance } from '../debts/debtBalance';
import { saveEventInBalance, saveEventOutsideBalance } from './saveDebtEvent';

const DEBT = buildDebt();
const PLAN = buildPlan({ debts: [DEBT] });
const EARLIER_PURCHASE = buildDebtEvent({ date: '2027-01-02' });
const SAME_DAY_PURCHASE = buildDebtEvent({ date: TODAY });
const SETTLEMENT = buildSettlement({ holderId: 'debt', sourceId: 'debtEvent' });
const SETTLED_PLAN = { ...PLAN, debtEvents: [SAME_DAY_PURCHASE], settlements: [SETTLEMENT] };

test('only a charge on or before the balance date needs the question', () => {
  const answers = [EARLIER_PURCHASE, SAME_DAY_PURCHASE, buildDebtEvent()].map((event) =>
    inferIsInBalance(PLAN, DEBT, event),
  );
  expect(answers).toEqual([undefined, undefined, false]);
});

test('editing the note of a settled purchase keeps its answer', () => {
  expect(inferIsInBalance(SETTLED_PLAN, DEBT, { ...SAME_DAY_PURCHASE, note: 'Sofa' })).toBe(true);
});

test('an included purchase on the balance date is settled', () => {
  const { settlements } = saveEventInBalance(DEBT, SAME_DAY_PURCHASE, () => SETTLEMENT.id)(PLAN);
  expect(settlements).toEqual([SETTLEMENT]);
});

test('an earlier purchase that is not included raises the balance', () => {
  const { debts } = saveEventOutsideBalance(DEBT, EARLIER_PURCHASE, TODAY)(PLAN);
  expect(debts[0].balance).toBe(parseMoney('1100.00'));
});

test('a corrected amount raises the balance by the difference', () => {
  const corrected = { ...EARLIER_PURCHASE, amount: parseMoney('130.00') };
  const { debts } = saveEventOutsideBalance(
    DEBT,
    corrected,
    TODAY,
  )({ ...PLAN, debtEvents: [EARLIER_PURCHASE] });
  expect(debts[0].balance).toBe(parseMoney('1030.00'));
});

test("a scenario's earlier purchase moves instead of changing the shared balance", () => {
  const purchase = { ...EARLIER_PURCHASE, scenarioId: 'scenario' };
  const { debts, debtEvents } = saveEventOutsideBalance(DEBT, purchase, TODAY)(PLAN);
  expect(debts).toBe(PLAN.debts);
  expect(debtEvents[0].date).toBe(TODAY);
});

test('moving a settled purchase to a later date removes its settlement', () => {
  expect(saveEventOutsideBalance(DEBT, buildDebtEvent(), TODAY)(SETTLED_PLAN).settlements).toEqual(
    [],
  );
});

test('an extra skips a payment that has already left the account', () => {
  const plan = {
    ...PLAN,
    settlements: [buildSettlement({ sourceId: 'debt', date: '2027-01-15' })],
  };
  const extra = buildDebtEvent({ type: 'extra_payment', date: TODAY });
  expect(saveEventOutsideBalance(DEBT, extra, TODAY)(plan).debtEvents[0].date).toBe(
    parseDay('2027-01-16'),
  );
});

test('an earlier limit change keeps its date', () => {
  const change = buildDebtEvent({ type: 'limit_change', date: '2026-06-01' });
  expect(saveEventOutsideBalance(DEBT, change, TODAY)(PLAN).debtEvents).toEqual([change]);
});
