import type { TFunction } from 'i18next';
import type { Violation } from '../domain/validation/violation';

const BLANK_PARAMS = { min: 0, max: 0, allowed: '', otherField: '' };

export function describeViolation(t: TFunction, { reason, params }: Violation): string {
  return t(`validation.${reason}`, { ...BLANK_PARAMS, ...params });
}
