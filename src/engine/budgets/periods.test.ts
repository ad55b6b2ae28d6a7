import { buildBudget, parseDay } from '../../../test/builders';
import { parseRange } from '../../../test/support/figures';
import { getBudgetPeriod, getBudgetPeriodIndex } from './periods';

describe.each([
  ['month', 0, '2027-01-31', '2027-02-27'],
  ['month', 1, '2027-02-28', '2027-03-30'],
  ['week', 2, '2027-02-14', '2027-02-20'],
  ['fortnight', 1, '2027-02-14', '2027-02-27'],
  ['quarter', 1, '2027-04-30', '2027-07-30'],
  ['year', 1, '2028-01-31', '2029-01-30'],
])('%s %i from 31 January', (period, index, first, last) => {
  const budget = buildBudget({ period, start: '2027-01-31' });

  it(`runs from ${first} through ${last}`, () => {
    expect(getBudgetPeriod(budget, index)).toEqual(parseRange(first, last));
  });

  it('is found from each of its ends', () => {
    const days = [parseDay(first) - 1, parseDay(first), parseDay(last)];
    expect(days.map((day) => getBudgetPeriodIndex(budget, day))).toEqual([index - 1, index, index]);
  });
});
