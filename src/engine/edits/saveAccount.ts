import { composeEdits } from '../../domain/edits/composeEdits';
import { saveRecord } from '../../domain/edits/saveRecords';
import { findById, type Plan, type PlanEdit } from '../../domain/plan';
import type { Account } from '../../domain/records';
import { isSameBalance } from '../../domain/settlements';
import {
  listUpcomingEntries,
  type ReviewAnswers,
  type ReviewEntry,
} from '../checkIn/balanceReview';
import { createContext } from '../context';
import { settleEntries } from './confirmBalances';

/** Lists what the balance of an edited `account` may include; nothing if that is unchanged. */
export function listNewBalanceEntries(plan: Plan, account: Account): ReviewEntry[] {
  if (isSameBalance(findById(plan.accounts, account.id), account)) return [];
  return listUpcomingEntries(createContext(plan, account.balanceDate), account);
}

export function saveAccount(
  account: Account,
  answers: ReviewAnswers,
  createId: () => string,
): PlanEdit {
  return (plan) =>
    composeEdits(
      saveRecord('accounts', account),
      settleEntries(listNewBalanceEntries(plan, account), answers, createId),
    )(plan);
}
