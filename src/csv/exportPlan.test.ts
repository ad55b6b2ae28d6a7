import fc from 'fast-check';
import { planArbitrary } from '../../test/arbitraries/plans';
import {
  buildAccount,
  buildBudget,
  buildCategory,
  buildPlan,
  buildSpend,
} from '../../test/builders';
import { importCsv } from '../../test/support/csv';
import { COLLECTION_NAMES, MAX_CURRENCY_LENGTH } from '../domain/collections';
import { MAX_DAY, MIN_DAY } from '../domain/day';
import { MAX_MONEY } from '../domain/money';
import { compareIds } from '../domain/ordering';
import { EMPTY_PLAN } from '../domain/plan';
import { exportPlan } from './exportPlan';

/** Splits an export that has no quoted cells. */
const splitExport = (plan) =>
  exportPlan(plan)
    .slice(1, -2)
    .split('\r\n')
    .map((line) => line.split(','));

function listFilledCells(plan) {
  const [columns, ...rows] = splitExport(plan);
  return rows.map((cells) =>
    Object.fromEntries(
      cells.map((cell, index) => [columns[index], cell]).filter(([, cell]) => cell),
    ),
  );
}

function sortRecords(plan) {
  return {
    ...plan,
    ...Object.fromEntries(COLLECTION_NAMES.map((name) => [name, [...plan[name]].sort(compareIds)])),
  };
}

describe('an export', () => {
  it('starts with a byte-order mark and ends each row with CRLF', () => {
    expect(exportPlan(EMPTY_PLAN)).toMatch(/^\ufeffrecord,id,name,.*\r\nsettings,.*\r\n$/);
  });

  it('is rectangular', () => {
    const widths = splitExport(buildPlan({ spends: [buildSpend()] })).map((row) => row.length);
    expect(new Set(widths).size).toBe(1);
  });

  it('writes ISO dates, two decimals, plain negative numbers and lower-case booleans', () => {
    expect(listFilledCells(buildPlan({ accounts: [buildAccount({ balance: '-0.5' })] }))).toEqual([
      {
        record: 'account',
        id: 'account',
        name: 'Current account',
        type: 'current',
        balance: '-0.50',
        balanceDate: '2027-01-07',
        interestPostDay: '1',
        includeInCombined: 'true',
        archived: 'false',
      },
      {
        record: 'settings',
        currency: '£',
        weekStart: '1',
        defaultHorizon: '3M',
        formatVersion: '1',
      },
    ]);
  });

  it('is sorted by record and id', () => {
    const categories = ['b', 'a', 'Z'].map((id) => buildCategory({ id }));
    const rows = splitExport(buildPlan({ categories, budgets: [buildBudget()] })).slice(1);
    expect(rows.map(([record, id]) => `${record}:${id}`).join(' ')).toBe(
      'account:account budget:budget category:Z category:a category:b settings:',
    );
  });

  it.each([
    ['=SUM(A1)', "'=SUM(A1)"],
    ['+44', "'+44"],
    ['-5', "'-5"],
    ['@home', "'@home"],
    ["''=1", "'''=1"],
    ['\tx', '"\'\tx"'],
    ['\rx', '"\'\rx"'],
    ["'tis", "'tis"],
    ['a,"b"', '"a,""b"""'],
  ])('writes the text %j as %j', (text, expected) => {
    const plan = buildPlan({ categories: [buildCategory({ id: text, name: text })] });
    expect(exportPlan(plan)).toContain(`\r\ncategory,${expected},${expected},`);
  });
});

describe('export then import', () => {
  it('returns any plan unchanged', () => {
    fc.assert(
      fc.property(planArbitrary, (plan) => {
        expect(importCsv(exportPlan(plan))).toEqual(sortRecords(plan));
      }),
    );
  });

  it('returns any trimmed text, amount and date unchanged', () => {
    const token = fc.oneof(
      fc.constantFrom(...',;\t\r\n"\' =+-@\\', '\r\n', '__proto__', 'record', 'sep=', '1,200'),
      fc.string({ unit: 'binary', maxLength: 2 }),
    );
    const text = fc.array(token).map((tokens) => tokens.join('').trim() || 'x');
    const id = text.map((value) => value.normalize('NFC'));
    const amount = fc.integer({ min: -MAX_MONEY, max: MAX_MONEY });
    const day = fc.integer({ min: MIN_DAY, max: MAX_DAY });
    const account = fc
      .record({ id, name: text, balance: amount, balanceDate: day })
      .map(buildAccount);
    const symbol = text.filter((value) => value.length <= MAX_CURRENCY_LENGTH);
    const property = fc.property(account, text, symbol, (record, note, currency) => {
      const plan = buildPlan({
        accounts: [record],
        spends: [buildSpend({ accountId: record.id, note })],
        settings: { ...EMPTY_PLAN.settings, currency },
      });
      expect(importCsv(exportPlan(plan))).toEqual(plan);
    });
    fc.assert(property, { numRuns: 500 });
  });
});
