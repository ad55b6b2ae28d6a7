import { buildBudget, buildSpend, parseDay } from '../../../test/builders';
import { getBudgetCard } from './cards';

const DAY_10_OF_30 = parseDay('2027-04-10');

const buildBudgetSpend = (date, amount) => buildSpend({ budgetId: 'budget', date, amount });
const getCard = (spends, periodIndex) =>
  getBudgetCard(buildBudget(), spends, DAY_10_OF_30, periodIndex);

it('counts today both as elapsed and as remaining', () => {
  expect(getCard([])).toMatchObject({ dayCount: 30, elapsedDayCount: 10, remainingDayCount: 21 });
});

it('counts only the spends that name the budget, within the period', () => {
  const spends = [
    buildBudgetSpend('2027-03-31', '1.00'),
    buildBudgetSpend('2027-04-01', '2.00'),
    buildSpend({ date: '2027-04-01', amount: '4.00' }),
  ];
  expect(getCard(spends).spent).toBe(2_00);
});

it('has a negative remainder and no allowance when overspent', () => {
  expect(getCard([buildBudgetSpend('2027-04-02', '320.00')])).toMatchObject({
    remaining: -20_00,
    allowance: 0,
  });
});

it('counts a future spend as spent, but not in the projection', () => {
  const spends = [buildBudgetSpend('2027-04-02', '50.00'), buildBudgetSpend('2027-04-20', '70.00')];
  expect(getCard(spends)).toMatchObject({ spent: 120_00, projected: 150_00 });
});

it('gives the outcome of an earlier period', () => {
  expect(getCard([buildBudgetSpend('2027-03-31', '280.00')], 2)).toMatchObject({
    remainingDayCount: 0,
    allowance: 0,
    projected: 280_00,
    projectedOver: -20_00,
  });
});

it('has no figures before the budget starts', () => {
  expect(getBudgetCard(buildBudget({ start: '2027-04-11' }), [], DAY_10_OF_30)).toBeUndefined();
});
