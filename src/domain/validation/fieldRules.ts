import type { FieldDefinition } from '../collections';
import { MAX_DAY, MIN_DAY } from '../day';
import { ExactDecimal, MAX_MONEY, MAX_RATE_PERCENT } from '../money';
import type { Violation } from './violation';

export const MAX_TEXT_LENGTH = 10_000;

type FieldViolation = Omit<Violation, 'field'> | undefined;

function isInteger(value: unknown): value is number {
  return Number.isInteger(value);
}

function validateText(value: unknown, max = MAX_TEXT_LENGTH): FieldViolation {
  if (typeof value !== 'string') return { reason: 'notText' };
  if (value === '') return { reason: 'required' };
  return value.length > max ? { reason: 'textTooLong', params: { max } } : undefined;
}

function validateMoney(value: unknown, sign: 'any' | 'nonNegative' | 'positive'): FieldViolation {
  if (typeof value === 'number' && Math.abs(value) > MAX_MONEY) return { reason: 'amountTooLarge' };
  if (!isInteger(value)) return { reason: 'notNumber' };
  if (sign === 'positive' && value <= 0) return { reason: 'notPositive' };
  return sign === 'nonNegative' && value < 0 ? { reason: 'negative' } : undefined;
}

function validateRate(value: unknown, max = MAX_RATE_PERCENT): FieldViolation {
  if (typeof value !== 'string' || !/^-?\d+(\.\d+)?$/.test(value)) return { reason: 'notNumber' };
  if (value.startsWith('-')) return { reason: 'negative' };
  return new ExactDecimal(value).gt(max) ? { reason: 'rateTooLarge', params: { max } } : undefined;
}

/** Checks the type and range of one value of unknown origin. */
export function validateField(definition: FieldDefinition, value: unknown): FieldViolation {
  if (value === undefined) return definition.isOptional ? undefined : { reason: 'required' };
  switch (definition.type) {
    case 'text':
      return validateText(value, definition.maxLength);
    case 'reference':
      return validateText(value);
    case 'money':
      return validateMoney(value, definition.sign);
    case 'day':
      if (!isInteger(value)) return { reason: 'notDate' };
      return value < MIN_DAY || value > MAX_DAY ? { reason: 'yearOutOfRange' } : undefined;
    case 'rate':
      return validateRate(value, definition.max);
    case 'integer':
      if (isInteger(value) && value >= definition.min && value <= definition.max) return undefined;
      return { reason: 'integerOutOfRange', params: { min: definition.min, max: definition.max } };
    case 'enum':
      if (typeof value === 'string' && definition.values.includes(value)) return undefined;
      return { reason: 'unknownValue', params: { allowed: definition.values.join(', ') } };
    case 'boolean':
      return typeof value === 'boolean' ? undefined : { reason: 'notBoolean' };
    case 'colour':
      if (typeof value === 'string' && /^#[0-9a-f]{6}$/i.test(value)) return undefined;
      return { reason: 'notColour' };
  }
}
