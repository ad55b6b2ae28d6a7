import type { TFunction } from 'i18next';
import { isOwedAtEnd } from '../../../engine/debts/payoff';
import type { DebtProjection } from '../../../engine/debts/projectDebt';

/** Labels `totalInterest`, which is a true total only if the debt clears within five years. */
export function getInterestLabel(t: TFunction, debtProjection: DebtProjection): string {
  return t(
    isOwedAtEnd(debtProjection.payoff)
      ? 'debts.detail.fiveYearInterest'
      : 'debts.detail.totalInterest',
  );
}
