import { buildDebt, buildDebtEvent } from '../builders';
import { FAMILY } from '../support/households';
import { openDay } from './support/calendar';
import { buildCard, openDebtDetail, openDebtsTab } from './support/debts';
import { expect, test } from './support/fixtures';

test('no interest accrues on an interest-free purchase before its end date', async ({ app }) => {
  await openDebtsTab(app, {});
  await app.pressButton('Add debt');
  await app.selectOption('Credit card');
  await app.fillFields({
    Name: 'Visa',
    'Amount owed': '0',
    'Monthly payment': '50',
    'Interest rate': '36.5',
    'Payment day': '15',
  });
  await app.pressButton('Save');
  await app.pressButton('Visa, Credit card · 36.5%, £0.00, Nothing owed');
  await app.pressButton('Purchase');
  await app.fillFields({ Amount: '1000' });
  await app.selectOption('6 months');
  await app.pressButton('Save');
  await app.pressButton('No, count it as well');

  await expect(app.getRow(/Interest-free until 7 Jul/)).toContainText('£700.00 left by then');
  await expect(app.getRow(/2027: interest £0\.00/)).toHaveCount(6);
  // 700.00 accrues for the seven days from 8 to 14 July.
  await expect(
    app.getRow('15 Jul 2027: interest £4.90, payment £50.00, balance £654.90'),
  ).toBeVisible();
});

test("the Debts tab shows the family's debts under each scenario", async ({ app }) => {
  await openDebtsTab(app, FAMILY);
  for (const [scenario, expectedCardStatus] of [
    ['Baseline', 'Paid off on 31 May 2030'],
    ['New job', 'Paid off on 31 May 2030'],
    ['New kitchen', /Not paid off within 5 years\$3,149\.56 owed in 5 years.*Goes over its limit/],
  ]) {
    await app.pickOption('Scenario', scenario);
    await expect(app.getRow('Total owed, $333,700.00')).toBeVisible();
    await expect(app.getRow(/^Mortgage, /)).toHaveAccessibleName(
      /\$320,000\.00, Not paid off within 5 years, \$299,606\.73 owed in 5 years, At this rate: 2057$/,
    );
    await expect(app.getRow(/^Car loan, /)).toContainText('Paid off on 15 Sept 2029');
    await expect(app.getRow(/^Everyday card, /)).toContainText(expectedCardStatus);
  }
});

test("Debt detail shows the family's card with its terms, events and scenarios", async ({
  app,
}) => {
  await openDebtsTab(app, FAMILY);
  await app.pressButton(/^Everyday card, /);
  await expect(app.getRow('Fee, 1 Mar, $95.00')).toBeVisible();
  await expect(app.getRow('Extra payment, Taken on 30 Apr, $800.00')).toBeVisible();
  await expect(app.getRow('Starting limit, $5,000.00')).toBeVisible();
  await expect(app.getRow('Limit change, From 1 May, $6,000.00')).toBeVisible();
  await expect(app.getRow(/^(Baseline|New job), Paid off on 31 May 2030/)).toHaveCount(2);
  await app.pressButton(/^New kitchen, Not paid off.*In 5 years, \$3,149\.56/);
  await expect(app.getRow(/Only in New kitchen, \$4,500\.00, Over the limit$/)).toBeVisible();
  await expect(app.getRow('Minimum payment, 3% of the balance, at least $90.00')).toBeVisible();
});

test('a payment appears in Day detail, with its extra included', async ({ app }) => {
  const extra = buildDebtEvent({ type: 'extra_payment', date: '2027-01-10', amount: '25.00' });
  await openDebtsTab(app, { debts: [buildDebt()], debtEvents: [extra] });
  await openDay(app, '2027-01-15');
  await expect(app.getRow(/^Car loan/)).toContainText('−£125.00');
});

test('the full table runs to the last payment', async ({ app }) => {
  await openDebtDetail(app, { debts: [buildDebt({ balance: '1300.01' })] });
  await app.pressButton('See all 14 payments');
  await expect(
    app.getRow('15 Feb 2028: interest £0.00, payment £0.01, balance £0.00'),
  ).toBeVisible();
});

test('Debt detail points out a payment below its interest', async ({ app }) => {
  await openDebtDetail(app, { debts: [buildCard({ minFixed: '20.00' })] });
  await expect(
    app.getText('The £20.00 due on 15 Jan is less than its £31.00 of interest'),
  ).toBeVisible();
});

test('a debt with no paying account leads to choosing one', async ({ app }) => {
  await openDebtDetail(app, { debts: [buildDebt({ accountId: undefined })] });
  await app.pressButton('Choose an account');
  await app.pickOption('Paid from', 'Current account');
  await app.pressButton('Save');
  await expect(app.getRow('Paid from, Current account')).toBeVisible();
  await expect(app.getButton('Choose an account')).toHaveCount(0);
});

test('a card that is used again says when it clears again', async ({ app }) => {
  await openDebtsTab(app, {
    debts: [buildCard({ apr: '0', balance: '100.00' })],
    debtEvents: [buildDebtEvent({ date: '2027-06-01' })],
  });
  await expect(app.getRow(/^Visa/)).toContainText(
    'Paid off on 15 Jan 2027, then used and clear again on 15 Jun 2027',
  );
});
