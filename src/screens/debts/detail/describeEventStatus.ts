import type { TFunction } from 'i18next';
import { isInDebtBalance } from '../../../domain/debts/debtBalance';
import { findById, type Plan } from '../../../domain/plan';
import type { DebtEvent } from '../../../domain/records';
import type { DebtProjection } from '../../../engine/debts/projectDebt';

function describeTiming(
  t: TFunction,
  event: DebtEvent,
  plan: Plan,
  longRun: DebtProjection,
): string {
  const { id, type, date, repeatMonthly, until } = event;
  if (type === 'limit_change') return t('debts.events.limitFrom', { date });
  if (isInDebtBalance(plan, longRun.debt, event)) return t('debts.events.inBalance', { date });
  if (type !== 'extra_payment') return t('debts.events.chargedOn', { date });

  const takenDate = longRun.extraPaymentDates.get(id);
  if (takenDate === undefined) return t('debts.events.notTaken', { date });
  if (until !== undefined) return t('debts.events.takenMonthlyUntil', { date: takenDate, until });
  return t(repeatMonthly ? 'debts.events.takenMonthly' : 'debts.events.takenOn', {
    date: takenDate,
  });
}

/** States, one fact per line, when `event` counts and under which scenario. */
export function describeEventStatus(
  t: TFunction,
  event: DebtEvent,
  plan: Plan,
  longRun: DebtProjection,
): string {
  const lines = [describeTiming(t, event, plan, longRun)];
  const part = longRun.interestFreeRemainders.find(({ eventId }) => eventId === event.id);
  const scenario = findById(plan.scenarios, event.scenarioId);
  if (event.interestFreeUntil !== undefined) {
    lines.push(t('debts.events.freeUntil', { date: event.interestFreeUntil }));
  }
  if (part?.remaining) lines.push(t('debts.events.leftThen', { amount: part.remaining }));
  if (scenario) lines.push(t('debts.events.onlyIn', { name: scenario.name }));
  return lines.join('\n');
}
