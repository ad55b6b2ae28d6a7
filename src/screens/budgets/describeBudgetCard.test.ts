import { buildBudget, buildSpend, parseDay } from '../../../test/builders';
import { getBudgetCard } from '../../engine/budgets/cards';
import { createTranslator } from '../../i18n/createTranslator';
import { createFormat } from '../../i18n/format';
import { describeBudgetCard } from './describeBudgetCard';

const format = createFormat({ locale: 'en-GB', currency: '£', weekStart: 1, currentYear: 2027 });
const { t } = createTranslator(format);

/** Describes April of a monthly budget of 300.00. */
function describeApril(spent, today = '2027-04-10') {
  const budget = buildBudget({ start: '2027-04-01' });
  const spends = spent
    ? [buildSpend({ budgetId: 'budget', amount: spent, date: budget.start })]
    : [];
  return describeBudgetCard(t, format, budget, getBudgetCard(budget, spends, parseDay(today), 0));
}

it.each([
  [undefined, 'Nothing logged'],
  ['100.00', 'On track'],
  ['100.01', 'Spending fast'],
  ['300.00', 'All spent'],
  ['300.01', '£0.01 over budget'],
])('describes %s spent by day 10 as "%s"', (spent, expected) => {
  expect(describeApril(spent).status).toBe(expected);
});

it.each([
  [undefined, 'Log a spend first'],
  ['99.00', '£3.00 under'],
  ['100.00', 'On budget'],
  ['150.00', '+£150.00 over'],
])('projects %s spent by day 10 as "%s"', (spent, expected) => {
  expect(describeApril(spent).outlook[1].caption).toBe(expected);
});

it.each([
  ['240.00', 'positive'],
  ['240.01', 'warning'],
  ['300.00', 'warning'],
  ['300.01', 'negative'],
])('gives the bar at %s the %s tone', (spent, expected) => {
  expect(describeApril(spent).progress.tone).toBe(expected);
});

it.each([
  ['2027-04-01', 'Early days: this projection rests on just 1 day.'],
  ['2027-04-08', 'Early days: this projection rests on just 8 days.'],
  ['2027-04-09', undefined],
])('on %s has the caveat %s', (today, expected) => {
  expect(describeApril('50.00', today).caveat).toBe(expected);
});

it('gives an ended period its outcome in place of an outlook', () => {
  expect(describeApril('250.00', '2027-05-01')).toMatchObject({
    status: '£50.00 under budget',
    outlook: [],
  });
});
