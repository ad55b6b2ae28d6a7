import { addDays, type Day } from '../../domain/day';
import { findById, type PlanEdit } from '../../domain/plan';
import type { Item, Settlement } from '../../domain/records';
import { listOccurrences } from '../schedule/occurrences';

/** A posting that moves further than this counts as a different payment. */
const MAX_MOVE_DAYS = 14;

/** Finds the posting date of `item` that is nearest to `day`. The earlier one wins a tie. */
function findNearestDate(item: Item, day: Day): Day | undefined {
  const range = { first: addDays(day, -MAX_MOVE_DAYS), last: addDays(day, MAX_MOVE_DAYS) };
  return listOccurrences(item, [], range)
    .map((occurrence) => occurrence.date)
    .sort((a, b) => Math.abs(a - day) - Math.abs(b - day) || a - b)[0];
}

function postsTo(item: Item, accountId: string): boolean {
  return item.accountId === accountId || item.toAccountId === accountId;
}

function coversPosting({ holderId, date }: Settlement, item: Item): boolean {
  return postsTo(item, holderId) && findNearestDate(item, date) === date;
}

/** Two dates are the same payment if each is the other's nearest. */
function findMovedDate(before: Item, after: Item, date: Day): Day | undefined {
  const candidate = findNearestDate(after, date);
  if (candidate === undefined) return undefined;
  return findNearestDate(before, candidate) === date ? candidate : undefined;
}

function findMovedHolderId(before: Item, after: Item, holderId: string): string | undefined {
  if (postsTo(after, holderId)) return holderId;
  return holderId === before.accountId ? after.accountId : after.toAccountId;
}

/**
 * Keeps each settlement of an edited item on the payment that it was made for, and removes one
 * whose payment is gone or that would start to cover a different payment.
 */
export function reconcileSettlements(before: Item, after: Item): PlanEdit {
  return (plan) => {
    function reconcileSettlement(settlement: Settlement): Settlement[] {
      if (settlement.sourceId !== before.id) return [settlement];
      if (!coversPosting(settlement, before)) {
        return coversPosting(settlement, after) ? [] : [settlement];
      }
      if (coversPosting(settlement, after)) return [settlement];
      // One that predates its account's balance has no effect, and must not gain any by moving.
      if (settlement.date < findById(plan.accounts, settlement.holderId)!.balanceDate) return [];
      const date = findMovedDate(before, after, settlement.date);
      const holderId = findMovedHolderId(before, after, settlement.holderId);
      if (date === undefined || holderId === undefined) return [];
      return [{ ...settlement, holderId, date }];
    }

    const settlements = plan.settlements.flatMap(reconcileSettlement);
    const isUnchanged = plan.settlements.every((each, index) => each === settlements[index]);
    return isUnchanged ? plan : { ...plan, settlements };
  };
}
