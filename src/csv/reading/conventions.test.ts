import { parseDay } from '../../../test/builders';
import {
  buildAccountRow,
  buildCsv,
  importCsv,
  listProblems,
  previewCsv,
  readCsvText,
} from '../../../test/support/csv';

function buildAccountsCsv(column, values) {
  return buildCsv(
    values.map((value, index) => buildAccountRow({ id: `a${index}`, [column]: value })),
  );
}

const importColumn = (column, values, answers = {}) =>
  importCsv(buildAccountsCsv(column, values), { answers }).accounts.map((record) => record[column]);

describe('day order', () => {
  it.each([
    ['31/03/2027', '2027-04-03'],
    ['3/31/2027', '2027-03-04'],
  ])('is settled for earlier rows by a later %s', (evidence, expected) => {
    expect(importColumn('balanceDate', ['03/04/2027', evidence])[0]).toBe(parseDay(expected));
  });

  it('is asked for when every date reads both ways', () => {
    expect(readCsvText(buildAccountsCsv('balanceDate', ['2027-03-31', '03/04/2027']))).toEqual({
      status: 'ambiguous',
      questions: [
        {
          convention: 'dayOrder',
          examples: [{ line: 3, column: 'balanceDate', text: '03/04/2027' }],
        },
      ],
    });
  });

  it('is asked for when the file points both ways', () => {
    const { questions } = readCsvText(buildAccountsCsv('balanceDate', ['31/03/2027', '3/31/2027']));
    expect(questions[0].examples.map(({ text }) => text)).toEqual(['31/03/2027', '3/31/2027']);
  });

  it('is not asked for when it changes no date', () => {
    expect(importColumn('balanceDate', ['04/04/2027'])).toEqual([parseDay('2027-04-04')]);
  });

  it('follows the answer', () => {
    expect(importColumn('balanceDate', ['03/04/2027'], { dayOrder: 'monthFirst' })).toEqual([
      parseDay('2027-03-04'),
    ]);
  });

  it('makes a bad row of a date that contradicts the answer', () => {
    const text = buildAccountsCsv('balanceDate', ['31/03/2027', '3/31/2027']);
    expect(listProblems(previewCsv(text, { answers: { dayOrder: 'dayFirst' } }))).toEqual([
      [3, 'balanceDate', 'otherDayOrder'],
    ]);
  });

  it('takes no evidence from text columns', () => {
    const text = buildCsv([buildAccountRow({ name: '31/03/2027', balanceDate: '03/04/2027' })]);
    expect(readCsvText(text).status).toBe('ambiguous');
  });
});

describe('decimal mark', () => {
  it.each([
    ['12,50', 120_000],
    ['12.50', 120],
  ])('is settled for 1.200 by a later %s', (evidence, expected) => {
    expect(importColumn('balance', ['1.200', evidence])[0]).toBe(expected);
  });

  it('is settled for money by a rate', () => {
    const text = buildCsv([buildAccountRow({ balance: '1.200', overdraftApr: '19,9%' })]);
    expect(importCsv(text).accounts[0]).toMatchObject({ balance: 120_000, overdraftApr: '19.9' });
  });

  it.each([[['1,200']], [['1.234']], [['12.50', '12,50']]])('is asked for given %j', (values) => {
    const { questions } = readCsvText(buildAccountsCsv('balance', values));
    expect(questions).toMatchObject([
      { convention: 'decimalMark', examples: values.map((text) => ({ text })) },
    ]);
  });

  it('follows the answer', () => {
    expect(importColumn('balance', ['1,200'], { decimalMark: '.' })).toEqual([120_000]);
  });

  it('makes a bad row of a number that contradicts the answer', () => {
    const text = buildAccountsCsv('balance', ['12.50', '12,50']);
    expect(listProblems(previewCsv(text, { answers: { decimalMark: ',' } }))).toEqual([
      [2, 'balance', 'otherDecimalMark'],
    ]);
  });
});

it('asks both questions at once', () => {
  const text = buildCsv([buildAccountRow({ balance: '1,200', balanceDate: '03/04/2027' })]);
  expect(readCsvText(text).questions.map(({ convention }) => convention)).toEqual([
    'dayOrder',
    'decimalMark',
  ]);
});
