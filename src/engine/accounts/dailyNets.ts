import type { Day, DayRange } from '../../domain/day';
import { getSettledDates, type ForecastContext } from '../context';
import { countDays } from '../../domain/dayRange';
import { MAX_EXACT } from '../math/exact';
import { mapLines, type LineName, type Lines } from '../series';
import type { PostingStream } from './streams';

const INFLOW_COLUMNS = { worst: 'low', expected: 'expected', best: 'high' } as const;
const OUTFLOW_COLUMNS = { worst: 'high', expected: 'expected', best: 'low' } as const;

function hasRange({ table }: PostingStream): boolean {
  return table.low !== table.expected || table.high !== table.expected;
}

function addStream(
  nets: Float64Array,
  start: Day,
  { table, isInflow }: PostingStream,
  name: LineName,
  settledDates: ReadonlySet<Day>,
): void {
  const { dates } = table;
  const amounts = table[(isInflow ? INFLOW_COLUMNS : OUTFLOW_COLUMNS)[name]];
  const sign = isInflow ? 1 : -1;
  const hasSettlements = settledDates.size > 0;
  const maxNet = MAX_EXACT;
  const minNet = -MAX_EXACT;
  for (let row = 0, { length } = dates; row < length; row++) {
    const date = dates[row]!;
    if (hasSettlements && settledDates.has(date)) continue;
    const index = date - start;
    const net = nets[index]! + sign * amounts[row]!;
    nets[index] = net > maxNet || net < minNet ? NaN : net;
  }
}

/** Totals by day the postings of `streams` that are not settled in the account. */
export function sumDailyNets(
  context: ForecastContext,
  accountId: string,
  streams: readonly PostingStream[],
  range: DayRange,
): Lines<Float64Array> {
  function addStreams(nets: Float64Array, selected: readonly PostingStream[], name: LineName) {
    selected.forEach((stream) => {
      const settledDates = getSettledDates(context, accountId, stream.origin.source.id);
      addStream(nets, range.first, stream, name, settledDates);
    });
    return nets;
  }

  // Streams without a range are the same in all three lines, so they are added only once.
  const fixedStreams = streams.filter((stream) => !hasRange(stream));
  const rangedStreams = streams.filter(hasRange);
  const fixedNets = addStreams(new Float64Array(countDays(range)), fixedStreams, 'expected');
  return mapLines((name) => addStreams(fixedNets.slice(), rangedStreams, name));
}
