import type { DayRange } from '../../domain/day';
import type { ProposedItem } from '../../domain/edits/saveProposedItems';
import { ExactDecimal, toMoney, type Money } from '../../domain/money';
import type { Account } from '../../domain/records';
import type { AccountProjection } from '../accounts/projectAccount';
import type { Projection } from '../projectPlan';
import { findLowPoint, getDatedLine, runWithOutflow, type LowPoint } from '../accounts/datedLine';
import { proposeTransfer } from './proposedItems';
import { hasBalanceOn, prepareRerun } from './scope';

const MAX_SOURCE_COUNT = 3;

/** `amount` is needed in `destination` on `range.first`, and is not returned within `range`. */
interface TransferRequest {
  readonly destination: Account;
  readonly amount: Money;
  readonly range: DayRange;
}

export interface TransferSource {
  readonly account: Account;
  readonly item: ProposedItem;
  /** The source's expected low point after the transfer. */
  readonly lowPoint: LowPoint;
  /** The credit interest that the source no longer earns. */
  readonly interestLost: Money;
}

/** Ranks the accounts in the combined view first, then by lowest creditApr and highest low point. */
function listCandidates(projection: Projection, request: TransferRequest): AccountProjection[] {
  const { destination, amount, range } = request;
  return projection.accounts
    .filter(({ account }) => account.id !== destination.id && account.type !== 'credit')
    .filter((series) => hasBalanceOn(series, range.first) && hasBalanceOn(series, range.last))
    .map((series) => ({
      series,
      priority: Number(series.account.includeInCombined),
      rate: new ExactDecimal(series.account.creditApr ?? 0),
      minimum: findLowPoint(getDatedLine(series, 'expected'), range)!.balance,
    }))
    .filter(({ minimum }) => minimum >= amount)
    .sort((a, b) => b.priority - a.priority || a.rate.comparedTo(b.rate) || b.minimum - a.minimum)
    .map(({ series }) => series);
}

/** Lists the best few accounts that can make the transfer and stay at or above zero. */
export function listTransferSources(
  projection: Projection,
  request: TransferRequest,
): TransferSource[] {
  const { destination, amount, range } = request;
  const sources: TransferSource[] = [];
  for (const { account, start, expected } of listCandidates(projection, request)) {
    const flows = prepareRerun(projection, account, range.last);
    const line = runWithOutflow(flows, 'expected', [range.first], amount);
    const lowPoint = findLowPoint(line, range)!;
    if (lowPoint.balance < 0) continue;
    const lastIndex = range.last - start;
    sources.push({
      account,
      item: proposeTransfer(account.id, destination.id, amount, { start: range.first }),
      lowPoint,
      interestLost: toMoney(expected[lastIndex]! - amount - line.values[lastIndex]!),
    });
    if (sources.length === MAX_SOURCE_COUNT) break;
  }
  return sources;
}
