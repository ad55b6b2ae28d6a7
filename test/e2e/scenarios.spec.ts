import {
  buildDebt,
  buildItem,
  buildItemChange,
  buildOneOff,
  buildPlan,
  buildScenario,
} from '../builders';
import { expectBalances } from './support/calendar';
import { expect, test } from './support/fixtures';
import { fillControls, saveEditor } from './support/items';

const SALARY = buildItem({
  id: 'pay',
  name: 'Salary',
  direction: 'in',
  expected: '300.00',
  start: '2026-12-25',
});
const RENT_RISE = buildItemChange({ scenarioId: 'scenario', type: 'amount', amount: '250.00' });
const RENT_RISE_SENTENCE = 'Rent becomes £250.00 from 1 Feb';

async function openScenario(app, records = {}) {
  const plan = buildPlan({
    items: [buildItem(), SALARY],
    itemChanges: [RENT_RISE],
    scenarios: [buildScenario()],
    ...records,
  });
  await app.launch({ plan });
  await app.pressButton('What if');
  await app.pressButton(/^New job, /);
}

async function mergeScenario(app) {
  await app.pressButton('Make this my plan');
  await app.pressButton('Make it my plan');
  await expect(app.getByRole('heading', 'What if?')).toBeVisible();
}

test('the summary gives the end balance beside the baseline', async ({ app }) => {
  await openScenario(app);
  await expect(
    app.getRow('End balance, £1,600.00, 7 Jan 2028, £600.00 below Baseline'),
  ).toBeVisible();
});

test('a new amount is listed as a sentence', async ({ app }) => {
  await openScenario(app);
  await app.pressButton('New amount');
  await fillControls(app, { Item: { option: 'Salary' }, 'New amount': '350', From: '01/04/2027' });
  await saveEditor(app);
  await expect(app.getRow('Salary becomes £350.00 from 1 Apr')).toBeVisible();
});

test('an override can be edited', async ({ app }) => {
  await openScenario(app);
  await app.pressButton(RENT_RISE_SENTENCE);
  await app.fillFields({ Until: '31/03/2027' });
  await saveEditor(app);
  await expect(app.getRow(/^Rent /)).toHaveText([/Rent is £250.00 from 1 Feb to 31 Mar/]);
});

test('an override can be removed', async ({ app }) => {
  await openScenario(app);
  await app.pressButton(RENT_RISE_SENTENCE);
  await app.pressButton('Remove');
  await expect(app.getText(/^This scenario follows your Baseline/)).toBeVisible();
});

for (const [action, expectedDates] of [
  ['New item', 'Monthly on the 7th, from 7 Jan'],
  ['One-off purchase', 'Once, on 7 Jan'],
]) {
  test(`"${action}" adds an item to the scenario`, async ({ app }) => {
    await openScenario(app);
    await app.pressButton(action);
    await app.fillFields({ Name: 'Bike', Amount: '60' });
    await saveEditor(app);
    await expect(app.getRow(`Bike costs £60.00, ${expectedDates}`)).toBeVisible();
  });
}

test('a debt event can be added to the scenario', async ({ app }) => {
  await openScenario(app, { debts: [buildDebt()] });
  await app.pressButton('Debt change');
  await app.pressButton('Car loan');
  await app.fillFields({ Amount: '75' });
  await saveEditor(app);
  await expect(app.getRow(/Car loan/)).toContainText('£75.00');
});

test('a one-off whose date has passed is pointed out', async ({ app }) => {
  await openScenario(app, {
    items: [buildOneOff({ scenarioId: 'scenario', start: '2027-01-04' })],
    itemChanges: [],
  });
  await expect(app.getRow(/^Rent costs £200.00, 4 Jan has passed/)).toBeVisible();
});

test('replacing an income never pays both', async ({ app }) => {
  await openScenario(app, { items: [SALARY], itemChanges: [] });
  await app.pressButton('Replace an income');
  await app.fillFields({ 'Each payday': '500' });
  await expect(app.getText('Last old pay: 25 Jan. First new pay: 25 Feb.')).toBeVisible();
  await saveEditor(app);
  await app.pressButton('View');
  await expectBalances(app, '2027-02-25', '1800.00');
});

test('a scenario can be renamed', async ({ app }) => {
  await openScenario(app);
  await app.pressButton('Rename');
  await app.fillFields({ Name: 'Leeds' });
  await saveEditor(app);
  await expect(app.getByRole('heading', 'Leeds')).toBeVisible();
});

test('a duplicate has the same overrides', async ({ app }) => {
  await openScenario(app);
  await app.pressButton('Duplicate');
  await expect(app.getByRole('heading', 'New job (copy)')).toBeVisible();
  await expect(app.getRow(RENT_RISE_SENTENCE)).toBeVisible();
});

test('deleting a scenario leaves the baseline unchanged', async ({ app }) => {
  await openScenario(app);
  await app.pressButton('Delete scenario');
  await app.pressButton('Delete');
  await expect(app.getByRole('heading', 'What if?')).toBeVisible();
  await app.pressButton(/^Baseline, /);
  await expectBalances(app, '2027-02-01', '1100.00');
});

test('"Make this my plan" gives the baseline the projection of the scenario', async ({ app }) => {
  await openScenario(app);
  await mergeScenario(app);
  await app.pressButton(/^Baseline, /);
  await expectBalances(app, '2027-02-01', '1050.00');
});

test('"Make this my plan" can be undone', async ({ app }) => {
  await openScenario(app);
  await mergeScenario(app);
  await app.pressButton('Undo');
  await expect(app.getRow('New job, 1 change')).toBeVisible();
});

test('"Make this my plan" names another scenario that changes the same item', async ({ app }) => {
  await openScenario(app, {
    scenarios: [buildScenario(), buildScenario({ id: 'move', name: 'Moving home' })],
    itemChanges: [RENT_RISE, buildItemChange({ id: 'pause', scenarioId: 'move' })],
  });
  await app.pressButton('Make this my plan');
  await expect(app.getText(/^“Moving home” changes some of the same items/)).toBeVisible();
});

test('an income that the scenario has stopped is not offered for replacement', async ({ app }) => {
  await openScenario(app, {
    itemChanges: [buildItemChange({ itemId: 'pay', scenarioId: 'scenario' })],
  });
  await app.pressButton('Replace an income');
  await expect(app.getText(/^There is no regular income to replace/)).toBeVisible();
});
