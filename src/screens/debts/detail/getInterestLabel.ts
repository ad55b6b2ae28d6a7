import type { TFunction } from 'i18next';
import { isOwedAtEnd } from '../../../engine/debtInsights/longRun';
import type { DebtProjection } from '../../../engine/debts/projectDebt';

/** Labels `totalInterest`, which is a true total only if the debt clears within five years. */
export function getInterestLabel(t: TFunction, debtProjection: DebtProjection): string {
  return t(
    isOwedAtEnd(debtProjection) ? 'debts.detail.fiveYearInterest' : 'debts.detail.totalInterest',
  );
}
