import { getHorizonEnd } from '../../domain/horizon';
import { listAccountPostings } from '../accounts/postings';
import type { Projection } from '../projectPlan';
import type { SavingGoal } from './targetSaving';

/** Suggests a year of saving from the current account with the largest income, on that payday. */
export function suggestSavingGoal(projection: Projection, accountId: string): SavingGoal {
  const { today, debts } = projection;
  const nextMonth = { first: today, last: getHorizonEnd(today, '1M') };
  const sources = projection.accounts.filter(
    ({ account }) => account.type === 'current' && account.id !== accountId,
  );
  const [pay] = sources
    .flatMap((source) => listAccountPostings(projection, source, nextMonth, debts))
    .filter(({ kind, amount }) => kind === 'item' && amount > 0)
    .sort((a, b) => b.amount - a.amount || a.date - b.date);
  return {
    accountId,
    sourceId: pay?.accountId ?? sources[0]?.account.id,
    start: pay?.date ?? today,
    deadline: getHorizonEnd(today, '1Y'),
  };
}
