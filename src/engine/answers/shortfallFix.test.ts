import {
  addToAmount,
  applyItems,
  getMinimum,
  sampleAnswers,
  selectSamples,
} from '../../../test/support/answers';
import { buildAccount, buildItem, buildOneOff, parseDay, TODAY } from '../../../test/builders';
import { buildSavings, projectView } from '../../../test/support/figures';
import { RENTER } from '../../../test/support/households';
import { sumInterestPaid } from '../accounts/projectAccount';
import { selectView } from '../views/view';
import { findShortfallFix } from './shortfallFix';

const OVERDRAWN = buildAccount({ balance: '-200.00', overdraftApr: '36.5' });

function findFix(records, horizon = '1M') {
  return findShortfallFix(projectView(records).projection, 'account', 'belowZero', horizon);
}

describe('examples', () => {
  test('the renter moves 104.40 from Rainy day by 30 January to stay within the limit', () => {
    expect(
      findShortfallFix(projectView(RENTER).projection, 'current', 'pastLimit', '1M'),
    ).toMatchObject({
      amount: 104_40,
      range: { first: parseDay('2027-01-30') },
      sources: [{ account: { name: 'Rainy day' } }],
    });
  });

  test('an account that stays above zero needs no fix', () => {
    expect(findFix({})).toBeUndefined();
  });

  test('the transfer covers interest that has already accrued, and saves the rest', () => {
    expect(findFix({ accounts: [OVERDRAWN, buildSavings()] })).toMatchObject({
      amount: 201_20,
      interestSaved: 5_00,
    });
  });

  test('a source reports the credit interest that it loses', () => {
    const accounts = [OVERDRAWN, buildSavings({ creditApr: '36.5' })];

    expect(findFix({ accounts }).sources[0].interestLost).toBe(5_03);
  });

  test('a source must meet its own bills for a month, even on a horizon of a week', () => {
    const items = [buildOneOff({ accountId: 'savings', expected: '400.00' })];

    expect(findFix({ accounts: [OVERDRAWN, buildSavings()], items }, '1W').kind).toBe('reduction');
  });

  test.each([
    ['a credit account', { type: 'credit' }],
    ['an archived account', { archived: true }],
    ['an account that has not started', { balanceDate: '2027-01-08' }],
  ])('%s is not a source', (_, fields) => {
    expect(findFix({ accounts: [OVERDRAWN, buildSavings(fields)] }).kind).toBe('reduction');
  });

  test('an account outside the combined view is the last choice', () => {
    const excluded = buildSavings({ id: 'excluded', balance: '9000.00', includeInCombined: false });
    const { sources } = findFix({ accounts: [OVERDRAWN, excluded, buildSavings()] });

    expect(sources.map(({ account }) => account.id)).toEqual(['savings', 'excluded']);
  });

  test('the source that earns the least interest is the first choice', () => {
    const accounts = [
      OVERDRAWN,
      buildSavings({ balance: '9000.00', creditApr: '4' }),
      buildAccount({ id: 'spare' }),
    ];

    expect(findFix({ accounts }).sources[0].account.id).toBe('spare');
  });

  test('an account that is already short gets a month to clear it by spending less', () => {
    expect(findFix({ accounts: [OVERDRAWN] }).item).toMatchObject({
      expected: 206_20,
      start: parseDay('2027-02-07'),
    });
  });

  test('without a source, the shortfall is spread over monthly reductions', () => {
    // The balance is -100.00, -300.00 and -500.00 after the three rents.
    const records = { accounts: [buildAccount({ balance: '100.00' })], items: [buildItem()] };

    expect(findFix(records, '3M').item).toMatchObject({
      direction: 'in',
      expected: 166_67,
      start: parseDay('2027-02-01'),
      scheduleUnit: 'month',
    });
  });
});

describe.each(['belowZero', 'pastLimit'])('a seeded account that goes %s', (breach) => {
  const samples = sampleAnswers(({ projection, account, horizon }) =>
    findShortfallFix(projection, account.id, breach, horizon),
  );
  const getItem = ({ answer }) => answer.item ?? answer.sources[0].item;

  function isFixedBy({ projection, account, answer }, item) {
    const floor = breach === 'pastLimit' ? -(account.overdraftLimit ?? 0) : 0;
    const isAlreadyShort =
      getMinimum(projection, account.id, { first: TODAY, last: TODAY }) < floor;
    const range = isAlreadyShort && answer.item ? answer.range : { ...answer.range, first: TODAY };
    return getMinimum(applyItems(projection, [item]), account.id, range) >= floor;
  }

  test.each(['transfer', 'reduction'])(
    'the %s holds, but not a penny less or a day later',
    (kind) => {
      selectSamples(samples, 8, ({ answer }) => answer.kind === kind).forEach((sample) => {
        const item = getItem(sample);

        expect(isFixedBy(sample, item)).toBe(true);
        expect(isFixedBy(sample, addToAmount(item, -1))).toBe(false);
        expect(isFixedBy(sample, { ...item, start: item.start + 1, end: undefined })).toBe(false);
      });
    },
  );

  test('every source stays at or above zero', () => {
    selectSamples(samples, 8, ({ answer }) => answer.sources).forEach(({ projection, answer }) => {
      const range = { first: answer.range.first, last: answer.checkEnd };
      answer.sources.forEach(({ account, item }) => {
        expect(
          getMinimum(applyItems(projection, [item]), account.id, range),
        ).toBeGreaterThanOrEqual(0);
      });
    });
  });

  test('the saved item reproduces the interest saved', () => {
    selectSamples(samples, 8, ({ answer }) => answer.interestSaved > 0).forEach((sample) => {
      const { projection, account, answer } = sample;
      const [before, after] = [projection, applyItems(projection, [getItem(sample)])].map((each) =>
        sumInterestPaid(selectView(each, account.id), answer.checkEnd),
      );

      expect(before - after).toBe(answer.interestSaved);
    });
  });
});
