import { buildItem, buildPlan, buildScenario } from '../builders';
import { expectBalances, openDay } from './support/calendar';
import { test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.launch({
    plan: buildPlan({ scenarios: [buildScenario()], items: [buildItem({ start: '2027-01-10' })] }),
  });
});

test('skipping one occurrence from Coming up leaves the next', async ({ app }) => {
  await app.pressButton(/^Rent, 10 Jan/);
  await app.pressButton('Skip this one');
  await expectBalances(app, '2027-02-10', '800.00');
});

test('one occurrence can be moved from Day detail', async ({ app }) => {
  await openDay(app, '2027-01-10');
  await app.pressButton(/^Rent/);
  await app.pressButton('Move this one');
  await app.fillFields({ 'New date': '20/01/2027' });
  await app.pressButton('Save');
  await expectBalances(app, '2027-01-19', '1000.00');
  await expectBalances(app, '2027-01-20', '800.00');
});

test('changing the amount of one occurrence leaves the next', async ({ app }) => {
  await app.pressButton(/^Rent, 10 Jan/);
  await app.pressButton('Change this amount');
  await app.fillFields({ 'Amount this time': '250' });
  await app.pressButton('Save');
  await expectBalances(app, '2027-02-10', '550.00');
});

test('an occurrence marked as already paid comes off the balance once', async ({ app }) => {
  await app.pressButton(/^Rent, 10 Jan/);
  await app.pressButton('Mark as already paid');
  await app.pressButton('After I last entered my balance, Current account becomes £800.00.');
  await expectBalances(app, '2027-01-07', '800.00');
  await expectBalances(app, '2027-01-10', '800.00');
});

test('skipping with a scenario in view leaves the baseline unchanged', async ({ app }) => {
  await app.pickOption('Scenario', 'New job');
  await app.pressButton(/^Rent, 10 Jan/);
  await app.pressButton('Skip this one');
  await expectBalances(app, '2027-01-10', '1000.00');
  await app.pickOption('Scenario', 'Baseline');
  await expectBalances(app, '2027-01-10', '800.00');
});
