import { importCsv, listProblems, previewCsv, readCsvText } from '../../../test/support/csv';

const CATEGORIES = [
  { id: 'a', name: 'Food' },
  { id: 'b', name: 'Fun' },
];

describe('file layout', () => {
  it.each([
    ['CRLF and a byte-order mark', '\ufeffrecord,id,name\r\ncategory,a,Food\r\ncategory,b,Fun\r\n'],
    ['CR and mixed line ends', 'record,id,name\rcategory,a,Food\ncategory,b,Fun'],
    ['semicolons', 'record;id;name\ncategory;a;Food\ncategory;b;Fun'],
    ['tabs', 'record\tcolour\tid\tname\ncategory\t\t"a"\tFood\ncategory\t\tb\tFun'],
    ['a sep= line', '\ufeffsep=|\nrecord|id|name\ncategory|a|Food\n||\ncategory|b|Fun'],
    ['quoted cells', '\ufeff"record","id","name"\n"category","a","Food"\n"category","b","Fun"'],
    ['padding', 'record , id , name \n category, a , "Food" \ncategory,b," Fun\u00a0"'],
    ['blank rows', '\nrecord,id,name\n\n  \ncategory,a,Food\n,,\n"","",""\ncategory,b,Fun\n\n'],
    [
      'title rows',
      'My record; 2027\n"Saved, today\n\nrecord,id,name\ncategory,a,Food\ncategory,b,Fun',
    ],
    ['empty trailing columns', 'record,id,name,,\ncategory,a,Food,,,,\ncategory,b,Fun'],
    ['rows shorter than the header', 'record,id,name,colour\ncategory,a,Food\ncategory,b,Fun'],
    ['columns in any order and case', 'NAME,Id,Record\nFood,a,Category\nFun,b,CATEGORY'],
    ['a header sorted among the rows', 'category,a,Food\nrecord,id,name\ncategory,b,Fun'],
  ])('reads %s', (_, text) => {
    expect(importCsv(text).categories).toEqual(CATEGORIES);
  });

  it.each([
    ['"a, ""b"""', 'a, "b"'],
    ['"two\r\nlines"', 'two\r\nlines'],
    ['12" pizza', '12" pizza'],
    ['"Big" shop', '"Big" shop'],
    ["'=1+1", '=1+1'],
    ["''=1+1", "'=1+1"],
    ["'tis", "'tis"],
    ['=1+1', '=1+1'],
  ])('reads the cell %j as %j', (cell, expected) => {
    expect(importCsv(`record,name,id\ncategory,${cell},a`).categories[0].name).toBe(expected);
  });

  it('names unknown columns, and values under no heading', () => {
    const { contents } = readCsvText('record,id,My notes,name,,\ncategory,a,,Food,12,');
    expect(contents.unknownColumns).toEqual(['My notes', '']);
  });

  it('numbers a row by the line that it starts on', () => {
    const text = 'Title\r\n\r\nrecord,id,name\r\ncategory,a,"x\r\ny\nz"\r\n\r\ncategory,,"p\nq"';
    expect(listProblems(previewCsv(text))).toEqual([[8, 'id', 'required']]);
  });

  it('confines an unclosed quote to its own row', () => {
    const preview = previewCsv(
      'record,id,name\ncategory,c,"Bills\ncategory,a,"Food"\ncategory,b,Fun',
    );
    expect(listProblems(preview)).toEqual([[2, 'name', 'unclosedQuote']]);
    expect(preview.plan.categories).toEqual(CATEGORIES);
  });

  it('reports a value beyond the last heading', () => {
    expect(listProblems(previewCsv('record,id,name\ncategory,a,Food, drink'))).toEqual([
      [2, '4', 'extraCell'],
    ]);
  });
});
