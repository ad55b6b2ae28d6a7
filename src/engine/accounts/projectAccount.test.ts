import {
  buildAccount,
  buildDebt,
  buildItem,
  buildOneOff,
  buildPlan,
  buildSettlement,
  buildSpend,
  parseDay,
  TODAY,
  TODAY_ISO,
} from '../../../test/builders';
import {
  buildSavings,
  buildTransfer,
  projectView,
  readBalances,
  readLines,
} from '../../../test/support/figures';
import { createContext } from '../context';
import { prepareAccount, runAccount } from './projectAccount';

const projectAccount = (records) => projectView(records, { accountId: 'account' });

describe('the start of an account', () => {
  it('counts the postings of that day', () => {
    const view = projectAccount({ items: [buildOneOff({ start: TODAY })] });
    expect(readBalances(view, TODAY_ISO)).toEqual(['800.00']);
  });

  it('ignores items that fell due since an older balance', () => {
    const accounts = [buildAccount({ balanceDate: '2027-01-01' })];
    const view = projectAccount({ accounts, items: [buildOneOff({ start: '2027-01-05' })] });
    expect(readBalances(view, TODAY_ISO)).toEqual(['1000.00']);
  });

  it('deducts the unsettled spends from balanceDate on', () => {
    const view = projectAccount({
      accounts: [buildAccount({ balanceDate: '2027-01-03' })],
      spends: [
        buildSpend({ id: 'before', date: '2027-01-02', amount: '1.00' }),
        buildSpend({ id: 'settled', date: '2027-01-03', amount: '2.00' }),
        buildSpend({ id: 'unsettled', date: '2027-01-03', amount: '4.00' }),
      ],
      settlements: [buildSettlement({ sourceId: 'settled', date: '2027-01-03' })],
    });
    expect(view.openingBalance).toBe(996_00);
  });

  it('is a future balanceDate, before which nothing posts', () => {
    const accounts = [buildAccount({ balanceDate: '2027-03-01' })];
    const view = projectAccount({ accounts, items: [buildItem({ start: '2027-02-01' })] });
    expect([view.start, view.expected[0]]).toEqual([parseDay('2027-03-01'), 800_00]);
  });
});

describe('a settlement', () => {
  it('leaves out the posting of its date, and no other', () => {
    const view = projectAccount({
      items: [buildItem({ start: TODAY })],
      settlements: [buildSettlement()],
    });
    expect(readBalances(view, TODAY_ISO, '2027-02-07')).toEqual(['1000.00', '800.00']);
  });

  it('covers all the postings that shift onto its date', () => {
    const view = projectAccount({
      items: [buildItem({ scheduleUnit: 'day', start: '2027-01-09', weekendShift: 'later' })],
      settlements: [buildSettlement({ date: '2027-01-11' })],
    });
    expect(readBalances(view, '2027-01-11', '2027-01-12')).toEqual(['1000.00', '800.00']);
  });
});

it.each([
  ['account', ['850.00', '900.00', '980.00']],
  ['savings', ['520.00', '600.00', '650.00']],
])(
  'gives the %s leg of a transfer its own range, whatever its direction',
  (accountId, expected) => {
    const items = [buildTransfer({ low: '20', high: '150', direction: 'in' })];
    const view = projectView({ accounts: [buildAccount(), buildSavings()], items }, { accountId });
    expect(readLines(view, '2027-01-10')).toEqual(expected);
  },
);

describe('running one account', () => {
  const account = buildAccount({ overdraftApr: '20' });
  const records = { accounts: [account], debts: [buildDebt({ balance: '600', minFixed: '1' })] };
  const context = createContext(buildPlan(records), TODAY);

  it('reaches 50 years, with its debt payments', () => {
    const projection = runAccount(prepareAccount(context, account, parseDay('2077-01-07')));
    expect(readBalances(projection, '2076-12-14', '2077-01-07')).toEqual(['401.00', '400.00']);
  });

  it('treats an added posting as the plan treats a one-off, on every run of the same flows', () => {
    const flows = prepareAccount(context, account, parseDay('2032-01-07'));
    const added = [{ date: parseDay('2027-02-01'), amount: -1500_00 }];
    const [expected] = projectAccount({
      ...records,
      items: [buildOneOff({ expected: '1500' })],
    }).accounts;
    expect([runAccount(flows, added), runAccount(flows, added)]).toEqual([expected, expected]);
  });
});
