import { buildItem, buildOneOff, parseDay, TODAY } from '../../../test/builders';
import { formatDecimalMoney } from '../../domain/money';
import { createId } from '../../state/createId';
import { listNextOccurrences } from '../schedule/occurrences';
import { deferAmount, rewritesPastAmounts } from './deferAmount';

const BILL = buildItem({ start: '2025-01-01', low: '50.00', expected: '80.00', high: '120.00' });

function deferFields({ item, changes = [] }, fields, from = '2027-02-01') {
  const draft = { item: buildItem({ ...item, ...fields }), changes, settledAccountIds: [] };
  return deferAmount(item, draft, { from: parseDay(from) }, createId);
}

function getAmounts({ item, changes }, isoDay) {
  const [{ low, expected, high }] = listNextOccurrences(item, changes, parseDay(isoDay), 1);
  return [low, expected, high].map(formatDecimalMoney);
}

test('earlier payments keep their amounts', () => {
  const draft = deferFields({ item: BILL }, { expected: '100.00' });
  expect(getAmounts(draft, '2027-01-01')).toEqual(['50.00', '80.00', '120.00']);
});

test('an untouched range scales with the new amount', () => {
  const draft = deferFields({ item: BILL }, { expected: '100.00' });
  expect(getAmounts(draft, '2027-02-01')).toEqual(['62.50', '100.00', '150.00']);
});

describe('with a retyped range', () => {
  const RETYPED = { low: '99.99', expected: '130.00', high: '150.01' };

  it('later payments have exactly the typed figures', () => {
    expect(getAmounts(deferFields({ item: BILL }, RETYPED), '2027-02-01')).toEqual([
      '99.99',
      '130.00',
      '150.01',
    ]);
  });

  it('earlier payments keep their amounts and rises', () => {
    const item = buildItem({ ...BILL, risePercent: '10', riseFrom: '2025-01-01' });
    expect(getAmounts(deferFields({ item }, RETYPED), '2026-06-01')[1]).toBe('96.80');
  });

  it('a second new amount keeps both earlier ones', () => {
    const first = deferFields({ item: BILL }, RETYPED);
    const second = deferFields(first, { expected: '160.00', high: '200.00' }, '2027-04-01');
    const amounts = ['2027-01-01', '2027-03-01', '2027-04-01'].map(
      (day) => getAmounts(second, day)[1],
    );
    expect(amounts).toEqual(['80.00', '130.00', '160.00']);
  });
});

test.each([
  ['a bill with past payments', BILL, true],
  ['a bill that starts today', buildItem({ start: TODAY }), false],
  ['a past one-off', buildOneOff({ start: '2026-12-01' }), false],
])('whether a new amount rewrites the past, for %s', (_, item, expected) => {
  expect(rewritesPastAmounts(item, { ...item, expected: 90_00 }, TODAY)).toBe(expected);
});
