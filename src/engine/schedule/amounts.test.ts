import { buildItem, buildItemChange } from '../../../test/builders';
import { parseRange } from '../../../test/support/figures';
import { formatDecimalMoney } from '../../domain/money';
import { groupChangesByItem, listOccurrences } from './occurrences';

const buildAmountChange = (amount, fields) =>
  buildItemChange({ type: 'amount', amount, ...fields });

/** Lists the expected amounts of the default item, 200.00 on the 1st, from February to June. */
function listAmounts(changes) {
  const occurrences = listOccurrences(buildItem(), changes, parseRange('2027-02-01', '2027-06-01'));
  return occurrences.map(({ expected }) => expected / 100);
}

function readRange(fields, changes, date) {
  const [{ low, expected, high }] = listOccurrences(
    buildItem(fields),
    changes,
    parseRange(date, date),
  );
  return [low, expected, high].map(formatDecimalMoney);
}

describe('changes', () => {
  it('apply from their first day through their last', () => {
    const change = buildAmountChange('250', { from: '2027-03-01', until: '2027-05-01' });
    expect(listAmounts([change])).toEqual([200, 250, 250, 250, 200]);
  });

  it('let a baseline pause win over a scenario amount', () => {
    const pause = buildItemChange({ id: 'pause', from: '2027-02-01', until: '2027-04-30' });
    const change = buildAmountChange('250', { from: '2027-03-01', scenarioId: 'scenario' });
    expect(listAmounts([pause, change])).toEqual([250, 250]);
  });

  it('let a scenario amount win over a later baseline amount', () => {
    const scenario = buildAmountChange('250', { from: '2027-03-01', scenarioId: 'scenario' });
    const baseline = buildAmountChange('300', { id: 'baseline', from: '2027-04-01' });
    expect(listAmounts([scenario, baseline])).toEqual([200, 250, 250, 250, 250]);
  });

  it('let the latest start win, until it ends', () => {
    const later = buildAmountChange('300', { id: 'a', from: '2027-04-01', until: '2027-04-30' });
    const earlier = buildAmountChange('250', { id: 'b', from: '2027-03-01' });
    expect(listAmounts([later, earlier])).toEqual([200, 250, 300, 250, 250]);
  });

  it('let the greatest id by code unit win a tie', () => {
    const changes = [buildAmountChange('300', { id: 'a' }), buildAmountChange('250', { id: 'B' })];
    expect(listAmounts(changes)).toEqual([300, 300, 300, 300, 300]);
  });

  it('scale low and high in proportion', () => {
    const fields = { low: '50', expected: '80', high: '120' };
    expect(readRange(fields, [buildAmountChange('100')], '2027-02-01')).toEqual([
      '62.50',
      '100.00',
      '150.00',
    ]);
  });

  it('of another scenario are left out', () => {
    const changes = [undefined, 'job', 'move'].map((scenarioId) => buildItemChange({ scenarioId }));
    expect(groupChangesByItem(changes, 'job').get('item')).toEqual(changes.slice(0, 2));
  });
});

describe('rises', () => {
  const RISE = { risePercent: '10', riseFrom: '2027-04-01' };

  it.each([
    ['2027-03-01', '200.00'],
    ['2027-04-01', '220.00'],
    ['2028-03-01', '220.00'],
    ['2028-04-01', '242.00'],
    ['2056-04-01', '3489.88'],
  ])('compound on riseFrom and its anniversaries: %s is %s', (date, expected) => {
    expect(readRange(RISE, [], date)[1]).toBe(expected);
  });

  it('from 29 February recur on 28 February', () => {
    const fields = { ...RISE, riseFrom: '2028-02-29', scheduleUnit: 'day' };
    expect(readRange(fields, [], '2029-02-27')[1]).toBe('220.00');
    expect(readRange(fields, [], '2029-02-28')[1]).toBe('242.00');
  });

  it('count only after the start of an amount change', () => {
    const changes = [buildAmountChange('300', { from: '2028-04-01' })];
    expect(readRange(RISE, changes, '2028-04-01')[1]).toBe('300.00');
    expect(readRange(RISE, changes, '2029-04-01')[1]).toBe('330.00');
  });

  it('round once with the scale of a change', () => {
    // 1.00 * 10/3 * 1.1 is 3.667; rounding the scaled 3.33 first would give 3.66.
    const fields = { ...RISE, low: '1.00', expected: '3.00' };
    expect(readRange(fields, [buildAmountChange('10')], '2027-04-01')[0]).toBe('3.67');
  });

  it('round half a penny up', () => {
    // In binary floating point, 1.00 * 1.005 is just below 1.005.
    const fields = { ...RISE, expected: '1.00', risePercent: '0.5' };
    expect(readRange(fields, [], '2027-04-01')[1]).toBe('1.01');
  });
});
