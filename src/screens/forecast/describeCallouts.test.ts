import { buildAccount, buildItem, buildOneOff, parseDay } from '../../../test/builders';
import { projectView } from '../../../test/support/figures';
import { format, t } from '../../../test/support/translator';
import { getCallouts } from '../../engine/views/callouts';
import { describeCallouts } from './describeCallouts';

function describeTiles(records) {
  const view = projectView(records);
  return describeCallouts({ t, format, view, horizon: '3M' }, getCallouts(view, '3M'));
}

function readLastTile(records) {
  const { value, captions } = describeTiles(records).at(-1);
  return [value, ...captions];
}

test('the lowest balance gives the date of the worst case where it differs', () => {
  const items = [
    buildOneOff({ start: '2027-01-10' }),
    buildOneOff({ id: 'pay', direction: 'in', start: '2027-01-15', low: '0.00' }),
    buildOneOff({ id: 'water', expected: '50.00', start: '2027-01-20' }),
  ];
  expect(describeTiles({ items })[0]).toMatchObject({
    value: '£800.00',
    captions: ['on 10 Jan', 'Worst case: £750.00 on 20 Jan'],
  });
});

test('a shortfall in the worst case alone is a warning that opens its day', () => {
  expect(describeTiles({ items: [buildOneOff({ high: '1000.01' })] })[1]).toMatchObject({
    tone: 'warning',
    value: 'None',
    captions: ['in 3 months', 'Worst case: 1 Feb'],
    day: parseDay('2027-02-01'),
  });
});

test('the worst case names its account where it is not the expected one', () => {
  const accounts = [buildAccount(), buildAccount({ id: 'bills', name: 'Bills' })];
  const items = [
    buildOneOff({ expected: '1000.50' }),
    buildOneOff({ id: 'energy', accountId: 'bills', high: '1001.00', start: '2027-01-20' }),
  ];
  expect(readLastTile({ accounts, items })).toEqual([
    '1 Feb',
    'Current account',
    '−£0.50 that day',
    'Worst case: Bills on 20 Jan',
  ]);
});

test('a credit account has no callout for going below zero', () => {
  const accounts = [buildAccount({ type: 'credit', balance: '-50.00', overdraftLimit: '100.00' })];
  expect(describeTiles({ accounts }).map(({ label }) => label)).toEqual([
    'Lowest balance',
    'First day past the limit',
  ]);
});

test.each([
  ['1400.00', 'in', ['1 Mar', 'Stays above it', 'Worst case: not reached']],
  ['1200.00', 'in', ['1 Feb', 'Stays above it', 'Worst case: 1 Mar']],
  ['900.00', 'out', ['Reached', 'Below it again on 1 Feb', 'Worst case: the same']],
  ['5000.00', 'in', ['Not yet', 'Not reached in 3 months', 'Worst case: not reached']],
])('a target of %s with 200.00 a month going %s reads %j', (target, direction, expectedTexts) => {
  const items = [buildItem({ direction, low: '100.00' })];
  expect(readLastTile({ accounts: [buildAccount({ target })], items })).toEqual(expectedTexts);
});

test('there are no callouts if the horizon ends before the first account starts', () => {
  expect(describeTiles({ accounts: [buildAccount({ balanceDate: '2027-06-01' })] })).toEqual([]);
});
