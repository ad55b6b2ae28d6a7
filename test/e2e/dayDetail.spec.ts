import {
  buildAccount,
  buildBudget,
  buildDebt,
  buildItem,
  buildPlan,
  buildSettlement,
  TODAY_ISO,
} from '../builders';
import { expectBalances, openDay } from './support/calendar';
import { expect, test } from './support/fixtures';

async function launchOnDay(app, isoDay, records) {
  await app.launch({ plan: buildPlan(records) });
  await openDay(app, isoDay);
}

async function expectRows(app, labels) {
  for (const label of labels) await expect(app.getRow(label)).toBeVisible();
}

test("a day's lines add up to its net, and lead to its closing balance", async ({ app }) => {
  await launchOnDay(app, '2027-01-15', {
    items: [
      buildItem({ start: '2027-01-15', low: '150.00', high: '260.00' }),
      buildItem({
        id: 'pay',
        name: 'Pay',
        direction: 'in',
        expected: '410.55',
        start: '2027-01-15',
      }),
    ],
    budgets: [buildBudget({ amount: '310.00' })],
    debts: [buildDebt()],
  });
  await expectRows(app, [
    'Opening balance, £920.00',
    'Rent, −£200.00',
    'Pay, +£410.55',
    'Car loan, Debt payment, −£100.00',
    'Groceries, Budget share, −£10.00',
    'Net cashflow, +£100.55',
    'Closing balance, £1,020.55',
    'Worst case, £960.55',
    'Best case, £1,070.55',
  ]);
});

test('a settled posting is listed but not counted', async ({ app }) => {
  await launchOnDay(app, TODAY_ISO, {
    items: [buildItem({ start: TODAY_ISO })],
    settlements: [buildSettlement()],
  });
  await expectRows(app, ['Rent, −£200.00, Already in balance', 'Net cashflow, £0.00']);
});

test('a transfer between included accounts is listed once and leaves the total unchanged', async ({
  app,
}) => {
  await launchOnDay(app, TODAY_ISO, {
    accounts: [buildAccount(), buildAccount({ id: 'savings', name: 'Savings' })],
    items: [
      buildItem({ name: 'Saving', kind: 'transfer', toAccountId: 'savings', start: TODAY_ISO }),
    ],
  });
  await expectRows(app, [
    'Saving, Current account to Savings, £200.00, Total unchanged',
    'Net cashflow, £0.00',
  ]);
});

test('an account that starts later joins the total outside the net', async ({ app }) => {
  const bond = buildAccount({
    id: 'bond',
    name: 'Bond',
    balance: '500.00',
    balanceDate: '2027-01-20',
  });
  await launchOnDay(app, '2027-01-20', { accounts: [buildAccount(), bond] });
  await expectRows(app, [
    'Bond joins the total, +£500.00',
    'Net cashflow, £0.00',
    'Closing balance, £1,500.00',
  ]);
});

test('interest on days before the forecast says what it assumes', async ({ app }) => {
  await launchOnDay(app, '2027-02-01', {
    accounts: [buildAccount({ balance: '-200.00', overdraftApr: '36.5' })],
  });
  await expect(app.getRow('Overdraft interest, −£6.20')).toBeVisible();
  await expect(app.getText(/^This interest includes days before the forecast/)).toBeVisible();
});

test('many budget shares start as one total that expands', async ({ app }) => {
  const budgets = ['a', 'b', 'c', 'd', 'e'].map((id) => buildBudget({ id, amount: '310.00' }));
  await launchOnDay(app, TODAY_ISO, { budgets });
  await app.pressButton(/^5 budgets, .+, −£50.00$/);
  await expect(app.getRow('Groceries, Budget share, −£10.00')).toHaveCount(5);
});

test('the sheet steps through the days from today on', async ({ app }) => {
  await launchOnDay(app, TODAY_ISO, { items: [buildItem({ start: '2027-01-08' })] });
  await app.pressButton('Next day');
  await expect(app.getRow('Closing balance, £800.00')).toBeVisible();
  await app.pressButton('Previous day');
  await expect(app.getText('Nothing goes in or out on this day.')).toBeVisible();
  await expect(app.getButton('Previous day')).toBeDisabled();
});

test('an item added from a day posts on that day', async ({ app }) => {
  await launchOnDay(app, '2027-01-20', {});
  await app.pressButton('Add on this day');
  await app.fillFields({ Name: 'Dentist', Amount: '65' });
  await app.pressButton('Save');
  await expectBalances(app, '2027-01-19', '1000.00');
  await expectBalances(app, '2027-01-20', '935.00');
});
