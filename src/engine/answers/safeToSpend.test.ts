import {
  addToAmount,
  applyItems,
  getMinimum,
  sampleAnswers,
  selectSamples,
} from '../../../test/support/answers';
import {
  buildAccount,
  buildItem,
  buildOneOff,
  buildScenario,
  parseDay,
} from '../../../test/builders';
import { buildSavings, parseRange, projectView } from '../../../test/support/figures';
import { selectView } from '../views/view';
import { proposeExpense, proposeIncome } from './proposedItems';
import { findSafeToSpend } from './safeToSpend';

const RENT = buildItem({ expected: '700.00', high: '750.00' });
const CASH = buildAccount({ id: 'cash', type: 'cash', balance: '450.00' });

function findAnswer(records, { horizon = '1M', basis = 'expected', ...view } = {}) {
  return findSafeToSpend(projectView(records, view), horizon, basis);
}

describe('examples', () => {
  test('the amount is the lowest balance, and its day limits it', () => {
    expect(findAnswer({ items: [RENT] })).toMatchObject({
      amount: 300_00,
      accounts: [{ limitingDate: parseDay('2027-02-01') }],
    });
  });

  test('a horizon of a week still looks a month ahead', () => {
    expect(findAnswer({ items: [RENT] }, { horizon: '1W' })).toMatchObject({
      amount: 300_00,
      range: parseRange('2027-01-07', '2027-02-07'),
    });
  });

  test('the worst case uses the high amounts', () => {
    expect(findAnswer({ items: [RENT] }, { basis: 'worst' }).amount).toBe(250_00);
  });

  test('the overdraft figure leaves room for its own interest', () => {
    // 25 days at -487.80 and 0.1% a day post 12.20, which closes exactly at the limit.
    const accounts = [buildAccount({ overdraftLimit: '500.00', overdraftApr: '36.5' })];

    expect(findAnswer({ accounts }, { basis: 'overdraft' }).amount).toBe(1487_80);
  });

  test('credit interest counts only on the money that stays', () => {
    // 677.07 earns 16.93 in 25 days. With the 6.00 already accrued, that makes the rent.
    const accounts = [buildAccount({ creditApr: '36.5' })];

    expect(findAnswer({ accounts, items: [RENT] }).amount).toBe(322_93);
  });

  test('the combined view leaves out savings and credit accounts', () => {
    const card = buildAccount({ id: 'card', type: 'credit', overdraftLimit: '900.00' });

    expect(findAnswer({ accounts: [buildAccount(), CASH, buildSavings(), card] }).amount).toBe(
      1450_00,
    );
  });

  test('the combined view holds back and reports the shortfall of one account', () => {
    const records = { accounts: [buildAccount({ balance: '300.00' }), CASH], items: [RENT] };

    expect(findAnswer(records)).toMatchObject({
      amount: 50_00,
      accounts: [{ surplus: 450_00 }, { account: { id: 'account' }, surplus: -400_00 }],
      items: [{ accountId: 'cash', expected: 50_00 }],
    });
  });

  test('nothing is safe if the shortfall exceeds the other surpluses', () => {
    const records = { accounts: [buildAccount({ balance: '200.00' }), CASH], items: [RENT] };

    expect(findAnswer(records)).toMatchObject({ amount: 0, items: [] });
  });

  test('an account that starts later adds nothing today', () => {
    const accounts = [buildAccount({ balanceDate: '2027-01-20' }), CASH];

    expect(findAnswer({ accounts }).amount).toBe(450_00);
  });

  test('an account that starts later is answered for its own start when viewed alone', () => {
    const accounts = [buildAccount({ balanceDate: '2027-01-20' })];

    expect(findAnswer({ accounts }).range).toEqual(parseRange('2027-01-20', '2027-02-20'));
  });

  test('a credit account is measured to its limit', () => {
    const accounts = [
      buildAccount({ type: 'credit', balance: '-200.00', overdraftLimit: '900.00' }),
    ];

    expect(findAnswer({ accounts }, { accountId: 'account' }).amount).toBe(700_00);
  });

  test('a credit account without a limit has no answer', () => {
    const accounts = [buildAccount({ type: 'credit' })];

    expect(findAnswer({ accounts }, { accountId: 'account' })).toBeUndefined();
  });

  test('a scenario counts its own items', () => {
    const records = {
      scenarios: [buildScenario()],
      items: [buildOneOff({ scenarioId: 'scenario' })],
    };

    expect(findAnswer(records, { scenarioId: 'scenario' }).amount).toBe(800_00);
  });

  test('a balance that becomes too large has no answer', () => {
    const accounts = [buildAccount({ balance: '-1000.00', overdraftApr: '2000' })];

    expect(findAnswer({ accounts }, { horizon: '5Y' })).toBeUndefined();
  });

  test('an overdraft whose interest would outgrow exact arithmetic is not used', () => {
    const accounts = [buildAccount({ overdraftLimit: '500.00', overdraftApr: '2000' })];

    expect(findAnswer({ accounts }, { horizon: '5Y', basis: 'overdraft' }).amount).toBe(1000_00);
  });
});

describe.each([
  ['expected', 'expected'],
  ['worst', 'worst'],
  ['overdraft', 'expected'],
])('one seeded account on the %s basis', (basis, lineName) => {
  const samples = sampleAnswers(({ projection, account, horizon }) =>
    findSafeToSpend(selectView(projection, account.id), horizon, basis),
  );

  function getMargin({ projection, account, answer }, extraAmount) {
    const floor =
      basis === 'overdraft' || account.type === 'credit' ? -(account.overdraftLimit ?? 0) : 0;
    const applied = applyItems(
      projection,
      answer.items.map((item) => addToAmount(item, extraAmount)),
    );
    return getMinimum(applied, account.id, answer.range, lineName) - floor;
  }

  test('spending the amount holds, and a penny more fails', () => {
    selectSamples(samples, 15, ({ answer }) => answer.amount > 0).forEach((sample) => {
      expect(getMargin(sample, 0)).toBeGreaterThanOrEqual(0);
      expect(getMargin(sample, 1)).toBeLessThan(0);
    });
  });

  test('an amount of 0 means that there is no margin', () => {
    selectSamples(samples, 3, ({ answer }) => answer.amount === 0).forEach((sample) => {
      expect(getMargin(sample, 0)).toBeLessThanOrEqual(0);
    });
  });
});

describe('the seeded combined view', () => {
  const samples = sampleAnswers(({ projection, series, horizon }) =>
    series === projection.accounts[0]
      ? findSafeToSpend(selectView(projection), horizon, 'expected')
      : undefined,
  );

  test('spending the amount leaves surpluses that exactly cover the shortfalls', () => {
    const isShared = ({ answer }) => answer.amount > 0 && answer.accounts.length > 1;
    selectSamples(samples, 5, isShared).forEach(({ projection, horizon, answer }) => {
      const view = selectView(applyItems(projection, answer.items));
      const { accounts } = findSafeToSpend(view, horizon, 'expected');

      expect(accounts.reduce((total, { surplus }) => total + surplus, 0)).toBe(0);
    });
  });

  test('no account goes below zero once every surplus and shortfall is settled', () => {
    const hasShortfall = ({ answer }) => answer.accounts.some(({ surplus }) => surplus < 0);
    selectSamples(samples, 5, hasShortfall).forEach(({ projection, answer }) => {
      const items = answer.accounts.map(({ account, surplus }) => {
        const start = Math.max(account.balanceDate, projection.today);
        return (surplus < 0 ? proposeIncome : proposeExpense)(account.id, Math.abs(surplus), {
          start,
        });
      });
      const applied = applyItems(projection, items);
      const minima = answer.accounts.map(({ account }) =>
        getMinimum(applied, account.id, answer.range),
      );

      expect(Math.min(...minima)).toBeGreaterThanOrEqual(0);
    });
  });
});
