import {
  buildItem,
  buildItemChange,
  buildOneOff,
  buildPlan,
  buildSettlement,
  TODAY,
} from '../../../test/builders';
import { formatIsoDay } from '../../domain/day';
import { createContext } from '../context';
import { getItemStatus } from './itemStatus';

const SETTLED = { settlements: [buildSettlement()] };
const buildPause = (fields) => ({ itemChanges: [buildItemChange(fields)] });

test.each([
  ['a bill due today', buildItem({ start: TODAY }), {}, 'due', '2027-01-07'],
  ['a bill paid today', buildItem({ start: TODAY }), SETTLED, 'due', '2027-02-07'],
  ['a bill paused later', buildItem(), buildPause({ from: '2027-03-01' }), 'due', '2027-02-01'],
  [
    'a bill paused for a while',
    buildItem(),
    buildPause({ until: '2027-03-31' }),
    'resumes',
    '2027-04-01',
  ],
  ['a bill paused for good', buildItem(), buildPause({}), 'paused', undefined],
  [
    'a bill past its end',
    buildItem({ start: '2026-01-01', end: '2027-01-20' }),
    {},
    'ended',
    undefined,
  ],
  ['a paid one-off', buildOneOff({ start: TODAY }), SETTLED, 'settled', undefined],
  ['a past one-off', buildOneOff({ start: '2027-01-06' }), {}, 'ended', undefined],
])('the status of %s', (_, item, records, expectedState, expectedDate) => {
  const { state, next } = getItemStatus(
    createContext(buildPlan({ items: [item], ...records }), TODAY),
    item,
  );
  expect([state, next && formatIsoDay(next.date)]).toEqual([expectedState, expectedDate]);
});
