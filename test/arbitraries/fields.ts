import fc from 'fast-check';
import { toRate } from '../../src/domain/money';
import { TODAY } from '../builders';

const ABSENT = fc.constant(undefined);

export const pickInteger = (min, max) => fc.integer({ min, max });
export const pickValue = (values) => fc.constantFrom(...values);
export const makeOptional = (arbitrary) => fc.oneof(ABSENT, arbitrary);
export const pickId = (records) => pickValue(records.map(({ id }) => id));
export const pickOptionalId = (records) =>
  records.length ? makeOptional(pickId(records)) : ABSENT;

/** Merges the fields of several arbitraries into one record, without its undefined fields. */
export function mergeFields(...parts) {
  return fc
    .tuple(...parts)
    .map((values) => Object.entries(Object.assign({}, ...values)))
    .map((entries) => Object.fromEntries(entries.filter(([, value]) => value !== undefined)));
}

/** Generates the fields of exactly one of `variants`. */
export function pickFields(...variants) {
  return fc.oneof(...variants.map((variant) => fc.record(variant)));
}

export function listRecords(prefix, arbitrary, minLength, maxLength) {
  return fc
    .array(arbitrary, { minLength, maxLength, size: 'max' })
    .map((records) => records.map((record, index) => ({ id: `${prefix}-${index}`, ...record })));
}

export const TEXT = pickValue([
  'Rent',
  'Café',
  'Big shop, "weekly"',
  '=SUM(A1)',
  "'-5",
  'a;b\nc',
  '給料',
]);
export const AMOUNT = fc.oneof(pickInteger(1, 20_000), pickInteger(1, 300_000));
export const pickRate = (max) => pickInteger(0, max * 1000).map((value) => toRate(`${value}e-3`));
export const DAY_OF_MONTH = fc.oneof(pickInteger(1, 31), pickValue([7, 29, 30, 31]));

/** Days cluster around TODAY, where most of the rules have their boundaries. */
export const NEAR_DAY = pickInteger(TODAY - 3, TODAY + 3);
export const DAY = fc.oneof(
  NEAR_DAY,
  pickInteger(TODAY - 45, TODAY + 45),
  pickInteger(TODAY - 800, TODAY + 800),
);

export function pickDayRange(firstField, lastField) {
  return fc.tuple(DAY, makeOptional(pickInteger(0, 500))).map(([first, length]) => ({
    [firstField]: first,
    [lastField]: length === undefined ? undefined : first + length,
  }));
}

export function pickAmountRange(field) {
  return fc.tuple(AMOUNT, makeOptional(AMOUNT), makeOptional(AMOUNT)).map(([amount, down, up]) => ({
    [field]: amount,
    low: down && Math.max(0, amount - down),
    high: up && amount + up,
  }));
}
