import type { TFunction } from 'i18next';
import type { Debt } from '../../domain/records';

/** Returns the line under a debt's name: "Loan · 7.9%". */
export function describeDebtType(t: TFunction, { type, apr }: Debt): string {
  return t('debts.typeAndRate', { type: t(`debts.types.${type}`), rate: apr });
}
