import { addMonths, getEarlierDay, getLaterDay, type Day } from '../../domain/day';
import { getHorizonEnd, type Horizon } from '../../domain/horizon';
import { findById } from '../../domain/plan';
import type { Account, Item } from '../../domain/records';
import { findLowPoint, getDatedLine } from '../accounts/datedLine';
import { prepareAccount, runAccount } from '../accounts/projectAccount';
import type { ForecastContext } from '../context';
import { listUpcoming } from './itemStatus';

const PREVIEW_DATE_COUNT = 3;

function projectLowPoint(context: ForecastContext, account: Account, last: Day) {
  if (account.archived || account.balanceDate > last) return undefined;
  const series = runAccount(prepareAccount(context, account, last));
  return findLowPoint(getDatedLine(series, 'expected'), { first: series.start, last });
}

/**
 * Gives the next dates of `item`, and the low point of its account `before` and `after` it is
 * saved. The span is `horizon`, extended to a month after the next date so that the item counts.
 */
export function previewItem(
  before: ForecastContext,
  after: ForecastContext,
  item: Item,
  horizon: Horizon,
) {
  const { plan, today } = after;
  const account = findById(plan.accounts, item.accountId);
  const occurrences = listUpcoming(after, item, PREVIEW_DATE_COUNT);
  const last = getEarlierDay(
    getLaterDay(getHorizonEnd(today, horizon), addMonths(occurrences[0]?.date ?? today, 1)),
    getHorizonEnd(today, '5Y'),
  );
  return {
    account,
    occurrences,
    last,
    lowPoint: account && projectLowPoint(after, account, last),
    previousLowPoint: account && projectLowPoint(before, account, last),
  };
}

export type ItemPreview = ReturnType<typeof previewItem>;
