import type { Day } from '../../src/domain/day';
import { EMPTY_PLAN, type Plan } from '../../src/domain/plan';
import { buildDemoAccounts } from './demoAccounts';
import { buildDemoBudgets } from './demoBudgets';
import { buildDemoDebts } from './demoDebts';
import { buildDemoItems } from './demoItems';

/** Builds a household that dips into its overdraft just before its next payday. */
export function buildDemoPlan(today: Day): Plan {
  return {
    ...EMPTY_PLAN,
    ...buildDemoAccounts(today),
    ...buildDemoItems(today),
    ...buildDemoBudgets(today),
    ...buildDemoDebts(today),
  };
}
