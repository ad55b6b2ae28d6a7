import { buildCategory, buildItem, buildOneOff, buildPlan, buildSpend } from '../builders';
import { expect, test } from './support/fixtures';

const plan = buildPlan({
  categories: [buildCategory({ id: 'food' }), buildCategory({ id: 'home', name: 'Home' })],
  items: [
    buildItem({ categoryId: 'home', start: '2026-12-01' }),
    buildOneOff({ id: 'gift', name: 'Gift', expected: '50.00', start: '2027-01-02' }),
    buildOneOff({ id: 'sofa', name: 'Sofa', categoryId: 'home', start: '2027-01-20' }),
  ],
  spends: [
    buildSpend({ id: 'market', categoryId: 'food', amount: '40.00' }),
    buildSpend({ id: 'bulbs', categoryId: 'home', note: 'Light bulbs' }),
  ],
});

async function openSpending(app) {
  await app.launchOnTab('Budgets', plan);
  await app.pressButton('Spending');
}

const getDonut = (app) => app.getByRole('img', /^Spending by category/);

test('this month is totalled by category, through today', async ({ app }) => {
  await openSpending(app);
  await expect(getDonut(app)).toHaveAccessibleName(
    'Spending by category. £300.00 in all. Largest: Home 70%, Uncategorised 17%, Food 13%.',
  );
  await expect(app.getButton(/%$/)).toContainText([
    'Home£210.0070%',
    'Uncategorised£50.0017%',
    'Food£40.0013%',
  ]);
  await expect(app.getText('It leaves out budget shares')).toBeVisible();
});

test('a preset sets the range', async ({ app }) => {
  await openSpending(app);
  await app.selectOption('Week');
  await expect(app.getByRole('heading', '4 Jan to 10 Jan')).toBeVisible();
  await expect(getDonut(app)).toContainText('£50.00');
});

test('the stepper goes back through earlier months', async ({ app }) => {
  await openSpending(app);
  await app.pressButton('Previous month');
  await expect(app.getRow('Home, £200.00, 100%')).toBeVisible();
  await app.pressButton('Previous month');
  await expect(app.getText('No spending in these dates')).toBeVisible();
});

test('a custom range includes both of its ends', async ({ app }) => {
  await openSpending(app);
  await app.selectOption('Custom');
  await app.fillFields({ From: '01/12/2026', To: '02/01/2027' });
  await app.pressButton('Show spending');
  await expect(getDonut(app)).toContainText('£450.00');
});

test('a custom range that ends before it starts is refused', async ({ app }) => {
  await openSpending(app);
  await app.selectOption('Custom');
  await app.fillFields({ To: '31/12/2026' });
  await app.pressButton('Show spending');
  await expect(app.getText('This cannot be before the start date')).toBeVisible();
});

test('a category opens the entries behind its total, newest first', async ({ app }) => {
  await openSpending(app);
  await app.pressButton(/^Home, /);
  await expect(app.getButton(/ · /)).toContainText([
    'Light bulbs7 Jan · Current account£10.00',
    'Rent1 Jan · Recurring£200.00',
  ]);
});

test('the total and the legend remain when the donut cannot be drawn', async ({ app, page }) => {
  await page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null));
  await openSpending(app);
  await expect(getDonut(app)).toContainText('£300.00');
  await expect(getDonut(app).locator('canvas')).toHaveCount(0);
  await expect(app.getRow('Home, £210.00, 70%')).toBeVisible();
});
