import fc from 'fast-check';
import { createMoneyFormat } from '../../i18n/moneyFormat';
import { getValueExtent } from './plot';
import { listValueTicks } from './valueTicks';

const { formatCompactMoney } = createMoneyFormat('en-GB', '£');
const EXPONENTS = { '': 2, k: 5, m: 8, bn: 11, tn: 14 };

const amountArbitrary = fc
  .tuple(fc.integer({ min: -9000, max: 9000 }), fc.integer({ min: 0, max: 12 }))
  .map(([digits, exponent]) => digits * 10 ** exponent);
const ticksArbitrary = fc
  .array(amountArbitrary, { maxLength: 2 })
  .map((amounts) => listValueTicks(getValueExtent(amounts), 6));

function parseLabel(label) {
  const [, digits, suffix] = /^([-\d.]+)(\D*)$/.exec(label.replace('−', '-'));
  return Number(`${digits}e${EXPONENTS[suffix]}`);
}

test.each([
  [
    [-500_00, 1820_00],
    ['−500', '0', '500', '1k', '1.5k'],
  ],
  [[1000_00], ['0', '200', '400', '600', '800', '1k']],
  [[-1234567_89], ['−1m', '−500k', '0']],
  [[0], ['0', '2', '4', '6', '8', '10']],
])('labels the amounts %j with %j', (amounts, expectedLabels) => {
  expect(listValueTicks(getValueExtent(amounts), 6).map(formatCompactMoney)).toEqual(
    expectedLabels,
  );
});

test('lists from two ticks to the maximum count', () => {
  fc.assert(fc.property(ticksArbitrary, (ticks) => ticks.length >= 2 && ticks.length <= 6));
});

test('always has a tick at zero', () => {
  fc.assert(fc.property(ticksArbitrary, (ticks) => ticks.includes(0)));
});

test('lists only values that a short label states exactly', () => {
  fc.assert(
    fc.property(ticksArbitrary, (ticks) => {
      expect(ticks.map(formatCompactMoney).map(parseLabel)).toEqual(ticks);
    }),
  );
});
