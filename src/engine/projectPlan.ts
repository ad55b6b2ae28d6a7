import type { Day } from '../domain/day';
import { getHorizonEnd } from '../domain/horizon';
import type { Plan } from '../domain/plan';
import { prepareAccount, runAccount, type AccountProjection } from './accounts/projectAccount';
import { combineAccounts } from './accounts/combined';
import { createContext, type ForecastContext } from './context';
import { projectDebt, type DebtProjection } from './debts/projectDebt';
import type { BalanceSeries } from './series';

/** An immutable five-year forecast. It also serves as the context of further engine calls. */
export interface Projection extends ForecastContext {
  /** The last projected day. */
  readonly end: Day;
  /** The accounts that are not archived, in plan order. */
  readonly accounts: readonly AccountProjection[];
  /** Starts today, at 0 until the first included account starts. */
  readonly combined: BalanceSeries;
  readonly debts: readonly DebtProjection[];
}

/** Projects every account and debt for five years. An undefined `scenarioId` is the baseline. */
export function projectPlan(plan: Plan, today: Day, scenarioId?: string): Projection {
  const context = createContext(plan, today, scenarioId);
  const end = getHorizonEnd(today, '5Y');
  const debts = plan.debts.map((debt) => projectDebt(context, debt, end));
  const accounts = plan.accounts
    .filter((account) => !account.archived)
    .map((account) => runAccount(prepareAccount(context, account, end, debts)));
  return { ...context, end, accounts, combined: combineAccounts(context, accounts, end), debts };
}
