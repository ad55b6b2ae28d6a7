import { parseDay } from '../../test/builders';
import { HOUSEHOLDS } from '../../test/support/households';
import { formatIsoDay } from '../domain/day';
import { formatDecimalMoney } from '../domain/money';
import { listBudgetCards } from './budgets/cards';
import { getDebtBalance } from './debts/projectDebt';
import { projectPlan } from './projectPlan';
import { getBalances } from './series';
import { selectView } from './views/view';

const CASES = HOUSEHOLDS.flatMap(({ name, plan, expected: { today, ...scenarios } }) =>
  Object.entries(scenarios).map(([scenario, figures]) => ({
    name,
    plan,
    today,
    scenario,
    figures,
  })),
);

function mapValues(object, transform) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, transform(key, value)]),
  );
}

describe.each(CASES)(
  'the $name household under $scenario',
  ({ plan, today, scenario, figures }) => {
    const scenarioId = scenario === 'baseline' ? undefined : scenario;
    const projection = projectPlan(plan, parseDay(today), scenarioId);

    it('has the reference balances', () => {
      const balances = mapValues(figures.balances, (id, dates) => {
        const view = selectView(projection, id === 'combined' ? undefined : id);
        return mapValues(dates, (date) => {
          const { worst, expected, best } = getBalances(view, parseDay(date));
          return [worst, expected, best].map(formatDecimalMoney);
        });
      });
      expect(balances).toEqual(figures.balances);
    });

    it('has the reference budget cards', () => {
      const cards = listBudgetCards(plan, parseDay(today)).map(({ budget, card }) => [
        budget.id,
        mapValues(figures.budgets[budget.id], (field) => formatDecimalMoney(card[field])),
      ]);
      expect(Object.fromEntries(cards)).toEqual(figures.budgets);
    });

    it('has the reference debt balances and payoff dates', () => {
      const debts = projection.debts.map((projected) => [
        projected.debt.id,
        {
          payoff: projected.payoff.date === undefined ? null : formatIsoDay(projected.payoff.date),
          balances: mapValues(figures.debts[projected.debt.id].balances, (date) =>
            formatDecimalMoney(getDebtBalance(projected, parseDay(date))),
          ),
        },
      ]);
      expect(Object.fromEntries(debts)).toEqual(figures.debts);
    });
  },
);
