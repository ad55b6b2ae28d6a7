import { parseNumberText, parseTypedNumber } from './numberText';

describe('parseNumberText', () => {
  it.each([
    ['1,234.50', '.', '1234.5'],
    ['1.234,50', ',', '1234.5'],
    ['1 234,50', ',', '1234.5'],
    ['1\u202f234\u202f567,5', ',', '1234567.5'],
    ["1'234.50", '.', '1234.5'],
    ['1,23,456.78', '.', '123456.78'],
    ['.5', '.', '0.5'],
    ['12.', '.', '12'],
    ['007', '.', '7'],
    ['+5', '.', '5'],
    ['-0.00', '.', '0'],
    ['(200.00)', '.', '-200'],
    ['\u2212200', '.', '-200'],
    ['200-', '.', '-200'],
    ['£12.50', '.', '12.5'],
    ['-£12.50', '.', '-12.5'],
    ['$ (1,200.00)', '.', '-1200'],
    ['-1.234,50 €', ',', '-1234.5'],
    ['US$12', '.', '12'],
    ['12.50 GBP', '.', '12.5'],
    ['£ -', '.', '0'],
    ['19,9 %', ',', '19.9'],
    ['4.82055E+03', '.', '4820.55'],
    ['1,5e-1', ',', '0.15'],
  ])('reads %s under the mark "%s" as %s', (text, decimalMark, expected) => {
    expect(parseNumberText(text, decimalMark)).toBe(expected);
  });

  it.each([
    ...['', '-', '.', '£', 'e5', 'NaN', 'Infinity', '0x10', '--5', '(-5)', '1.2.3', '1e999'],
    ...['12,50', '0,123', '1 234,567', '1£2', '££5', '50p', '50¢', '12k', '100 CR'],
    '1'.repeat(65),
  ])('rejects "%s" under a decimal point', (text) => {
    expect(parseNumberText(text, '.')).toBeUndefined();
  });

  it.each([
    ['5%', 'currency'],
    ['£5', 'percent'],
    ['£5', 'none'],
  ])('rejects %s where the unit is %s', (text, unit) => {
    expect(parseNumberText(text, '.', unit)).toBeUndefined();
  });
});

describe('parseTypedNumber', () => {
  it('accepts the decimal mark of another region', () => {
    expect(parseTypedNumber('12,50', '.')).toBe('12.5');
    expect(parseTypedNumber('12.50', ',')).toBe('12.5');
  });

  it('lets the region decide where both marks fit', () => {
    expect(parseTypedNumber('1,200', '.')).toBe('1200');
    expect(parseTypedNumber('1,200', ',')).toBe('1.2');
  });
});
