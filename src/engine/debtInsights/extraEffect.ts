import type { Day } from '../../domain/day';
import { saveEventOutsideBalance } from '../../domain/edits/saveDebtEvent';
import { toMoney, type Money } from '../../domain/money';
import type { Plan } from '../../domain/plan';
import type { Debt, DebtEvent } from '../../domain/records';
import { createContext } from '../context';
import { getFinalPayoffDate } from '../debts/payoff';
import { projectLongRun } from './longRun';

/** A payoff date is undefined if it is more than 50 years away. */
export interface ExtraEffect {
  readonly takenDate: Day;
  /** NaN if the debt grows too large without the extra. */
  readonly interestSaved: Money;
  readonly payoffDate: Day | undefined;
  readonly previousPayoffDate: Day | undefined;
}

/** Compares `debt` with and without `extra`, under its scenario. Undefined if it is never taken. */
export function measureExtraEffect(
  plan: Plan,
  debt: Debt,
  extra: DebtEvent,
  today: Day,
): ExtraEffect | undefined {
  const projectPlanDebt = (variant: Plan) =>
    projectLongRun(createContext(variant, today, extra.scenarioId), debt);
  const withExtra = projectPlanDebt(saveEventOutsideBalance(debt, extra, today)(plan));
  const takenDate = withExtra.extraPaymentDates.get(extra.id);
  if (takenDate === undefined) return undefined;

  const debtEvents = plan.debtEvents.filter(({ id }) => id !== extra.id);
  const withoutExtra = projectPlanDebt({ ...plan, debtEvents });
  return {
    takenDate,
    interestSaved: toMoney(withoutExtra.totalInterest - withExtra.totalInterest),
    payoffDate: getFinalPayoffDate(withExtra.payoff),
    previousPayoffDate: getFinalPayoffDate(withoutExtra.payoff),
  };
}
