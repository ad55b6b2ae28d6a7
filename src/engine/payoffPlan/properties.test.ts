import fc from 'fast-check';
import { planArbitrary } from '../../../test/arbitraries/plans';
import { buildItem, buildScenario, TODAY } from '../../../test/builders';
import { savePayoffPlan } from '../../domain/edits/savePayoffPlan';
import { sumMoney } from '../../domain/money';
import { validateEdit } from '../../domain/validation/validateEdit';
import { createContext } from '../context';
import { getLongRunEnd, projectLongRun } from '../debtInsights/longRun';
import { hasPayingAccount } from '../debtInsights/warnings';
import { projectPlan } from '../projectPlan';
import { comparePlans } from './comparePlans';
import { findLargestExtra } from './largestExtra';
import { createPayoffScope, listPayoffCandidates } from './participants';
import { STRATEGIES } from './strategies';

const START = TODAY + 1;
const SCENARIO = buildScenario({ id: 'payoff-plan' });
const STRATEGY = fc.constantFrom(...STRATEGIES);
const MONTHLY_EXTRA = fc.integer({ min: 0, max: 80_000 });
// Each run projects 50 years many times.
const FEWER_RUNS = { numRuns: 40 };

function listDebts(projection) {
  return listPayoffCandidates(projection).map(({ debt }) => debt);
}

function applyPlan(projection, debts, strategy, monthlyExtra) {
  const outcome = comparePlans(projection, debts, START, monthlyExtra)[strategy];
  let idCount = 0;
  const edit = savePayoffPlan(SCENARIO, outcome.extras, () => `extra-${idCount++}`);
  return { outcome, savedPlan: edit(projection.plan) };
}

function isAnyPayerShort(savedPlan, debts) {
  return projectPlan(savedPlan, TODAY, SCENARIO.id)
    .accounts.filter(({ account }) => debts.some((debt) => debt.accountId === account.id))
    .some(({ account, expected, start }) => {
      const threshold = account.type === 'credit' ? -(account.overdraftLimit ?? Infinity) : 0;
      return expected.some((balance, index) => start + index >= START && balance < threshold);
    });
}

test('the saved scenario is valid and reproduces every payment of the plan', () => {
  fc.assert(
    fc.property(planArbitrary, STRATEGY, MONTHLY_EXTRA, (plan, strategy, monthlyExtra) => {
      const projection = projectPlan(plan, TODAY);
      const { outcome, savedPlan } = applyPlan(
        projection,
        listDebts(projection),
        strategy,
        monthlyExtra,
      );
      const context = createContext(savedPlan, TODAY, SCENARIO.id);
      expect(validateEdit(plan, savedPlan)).toEqual([]);
      for (const { debt, rows } of outcome.debts) {
        expect(JSON.stringify(projectLongRun(context, debt).rows)).toBe(JSON.stringify(rows));
      }
    }),
    FEWER_RUNS,
  );
});

test('no month adds more than the extra and the regular payments of cleared debts', () => {
  fc.assert(
    fc.property(planArbitrary, STRATEGY, MONTHLY_EXTRA, (anyPlan, strategy, monthlyExtra) => {
      const debtEvents = anyPlan.debtEvents.filter(({ type }) => type !== 'extra_payment');
      const projection = projectPlan({ ...anyPlan, debtEvents, settlements: [] }, TODAY);
      const debts = listDebts(projection);
      const { outcome } = applyPlan(projection, debts, strategy, monthlyExtra);
      const range = { first: START, last: getLongRunEnd(TODAY) };
      const { participants } = createPayoffScope(projection, debts, range);
      for (let monthIndex = 0; monthIndex < 24; monthIndex++) {
        const netExtras = participants.map(({ debt, paymentDates, regularPayment }) => {
          const { rows } = outcome.debts.find((planned) => planned.debt === debt);
          const row = rows.find(({ date }) => date === paymentDates[monthIndex]);
          return (row?.extra ?? 0) - (row?.closing > 0 ? 0 : regularPayment);
        });
        expect(sumMoney(netExtras)).toBeLessThanOrEqual(monthlyExtra);
      }
    }),
    FEWER_RUNS,
  );
});

test('the largest extra leaves no paying account short, and a penny more does', () => {
  let limitedCount = 0;
  const dailyIncome = fc.integer({ min: 1_000, max: 40_000 });
  fc.assert(
    fc.property(planArbitrary, STRATEGY, dailyIncome, (anyPlan, strategy, expected) => {
      const incomes = anyPlan.accounts.map(({ id }) =>
        buildItem({
          id: `income-${id}`,
          accountId: id,
          direction: 'in',
          scheduleUnit: 'day',
          start: TODAY,
          expected,
        }),
      );
      const oneOffs = anyPlan.items.filter(({ scheduleUnit }) => scheduleUnit === undefined);
      const accounts = anyPlan.accounts.map((account) => ({
        ...account,
        balance: Math.abs(account.balance) + 500_000,
      }));
      const largeDebts = anyPlan.debts.map((debt) => ({
        ...debt,
        accountId: debt.accountId ?? accounts[0].id,
        balance: debt.balance + 2_000_000,
      }));
      const plan = {
        ...anyPlan,
        accounts,
        debts: largeDebts,
        items: [...incomes, ...oneOffs],
        budgets: [],
      };
      const projection = projectPlan(plan, TODAY);
      const debts = listDebts(projection).filter((debt) => hasPayingAccount(projection, debt));
      const isShortWith = (extra) =>
        isAnyPayerShort(applyPlan(projection, debts, strategy, extra).savedPlan, debts);

      const { status, amount = 0 } = findLargestExtra(projection, debts, START, strategy);
      expect(isShortWith(amount)).toBe(status === 'short');
      if (status === 'short') return;
      expect(isShortWith(amount + 1)).toBe(status === 'limited');
      if (status === 'limited') limitedCount++;
    }),
    FEWER_RUNS,
  );
  expect(limitedCount).toBeGreaterThanOrEqual(15);
});
