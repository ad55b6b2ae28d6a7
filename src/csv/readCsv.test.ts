import fc from 'fast-check';
import { importCsv, readCsvText, readFixture } from '../../test/support/csv';
import { COLLECTION_NAMES } from '../domain/collections';
import { validateIntegrity } from '../domain/validation/integrityRules';
import { validateRecord } from '../domain/validation/validateRecord';
import { previewImport } from './previewImport';
import { readCsv } from './readCsv';
import { runAllSteps } from './steps';

const HEADER = 'record,id,name\n';

describe('a whole file is refused', () => {
  it.each([
    ['emptyFile', '\ufeff \r\n'],
    ['noHeader', 'Date,Description,Amount\n2027-01-07,Coffee,3.20'],
    ['notUtf8', Buffer.from(`${HEADER}category,a,Food`, 'utf16le').toString('utf8')],
    ['noRows', `${HEADER},,\n`],
    ['fileTooLarge', HEADER.padEnd(25_000_001)],
    ['tooManyRows', HEADER + 'x\n'.repeat(200_001)],
  ])('as %s', (reason, text) => {
    expect(readCsvText(text)).toEqual({ status: 'refused', refusal: { reason } });
  });

  it.each([
    ['duplicateColumn', { line: 1, column: 'name' }, 'record,id,name,Name\ncategory,a,b,c'],
    ['fieldTooLong', { line: 2, column: 'name' }, `${HEADER}category,a,${'x'.repeat(10_001)}`],
    ['tooManyColumns', { line: 2 }, `${HEADER}category${','.repeat(20_000)}`],
    ['newerVersion', { line: 3, version: 2 }, 'record,formatVersion\ngoal,\nsettings,2'],
  ])('as %s, with %j', (reason, params, text) => {
    expect(readCsvText(text)).toEqual({ status: 'refused', refusal: { reason, params } });
  });
});

it('does not count escaping towards the length of a field', () => {
  const name = `=${'"'.repeat(9_999)}`;
  const text = `${HEADER}category,a,"'${name.replaceAll('"', '""')}"`;
  expect(importCsv(text).categories[0].name).toBe(name);
});

it('does not count blank rows towards the row limit', () => {
  expect(importCsv(`${HEADER}category,a,Food${'\n,,'.repeat(200_001)}`).categories).toHaveLength(1);
});

it('reports rising progress over many steps', () => {
  const rows = Array.from({ length: 2_000 }, (_, index) => `category,c${index},Food`);
  const progress = [...readCsv(HEADER + rows.join('\n'))];
  expect(progress.length).toBeGreaterThan(20);
  expect([0, ...progress, 1]).toEqual([0, ...progress, 1].sort((first, second) => first - second));
});

describe('any input is refused or gives a valid plan', () => {
  const FAMILY = readFixture('cases/family.csv');
  const currentPlan = importCsv(readFixture('cases/freelancer.csv'));
  const token = fc.oneof(
    fc.constantFrom(...',;\t\r\n"\' .-/', '""', '\0', '__proto__', 'constructor', 'joint', '1,5'),
    fc.constantFrom('record', 'id', 'name', 'category', 'settings', 'sep=', '1e999', '3/4/27'),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );

  function expectValidOutcome(text, mode) {
    const result = readCsvText(text, { dayOrder: 'dayFirst', decimalMark: '.' });
    if (result.status === 'refused') return;
    const { plan } = runAllSteps(previewImport(result.contents, currentPlan, mode));
    const violations = COLLECTION_NAMES.flatMap((collection) =>
      plan[collection].flatMap((record) => validateRecord(collection, record)),
    );
    expect([...violations, ...validateIntegrity(plan)]).toEqual([]);
  }

  const tokenSequence = fc
    .tuple(fc.constantFrom('', HEADER), fc.array(token, { maxLength: 60, size: 'max' }))
    .map(([header, tokens]) => header + tokens.join(''));
  const mutatedFile = fc
    .array(fc.tuple(fc.nat(FAMILY.length), fc.nat(6), token), { minLength: 1 })
    .map((edits) =>
      edits.reduce(
        (text, [index, length, inserted]) =>
          text.slice(0, index) + inserted + text.slice(index + length),
        FAMILY,
      ),
    );

  it.each([
    ['random tokens', tokenSequence],
    ['a mutated household', mutatedFile],
  ])('%s', (_, text) => {
    const mode = fc.constantFrom('merge', 'replace');
    fc.assert(fc.property(text, mode, expectValidOutcome), { numRuns: 300 });
  });
});
