import fc from 'fast-check';
import { planArbitrary } from '../../../test/arbitraries/plans';
import {
  buildDebt,
  buildDebtEvent,
  buildPlan,
  parseDay,
  parseMoney,
  TODAY,
} from '../../../test/builders';
import { saveEventOutsideBalance } from '../../domain/edits/saveDebtEvent';
import { projectPlan } from '../projectPlan';
import { findClearingPayment, listUnpaidFreePurchases } from './interestFree';

function listClearingPayments(plan) {
  const projection = projectPlan(plan, TODAY);
  return projection.debts.flatMap((debt) =>
    listUnpaidFreePurchases(projection, debt).map((unpaid) => ({
      ...unpaid,
      debt: debt.debt,
      clearing: findClearingPayment(projection, debt, unpaid.purchase, unpaid.lastFreeDay),
    })),
  );
}

function buildCardPlan(interestFreeUntil) {
  return buildPlan({
    debts: [buildDebt({ balance: '0', apr: '24', minFixed: '50.00' })],
    debtEvents: [buildDebtEvent({ amount: '1000.00', interestFreeUntil })],
  });
}

test('six payments of 166.67 clear a purchase of 1,000.00 in time', () => {
  expect(listClearingPayments(buildCardPlan('2027-07-20'))).toMatchObject([
    {
      remaining: parseMoney('700.00'),
      clearing: {
        extra: { amount: parseMoney('116.67'), date: parseDay('2027-02-15') },
        firstPayment: parseMoney('166.67'),
      },
    },
  ]);
});

test('a free period with no payment date in it cannot be cleared', () => {
  expect(listClearingPayments(buildCardPlan('2027-02-10'))).toMatchObject([
    { clearing: undefined },
  ]);
});

test('a purchase that the minimums clear needs no advice', () => {
  expect(listClearingPayments(buildCardPlan('2029-01-01'))).toEqual([]);
});

test('the saved extra clears the purchase, and a penny less does not', () => {
  let clearingPaymentCount = 0;
  fc.assert(
    fc.property(planArbitrary, (plan) => {
      const advice = listClearingPayments(plan).find(({ clearing }) => clearing);
      if (!advice) return;
      const { debt, purchase, clearing } = advice;
      const isUnpaidWith = (amount) => {
        const extra = { ...clearing.extra, id: 'clearing', debtId: debt.id, amount };
        return listClearingPayments(saveEventOutsideBalance(debt, extra, TODAY)(plan)).some(
          (each) => each.purchase === purchase,
        );
      };
      expect(isUnpaidWith(clearing.extra.amount)).toBe(false);
      expect(isUnpaidWith(clearing.extra.amount - 1)).toBe(true);
      clearingPaymentCount++;
    }),
  );
  expect(clearingPaymentCount).toBeGreaterThan(0);
});
