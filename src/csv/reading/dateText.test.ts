import { parseDay } from '../../../test/builders';
import { parseDateText } from './dateText';

describe('parseDateText', () => {
  it.each([
    ...['2027-03-31', '2027/03/31', '2027.3.31', '31 Mar 2027', '31-Mar-27', '31st March 2027'],
    ...['Mar 31, 2027', 'Wednesday, March 31, 2027', '31. Mrz 27', 'Mittwoch, 31. März 2027'],
    ...['2027-03-31 00:00:00', '2027-03-31T18:30', '2027-03-31T00:00:00.000Z'],
  ])('reads %s under either day order', (text) => {
    expect(parseDateText(text, 'dayFirst')).toBe(parseDay('2027-03-31'));
    expect(parseDateText(text, 'monthFirst')).toBe(parseDay('2027-03-31'));
  });

  it.each([
    ['31/03/2027', 'dayFirst', '2027-03-31'],
    ['31.03.2027', 'dayFirst', '2027-03-31'],
    ['31-03-2027', 'dayFirst', '2027-03-31'],
    ['31.03.27', 'dayFirst', '2027-03-31'],
    ['3/31/2027', 'monthFirst', '2027-03-31'],
    ['3/31/27', 'monthFirst', '2027-03-31'],
    ['3/31/52 12:00 AM', 'monthFirst', '2052-03-31'],
    ['03/04/2027', 'dayFirst', '2027-04-03'],
    ['03/04/2027', 'monthFirst', '2027-03-04'],
    ['01/01/1970', 'dayFirst', '1970-01-01'],
  ])('reads %s, %s, as %s', (text, dayOrder, expected) => {
    expect(parseDateText(text, dayOrder)).toBe(parseDay(expected));
  });

  it.each([
    ['2027-02-29', 'notDate'],
    ['2027-01-00', 'notDate'],
    ['31 Foo 2027', 'notDate'],
    ['Mar-27', 'notDate'],
    ['Mar 2027', 'notDate'],
    ['1899-12-31', 'yearOutOfRange'],
    ['01/01/2200', 'yearOutOfRange'],
    ['1/1/98', 'ambiguousYear'],
    ['27-03-31', 'ambiguousYear'],
    ['46477', 'serialDate'],
    ['2027-03-30T23:00:00Z', 'notDate'],
  ])('rejects %s as %s', (text, reason) => {
    expect(parseDateText(text, 'dayFirst')).toBe(reason);
  });
});
