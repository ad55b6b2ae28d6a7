import type { ProposedItem } from '../../domain/edits/saveProposedItems';
import { toMoney } from '../../domain/money';
import type { Schedule } from '../schedule/scheduledDays';

export function proposeExpense(
  accountId: string,
  amount: number,
  schedule: Schedule,
): ProposedItem {
  const kind = schedule.scheduleUnit === undefined ? 'oneoff' : 'recurring';
  return { ...schedule, accountId, kind, direction: 'out', expected: toMoney(amount) };
}

export function proposeIncome(accountId: string, amount: number, schedule: Schedule): ProposedItem {
  return { ...proposeExpense(accountId, amount, schedule), direction: 'in' };
}

export function proposeTransfer(
  accountId: string,
  toAccountId: string,
  amount: number,
  schedule: Schedule,
): ProposedItem {
  return { ...proposeExpense(accountId, amount, schedule), kind: 'transfer', toAccountId };
}
