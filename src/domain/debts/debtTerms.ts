import { toMoney, toRate } from '../money';
import type { Debt } from '../records';

export const PAYMENT_RULES = ['fixed', 'percent', 'percentPlusInterest', 'inFull'] as const;
export type PaymentRule = (typeof PAYMENT_RULES)[number];

export function isCardType(type: Debt['type'] | undefined): boolean {
  return type === 'credit_card' || type === 'store_card';
}

export function getPaymentRule({ apr, minPercent, minPlusInterest }: Debt): PaymentRule {
  if (minPercent === undefined) return 'fixed';
  if (minPlusInterest) return 'percentPlusInterest';
  return minPercent === '100' && apr === '0' ? 'inFull' : 'percent';
}

/** Sets the fields that `rule` determines, and clears those that it does not use. */
export function applyPaymentRule(debt: Partial<Debt>, rule: PaymentRule): Partial<Debt> {
  const { minFixed, minPercent, minFloor, minPlusInterest, ...otherFields } = debt;
  switch (rule) {
    case 'fixed':
      return { ...otherFields, minFixed };
    case 'percent':
      return { ...otherFields, minPercent, minFloor };
    case 'percentPlusInterest':
      return { ...otherFields, minPercent, minFloor, minPlusInterest: true };
    case 'inFull':
      return {
        ...otherFields,
        apr: toRate(0),
        minPercent: toRate(100),
        minFloor: minFloor ?? toMoney(0),
      };
  }
}
