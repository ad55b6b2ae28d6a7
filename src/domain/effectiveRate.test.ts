import { createInterestCalculator } from '../engine/math/exact';
import { convertEffectiveRate } from './effectiveRate';

test.each([
  ['29.94', '26.4782'],
  ['39.9', '34.0499'],
  ['0', '0'],
])('an effective rate of %s%% is a nominal rate of %s%%', (effective, nominal) => {
  expect(convertEffectiveRate(effective)).toBe(nominal);
});

test.each([
  [7, 254],
  [30, 1088],
])('500.00 overdrawn at 29.94%% EAR for %i days costs %i pence', (dayCount, expectedInterest) => {
  const calculateInterest = createInterestCalculator(convertEffectiveRate('29.94'));
  expect(calculateInterest(500_00 * dayCount)).toBe(expectedInterest);
});
