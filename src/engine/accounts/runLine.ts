import type { Day } from '../../domain/day';
import { guardExact, MAX_EXACT } from '../math/exact';
import type { Line, LineName } from '../series';
import type { AccountFlows } from './flows';
import type { InterestPosting } from './interest';

/** A signed amount that is added to all three lines. It is ignored outside the projected days. */
export interface AddedPosting {
  readonly date: Day;
  readonly amount: number;
}

interface LineRun {
  /** NaN from the first day that outgrows exact arithmetic. */
  readonly balances: Line;
  readonly interestPostings: readonly InterestPosting[];
}

/**
 * Replaces the nets from `startIndex` up to `endIndex`, exclusive, with closing balances. Returns
 * the last balance, and the sums of the negative and of the positive ones.
 */
function accumulateSpan(line: Float64Array, startIndex: number, endIndex: number, opening: number) {
  const maxBalance = MAX_EXACT;
  const minBalance = -MAX_EXACT;
  let balance = opening;
  let negativeSum = 0;
  let positiveSum = 0;
  for (let index = startIndex; index < endIndex; index++) {
    balance += line[index]!;
    if (balance > maxBalance || balance < minBalance) balance = NaN;
    if (balance < 0) negativeSum += balance;
    else positiveSum += balance;
    line[index] = balance;
  }
  return { balance, negativeSum, positiveSum };
}

/** Turns one line's daily nets into closing balances, posting the interest that they accrue. */
export function runLine(
  flows: AccountFlows,
  name: LineName,
  addedPostings: readonly AddedPosting[],
): LineRun {
  const { account, start, interestTerms: terms } = flows;
  const balances = flows.dailyNets[name].slice();
  addedPostings.forEach(({ date, amount }) => {
    const net = balances[date - start];
    if (net !== undefined) balances[date - start] = guardExact(net + amount);
  });
  const interestPostings: InterestPosting[] = [];
  let balance: number = flows.openingBalance;
  let spanStart = 0;

  terms.postingDates.forEach((date, postingIndex) => {
    const span = accumulateSpan(balances, spanStart, date - start, balance);
    const assumedSum = postingIndex === 0 ? account.balance * terms.assumedDayCount : 0;
    const charged = terms.calculateOverdraft(span.negativeSum + Math.min(0, assumedSum));
    const earned = terms.calculateCredit(span.positiveSum + Math.max(0, assumedSum));
    const isSettled = terms.settledDates.has(date);
    if (charged < 0) {
      interestPostings.push({ date, amount: charged, isSettled, hasAssumedDays: assumedSum < 0 });
    }
    if (earned > 0) {
      interestPostings.push({ date, amount: earned, isSettled, hasAssumedDays: assumedSum > 0 });
    }
    balance = isSettled ? span.balance : guardExact(span.balance + (charged + earned));
    spanStart = date - start;
  });
  accumulateSpan(balances, spanStart, balances.length, balance);
  return { balances, interestPostings };
}
