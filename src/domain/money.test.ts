import fc from 'fast-check';
import { formatDecimalMoney, MAX_MONEY, parseDecimalMoney, scaleMoney } from './money';

const amountArbitrary = fc.integer({ min: -MAX_MONEY, max: MAX_MONEY });

test.each([
  [5, 3],
  [-5, -3],
  [-1, -1],
  [0, 0],
])('half of %i minor units rounds away from zero, to %i', (amount, expected) => {
  expect(scaleMoney(amount, 1, 2)).toBe(expected);
});

test('scaleMoney agrees with BigInt arithmetic, also where the product exceeds 2^53', () => {
  const factorArbitrary = fc.integer({ min: 1, max: MAX_MONEY });
  fc.assert(
    fc.property(factorArbitrary, factorArbitrary, factorArbitrary, (amount, first, second) => {
      const [numerator, denominator] = [Math.min(first, second), Math.max(first, second)];
      const doubledProduct = 2n * BigInt(amount) * BigInt(numerator);
      const expected = (doubledProduct + BigInt(denominator)) / (2n * BigInt(denominator));
      expect(scaleMoney(amount, numerator, denominator)).toBe(Number(expected));
    }),
  );
});

test('any amount survives formatting and parsing', () => {
  fc.assert(
    fc.property(amountArbitrary, (amount) => {
      expect(parseDecimalMoney(formatDecimalMoney(amount))).toBe(amount);
    }),
  );
});

test('one decimal place means tens of minor units', () => {
  expect(parseDecimalMoney('-0.5')).toBe(-50);
});

test('a third decimal place is refused', () => {
  expect(parseDecimalMoney('1.005')).toBeUndefined();
});
