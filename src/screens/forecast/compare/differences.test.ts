import { t } from '../../../../test/support/translator';
import { describeAmountChange, describePayoffChange, describeShortChange } from './differences';

test.each([
  [12_50, 'higher', { text: '+£12.50', tone: 'positive' }],
  [12_50, 'lower', { text: '+£12.50', tone: 'negative' }],
  [0, 'lower', { text: 'No change', tone: 'neutral' }],
  [NaN, 'higher', undefined],
])('a change of %d where %s is better is %j', (amount, better, expected) => {
  expect(describeAmountChange(t, amount, better)).toEqual(expected);
});

test.each([
  [undefined, undefined, { text: 'No change', tone: 'neutral' }],
  [undefined, 100, { text: 'Goes short', tone: 'negative' }],
  [100, undefined, { text: 'No longer short', tone: 'positive' }],
  [100, 99, { text: '1 day sooner', tone: 'negative' }],
  [100, 159, { text: '2 months later', tone: 'positive' }],
])('a first day short that moves from %s to %s is %j', (from, to, expected) => {
  expect(describeShortChange(t, from, to)).toEqual(expected);
});

test.each([
  [
    { status: 'paidOff', date: 635 },
    { text: '12 months sooner', tone: 'positive' },
  ],
  [
    { status: 'notPaidOff', endBalance: 80_00 },
    { text: '+£80.00 owed', tone: 'negative' },
  ],
  [
    { status: 'usedAgain', date: 1000, clearedAgainDate: 1030, endBalance: 0 },
    { text: '30 days later', tone: 'negative' },
  ],
  [{ status: 'tooLarge' }, undefined],
])('a payoff on day 1000 that becomes %j is %j', (payoff, expected) => {
  expect(describePayoffChange(t, { status: 'paidOff', date: 1000 }, payoff)).toEqual(expected);
});
