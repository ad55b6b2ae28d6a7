import {
  applyItems,
  getMinimum,
  sampleAnswers,
  selectSamples,
} from '../../../test/support/answers';
import { buildAccount, buildItem, buildOneOff, parseDay, parseMoney } from '../../../test/builders';
import { formatDated, projectView } from '../../../test/support/figures';
import { formatIsoDay } from '../../domain/day';
import { getHorizonEnd } from '../../domain/horizon';
import { selectView } from '../views/view';
import { assessPurchase } from './affordability';
import { findSafeToSpend } from './safeToSpend';

// The lows are 100.00 on 15 January, then 100.00 higher each month, or 50.00 in the worst case.
const ITEMS = [
  buildItem({ expected: '900.00', high: '950.00', start: '2027-01-15' }),
  buildItem({ id: 'pay', direction: 'in', expected: '1000.00', start: '2027-01-25' }),
];

function assessAmount(
  amount,
  { frequency = 'once', horizon = '1M', records = { items: ITEMS } } = {},
) {
  const purchase = { accountId: 'account', amount: parseMoney(amount), frequency };
  return assessPurchase(projectView(records).projection, purchase, horizon);
}

describe('examples', () => {
  test('an amount that closes exactly at zero fits today', () => {
    const { fitsImmediately, immediate } = assessAmount('100.00');

    expect(fitsImmediately).toBe(true);
    expect(formatDated(immediate.lowPoint, 'balance')).toBe('2027-01-15 0.00');
  });

  test('a penny more waits for payday, and a month longer in the worst case', () => {
    const { fitsImmediately, expected, worst } = assessAmount('100.01');

    expect(fitsImmediately).toBe(false);
    expect([expected, worst].map(({ item }) => formatIsoDay(item.start))).toEqual([
      '2027-01-25',
      '2027-02-25',
    ]);
  });

  test('a date does not fit because the next rent is beyond the horizon', () => {
    expect(assessAmount('500.00').expected.item.start).toBe(parseDay('2027-04-25'));
  });

  test('a monthly amount is checked for at least a year', () => {
    const { fitsImmediately, immediate } = assessAmount('100.00', {
      frequency: 'monthly',
      records: {},
    });

    expect(fitsImmediately).toBe(false);
    expect(immediate.shortDate).toBe(parseDay('2027-11-07'));
  });

  test('a purchase that fits reports the shortfall that it causes later', () => {
    const records = { items: [buildOneOff({ expected: '800.00', start: '2027-06-01' })] };

    expect(assessAmount('300.00', { records })).toMatchObject({
      fitsImmediately: true,
      immediate: { laterShortDate: parseDay('2027-06-01') },
    });
  });

  test('an amount that never fits has no earliest date', () => {
    expect(assessAmount('90000.00')).toMatchObject({ expected: undefined, worst: undefined });
  });

  test('a credit account must also bear the interest within its limit', () => {
    const fields = { type: 'credit', balance: '0', overdraftLimit: '500.00', overdraftApr: '36.5' };
    const records = { accounts: [buildAccount(fields)] };

    expect(assessAmount('487.80', { records }).fitsImmediately).toBe(true);
    expect(assessAmount('487.81', { records }).fitsImmediately).toBe(false);
  });

  test('an account that starts later is assessed from its start', () => {
    const records = { accounts: [buildAccount({ balanceDate: '2027-03-01' })] };

    expect(assessAmount('10.00', { records }).immediate.item.start).toBe(parseDay('2027-03-01'));
  });
});

test('the safe amount of a seeded account fits at once, and a penny more does not', () => {
  const samples = sampleAnswers(({ projection, account, horizon }) =>
    findSafeToSpend(selectView(projection, account.id), horizon, 'expected'),
  );
  selectSamples(samples, 15, ({ answer }) => answer.amount > 0).forEach((sample) => {
    const { projection, account, horizon, answer } = sample;
    const verdicts = [answer.amount, answer.amount + 1].map(
      (amount) =>
        assessPurchase(projection, { accountId: account.id, amount, frequency: 'once' }, horizon)
          .fitsImmediately,
    );

    expect(verdicts).toEqual([true, false]);
  });
});

describe.each([
  ['once', '1M', 1],
  ['monthly', '1Y', 9],
])('a seeded purchase made %s', (frequency, minimumHorizon, divisor) => {
  const samples = sampleAnswers(({ projection, account, series, horizon }) => {
    const amount = Math.ceil((Math.abs(series.expected[365]) + 1) / divisor);
    return assessPurchase(projection, { accountId: account.id, amount, frequency }, horizon);
  });

  function fitsFrom({ projection, account, horizon, answer }, start, lineName) {
    const last = Math.max(getHorizonEnd(start, horizon), getHorizonEnd(start, minimumHorizon));
    const applied = applyItems(projection, [{ ...answer.immediate.item, start }]);
    return getMinimum(applied, account.id, { first: start, last }, lineName) >= answer.floor;
  }

  test.each(['expected', 'worst'])(
    'the earliest %s date fits, and earlier days do not',
    (lineName) => {
      const isDelayed = ({ answer, series }) => answer[lineName]?.item.start > series.start;
      selectSamples(samples, 5, isDelayed).forEach((sample) => {
        const { start } = sample.answer[lineName].item;
        const earlierDays = [1, 20].map((offset) => Math.max(sample.series.start, start - offset));

        expect(fitsFrom(sample, start, lineName)).toBe(true);
        expect(earlierDays.filter((day) => fitsFrom(sample, day, lineName))).toEqual([]);
      });
    },
  );

  test('without an earliest date, neither end of the search fits', () => {
    selectSamples(samples, 5, ({ answer }) => !answer.expected).forEach((sample) => {
      const days = [sample.series.start, sample.answer.searchEnd];

      expect(days.filter((day) => fitsFrom(sample, day, 'expected'))).toEqual([]);
    });
  });

  test('the saved item reproduces the low point', () => {
    selectSamples(samples, 15).forEach(({ projection, account, answer }) => {
      const { item, range, lowPoint } = answer.immediate;

      expect(getMinimum(applyItems(projection, [item]), account.id, range)).toBe(lowPoint.balance);
    });
  });
});
