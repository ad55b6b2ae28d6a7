import {
  buildDebt,
  buildDebtEvent,
  buildItem,
  buildItemChange,
  buildPlan,
  buildScenario,
} from '../builders';
import { openDay } from './support/calendar';
import { expect, test } from './support/fixtures';

const plan = buildPlan({
  items: [buildItem()],
  debts: [buildDebt()],
  scenarios: [
    buildScenario({ id: 'overpay', name: 'Overpay' }),
    buildScenario({ id: 'move', name: 'Move home' }),
  ],
  debtEvents: [buildDebtEvent({ scenarioId: 'overpay', type: 'extra_payment', amount: '300.00' })],
  itemChanges: [buildItemChange({ scenarioId: 'move', from: '2027-03-01' })],
});

test.beforeEach(async ({ app }) => {
  await app.launch({ plan });
  await app.getByRole('checkbox', 'Compare').click();
});

test('Compare sets two scenarios side by side, with the differences', async ({ app }) => {
  await expect(app.getByRole('img', /Overpay ends at −£200.00/)).toBeVisible();
  for (const label of [
    'Lowest balance, Baseline, £100.00, on 1 Apr, Overpay, −£200.00, on 1 Apr, −£300.00',
    'First day short, Baseline, None, Overpay, 1 Apr, Current account, Goes short',
    'End balance, Baseline, £100.00, Overpay, −£200.00, −£300.00',
    'Interest paid, Baseline, £0.00, Overpay, £0.00, No change',
    'Car loan: payoff date, Baseline, 15 Oct 2027, Overpay, 15 Jul 2027, 3 months sooner',
  ]) {
    await expect(app.getRow(label)).toBeVisible();
  }
});

test('the second picker chooses the compared scenario', async ({ app }) => {
  await app.pickOption('Compare with', 'Move home');
  await expect(
    app.getRow('End balance, Baseline, £100.00, Move home, £500.00, +£400.00'),
  ).toBeVisible();
});

test('differences are measured from the baseline while a scenario is in view', async ({ app }) => {
  await app.pickOption('Scenario', 'Move home');
  await expect(app.getButton('Compare with, Baseline')).toBeVisible();
  await expect(app.getRow(/^End balance, Baseline, .+, \+£400.00$/)).toBeVisible();
});

test('a change of scenario brings the chart back into view', async ({ app }) => {
  const chart = app.getByRole('img', /^Balance forecast/);
  await app.getButton('See all').scrollIntoViewIfNeeded();
  await expect(chart).not.toBeInViewport();
  await app.pickOption('Scenario', 'Move home');
  await expect(chart).toBeInViewport({ ratio: 1 });
});

test('turning Compare off removes the table', async ({ app }) => {
  await expect(app.getRow(/^End balance/)).toBeVisible();
  await app.getByRole('checkbox', 'Compare').click();
  await expect(app.getRow(/^End balance/)).toHaveCount(0);
});

test('the scenario in view drives the Calendar, and Day detail names it', async ({ app }) => {
  await app.pickOption('Scenario', 'Overpay');
  await openDay(app, '2027-02-15');
  await expect(app.getText('Overpay · All accounts')).toBeVisible();
  await expect(app.getRow('Car loan, Debt payment, −£400.00')).toBeVisible();
});
