import { findById, usesAccount, type PlanEdit } from '../../domain/plan';
import type { Debt, Item, Settlement } from '../../domain/records';
import { findMovedDate, includesDate, type DateLister } from '../schedule/movedDates';
import { listOccurrences } from '../schedule/occurrences';
import { listMonthlyDays } from '../schedule/scheduledDays';

type Source = Item | (Debt & { toAccountId?: undefined });

function createDateLister(source: Source): DateLister {
  if ('paymentDay' in source) return (range) => listMonthlyDays(source.paymentDay, range);
  return (range) => listOccurrences(source, [], range).map((occurrence) => occurrence.date);
}

function coversPosting({ holderId, date }: Settlement, source: Source): boolean {
  return usesAccount(source, holderId) && includesDate(createDateLister(source), date);
}

function findMovedHolderId(before: Source, after: Source, holderId: string): string | undefined {
  if (usesAccount(after, holderId)) return holderId;
  return holderId === before.accountId ? after.accountId : after.toAccountId;
}

/**
 * Keeps each settlement of an edited item or debt on the payment that it was made for, and removes
 * one whose payment is gone or that would start to cover a different payment.
 */
export function reconcileSettlements(before: Source, after: Source): PlanEdit {
  return (plan) => {
    function reconcileSettlement(settlement: Settlement): Settlement[] {
      if (settlement.sourceId !== before.id) return [settlement];
      if (!coversPosting(settlement, before)) {
        return coversPosting(settlement, after) ? [] : [settlement];
      }
      if (coversPosting(settlement, after)) return [settlement];
      // One that predates its account's balance has no effect, and must not gain any by moving.
      if (settlement.date < findById(plan.accounts, settlement.holderId)!.balanceDate) return [];
      const date = findMovedDate(
        createDateLister(before),
        createDateLister(after),
        settlement.date,
      );
      const holderId = findMovedHolderId(before, after, settlement.holderId);
      if (date === undefined || holderId === undefined) return [];
      return [{ ...settlement, holderId, date }];
    }

    const settlements = plan.settlements.flatMap(reconcileSettlement);
    const isUnchanged = plan.settlements.every((each, index) => each === settlements[index]);
    return isUnchanged ? plan : { ...plan, settlements };
  };
}
