import { parseDay } from '../../../test/builders';
import { createFormat } from '../../i18n/format';
import { InvalidInput, parseInputText } from './inputText';

function parseInRegion(locale, type, text) {
  return parseInputText(
    type,
    text,
    createFormat({ locale, currency: '£', weekStart: 1, currentYear: 2027 }),
  );
}

test.each([
  ['en-GB', '03/04/2027', '2027-04-03'],
  ['en-GB', '3/4/27', '2027-04-03'],
  ['en-US', '03/04/2027', '2027-03-04'],
  ['de-DE', '03.04.2027', '2027-04-03'],
  ['sv-SE', '2027-04-03', '2027-04-03'],
])('%s reads the date %s as %s', (locale, text, isoDay) => {
  expect(parseInRegion(locale, 'day', text)).toBe(parseDay(isoDay));
});

test.each([
  ['en-GB', '1,234', 1234_00],
  ['en-GB', '12,5', 12_50],
  ['de-DE', '1.234', 1234_00],
  ['de-DE', '12.50', 12_50],
])('%s reads the amount %s as %i minor units', (locale, text, expected) => {
  expect(parseInRegion(locale, 'money', text)).toBe(expected);
});

test.each([
  ['day', '31/02/2027', 'notDate'],
  ['day', '01/02/202', 'notDate'],
  ['day', '01/02/2200', 'yearOutOfRange'],
  ['money', '1.234', 'tooManyDecimals'],
  ['money', '1e5', 'notNumber'],
])('the %s text %s is refused as %s', (type, text, reason) => {
  expect(parseInRegion('en-GB', type, text)).toEqual(new InvalidInput(reason));
});
