import { addDays, type Day } from '../../domain/day';
import { isCharge, isInDebtBalance, listBalanceQuestions } from '../../domain/debts/debtBalance';
import { composeEdits } from '../../domain/edits/composeEdits';
import { includeInBalance } from '../../domain/edits/debtSettlements';
import { saveDebt } from '../../domain/edits/saveDebt';
import { sumMoney, toMoney } from '../../domain/money';
import { findById, type PlanEdit } from '../../domain/plan';
import { createContext } from '../context';
import { getDebtBalance, projectDebt } from '../debts/projectDebt';
import type { PendingExtra } from '../checkIn/pendingExtras';

/**
 * Restates the debt as of `today` with `extra` paid, so that its payment date does not take it. An
 * extra above today's opening balance also pays today's charges, which then join the balance.
 */
export function markExtraPaid(extra: PendingExtra, today: Day, createId: () => string): PlanEdit {
  return (plan) => {
    const debt = findById(plan.debts, extra.debt.id) ?? extra.debt;
    const yesterday = addDays(today, -1);
    const context = createContext(plan, yesterday);
    const projection = projectDebt(context, debt, yesterday);
    const openingBalance = getDebtBalance(projection, yesterday) ?? debt.balance;
    const newCharges = (context.eventsByDebt.get(debt.id) ?? []).filter(
      (event) => isCharge(event) && event.date === today && !isInDebtBalance(plan, debt, event),
    );
    const paidCharges = extra.amount > openingBalance ? newCharges : [];
    const owed = openingBalance + sumMoney(paidCharges.map((charge) => charge.amount));
    const balance = toMoney(Math.max(0, owed - extra.amount));
    const restated = { ...debt, balance, balanceDate: today };
    const paidEvents = [extra.event, ...paidCharges];
    const includedIds = listBalanceQuestions(plan, restated)
      .filter((question) => question.isIncludedByDefault)
      .map((question) => question.sourceId);
    return composeEdits(
      saveDebt(restated, [...includedIds, extra.event.id], today, createId),
      ...paidEvents.map(({ id, date }) => includeInBalance(restated, id, date, createId)),
    )(plan);
  };
}
