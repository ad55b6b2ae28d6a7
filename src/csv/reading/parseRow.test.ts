import { buildAccount, buildDebt, buildOneOff } from '../../../test/builders';
import {
  buildAccountRow,
  buildCsv,
  buildItemRow,
  importCsv,
  listProblems,
  previewCsv,
} from '../../../test/support/csv';

const DEBT_ROW = {
  ...buildAccountRow({ record: 'debt', id: 'debt', name: 'Car loan', type: 'loan' }),
  apr: '0',
  minFixed: '100',
  paymentDay: '15',
};

describe('a row saved by a spreadsheet', () => {
  const HEADINGS =
    'Record,ID,Name,Type,Balance,Balance Date,Overdraft APR,Interest post day,Archived';

  it.each([
    ['the UK', ',', 'account,account,Café,Current,"-£1,234.50",31/03/2027,19.90%,5,TRUE'],
    ['the US', ',', 'account,account,Café,CURRENT,"($1,234.50)",3/31/27,19.9,5.0,True'],
    ['Germany', ';', 'account;account;Café;current;-1.234,50 €;31.03.2027;19,9 %;5;WAHR'],
  ])('in %s has the values of a clean one', (_, delimiter, row) => {
    expect(importCsv(`${HEADINGS.replaceAll(',', delimiter)}\r\n${row}\r\n`).accounts).toEqual([
      buildAccount({
        name: 'Café',
        balance: '-1234.50',
        balanceDate: '2027-03-31',
        overdraftApr: '19.9',
        interestPostDay: 5,
        archived: true,
      }),
    ]);
  });

  it('may write an enum as words', () => {
    const plan = importCsv(
      buildCsv([
        buildAccountRow(),
        buildItemRow({ kind: 'One-off', scheduleUnit: '' }),
        { ...DEBT_ROW, type: 'Credit card' },
      ]),
    );
    expect(plan.items).toEqual([buildOneOff()]);
    expect(plan.debts).toEqual([buildDebt({ type: 'credit_card', accountId: undefined })]);
  });
});

describe('an empty cell', () => {
  it("takes its column's default", () => {
    expect(importCsv(buildCsv([buildAccountRow()])).accounts).toStrictEqual([buildAccount()]);
  });

  it('differs from 0', () => {
    const rows = [buildAccountRow({ target: '0' }), buildAccountRow({ id: 'other' })];
    expect(importCsv(buildCsv(rows)).accounts.map(({ target }) => target)).toEqual([0, undefined]);
  });
});

describe('a bad row', () => {
  it.each([
    [buildItemRow({ record: 'bill' }), 'record', 'unknownValue'],
    [buildItemRow({ name: '' }), 'name', 'required'],
    [buildItemRow({ direction: 'up' }), 'direction', 'unknownValue'],
    [buildItemRow({ expected: '#VALUE!', low: '5' }), 'expected', 'notNumber'],
    [buildItemRow({ expected: '5%' }), 'expected', 'notNumber'],
    [buildItemRow({ expected: '0' }), 'expected', 'notPositive'],
    [buildItemRow({ expected: '12.345' }), 'expected', 'tooManyDecimals'],
    [buildItemRow({ expected: '10000000000.00' }), 'expected', 'amountTooLarge'],
    [buildItemRow({ low: '200.01' }), 'low', 'lowAboveExpected'],
    [buildItemRow({ high: '199.99' }), 'high', 'highBelowExpected'],
    [buildItemRow({ start: '2027-02-30' }), 'start', 'notDate'],
    [buildItemRow({ start: '2200-01-01' }), 'start', 'yearOutOfRange'],
    [buildItemRow({ start: '46419' }), 'start', 'serialDate'],
    [buildItemRow({ end: '2027-01-31' }), 'end', 'endBeforeStart'],
    [buildItemRow({ scheduleEvery: '1.5' }), 'scheduleEvery', 'integerOutOfRange'],
    [buildItemRow({ kind: 'transfer', toAccountId: 'account' }), 'toAccountId', 'transferToSelf'],
    [buildItemRow({ kind: 'oneoff' }), 'scheduleUnit', 'conflictingField'],
    [buildItemRow({ risePercent: '3' }), 'riseFrom', 'missingPartner'],
    [buildItemRow({ until: '2028-01-01' }), 'until', 'unusedColumn'],
    [buildItemRow({ id: 'account' }), 'id', 'repeatedId'],
    [buildItemRow({ categoryId: 'missing' }), 'categoryId', 'danglingReference'],
    [buildItemRow({ categoryId: 'account' }), 'categoryId', 'danglingReference'],
    [buildAccountRow({ id: 'other', archived: 'maybe' }), 'archived', 'notBoolean'],
    [{ ...DEBT_ROW, balance: '-1' }, 'balance', 'negative'],
    [{ ...DEBT_ROW, apr: '2000.01' }, 'apr', 'rateTooLarge'],
    [{ record: 'settings', currency: '$' }, 'formatVersion', 'required'],
    [{ record: 'settings', formatVersion: '1', weekStart: '7' }, 'weekStart', 'integerOutOfRange'],
  ])('%# is listed by line, column and reason', (row, column, reason) => {
    const preview = previewCsv(buildCsv([buildAccountRow({ balance: '1000.00' }), row]));
    expect(listProblems(preview)).toEqual([[3, column, reason]]);
  });

  it('lists each of its faults', () => {
    const text = buildCsv([buildAccountRow({ balance: 'n/a', balanceDate: '' })]);
    expect(listProblems(previewCsv(text))).toEqual([
      [2, 'balance', 'notNumber'],
      [2, 'balanceDate', 'required'],
    ]);
  });
});

it('accepts values exactly at their limits', () => {
  const values = { balance: '-9999999999.99', overdraftApr: '2000', balanceDate: '2199-12-31' };
  expect(importCsv(buildCsv([buildAccountRow(values)])).accounts).toEqual([buildAccount(values)]);
});

it('matches ids whose accents are encoded differently', () => {
  const rows = [buildAccountRow({ id: 'caf\u00e9' }), buildItemRow({ accountId: 'cafe\u0301' })];
  expect(importCsv(buildCsv(rows)).items[0].accountId).toBe('caf\u00e9');
});
