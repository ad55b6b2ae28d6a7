import { buildAccount, buildDebt, buildDebtEvent } from '../builders';
import { buildCard, openDebtDetail, openDebtsTab } from './support/debts';
import { expect, test } from './support/fixtures';

const OLDER_LOAN = buildDebt({ balanceDate: '2026-12-01' });

test("a new mortgage asks whether today's payment has gone", async ({ app }) => {
  await openDebtsTab(app, {});
  await app.pressButton('Add debt');
  await app.selectOption('Mortgage');
  await expect(app.getText('Principal and interest only')).toBeVisible();
  await app.fillFields({
    Name: 'Home',
    'Amount owed': '200000',
    'Monthly payment': '1100',
    'Interest rate': '4.5',
    'Payment day': '7',
  });
  await app.pressButton('Save');
  await app.getByRole('checkbox', /^The payment due on 7 Jan has gone/).click();
  await app.pressButton('Save');
  await expect(app.getRow('Total owed, £200,000.00')).toBeVisible();
});

test('a missing percentage is reported under its own field', async ({ app }) => {
  await openDebtDetail(app, { debts: [buildCard()] });
  await app.pressButton('Edit debt');
  await app.pickOption('Minimum payment', 'A percentage of the balance');
  await app.pressButton('Save');
  await expect(app.getByRole('alert')).toHaveText('This needs filling in');
  await expect(app.getField('Percentage')).toBeFocused();
});

test('a minimum of 1% plus interest adds the interest to 1% of the balance', async ({ app }) => {
  await openDebtDetail(app, { debts: [buildCard()] });
  await app.pressButton('Edit debt');
  await app.pickOption('Minimum payment', 'A percentage plus interest');
  await app.fillFields({ 'At least': '25' });
  await app.pressButton('Save');
  await expect(app.getRow('Next payment, £41.00, on 15 Jan')).toBeVisible();
});

test('a card paid in full clears at its next payment, with no interest', async ({ app }) => {
  await openDebtDetail(app, { debts: [buildCard()] });
  await app.pressButton('Edit debt');
  await app.pickOption('Minimum payment', 'Pay in full');
  await app.pressButton('Save');
  await expect(app.getRow('Next payment, £1,000.00, on 15 Jan')).toBeVisible();
});

test('leaving "pay in full" asks for the real rate', async ({ app }) => {
  await openDebtDetail(app, {
    debts: [buildCard({ apr: '0', minFixed: undefined, minPercent: '100', minFloor: '0' })],
  });
  await app.pressButton('Edit debt');
  await app.pickOption('Minimum payment', 'A fixed amount');
  await expect(app.getField('Interest rate')).toHaveValue('');
});

test('editing an old balance dates it today', async ({ app }) => {
  await openDebtDetail(app, { debts: [OLDER_LOAN] });
  await app.pressButton('Edit debt');
  await app.fillFields({ 'Amount owed': '880' });
  await expect(app.getField('As of')).toHaveValue('07/01/2027');
});

test('a new balance keeps an extra whose date has passed but which was not taken', async ({
  app,
}) => {
  const extra = buildDebtEvent({ type: 'extra_payment', date: '2026-12-20', amount: '50.00' });
  await openDebtDetail(app, { debts: [OLDER_LOAN], debtEvents: [extra] });
  await app.pressButton('Update balance');
  await app.fillFields({ 'Amount owed': '880' });
  await app.pressButton('Save');
  await expect(app.getByRole('checkbox', /^Pay £50\.00 extra/)).not.toBeChecked();
  await app.pressButton('Save');
  await expect(app.getRow('Owed today, £880.00')).toBeVisible();
  await expect(app.getRow('Next payment, £150.00, on 15 Jan, with £50.00 extra')).toBeVisible();
});

test('a new payment from today leaves past payments as they were', async ({ app }) => {
  await openDebtDetail(app, { debts: [OLDER_LOAN] });
  await app.pressButton('Edit debt');
  await app.fillFields({ 'Monthly payment': '300' });
  await app.pressButton('Save');
  await app.pressButton('From today');
  await expect(app.getRow('Next payment, £300.00, on 15 Jan')).toBeVisible();
  await expect(app.getRow('Owed today, £900.00')).toBeVisible();
});

test('deleting a debt returns to the tab, and can be undone', async ({ app }) => {
  await openDebtDetail(app, { debts: [buildDebt()] });
  await app.pressButton('Edit debt');
  await app.pressButton('Delete debt');
  await app.pressButton('Delete');
  await expect(app.getText('No debts yet')).toBeVisible();
  await app.pressButton('Undo');
  await expect(app.getRow('Total owed, £1,000.00')).toBeVisible();
});

test('a payment since the account balance still leaves it when the debt is restated', async ({
  app,
}) => {
  const accounts = [buildAccount({ balanceDate: '2026-12-10' })];
  await openDebtDetail(app, { accounts, debts: [OLDER_LOAN] });
  await app.pressButton('Edit debt');
  await app.fillFields({ 'Monthly payment': '150' });
  await app.pressButton('Save');
  await expect(app.getText('Update Current account first')).toBeVisible();
  await app.pressButton('Update balance');
  await app.pressButton('Confirm');
  await app.pressButton('From today');
  await expect(app.getButton('Edit debt')).toBeVisible();
  await app.pressButton('Back');
  await app.openTab('Forecast');
  await expect(app.getRow(/^Balance today, £900.00/)).toBeVisible();
});
