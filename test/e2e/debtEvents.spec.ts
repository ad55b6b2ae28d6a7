import { buildDebt, buildDebtEvent, buildScenario } from '../builders';
import { buildCard, openDebtDetail } from './support/debts';
import { expect, test } from './support/fixtures';

test('a purchase that is already in the balance is not added again', async ({ app }) => {
  await openDebtDetail(app, { debts: [buildCard()] });
  await app.pressButton('Purchase');
  await app.fillFields({ Amount: '400' });
  await app.pressButton('Save');
  await app.pressButton('Yes, it is included');
  await expect(app.getRow('Purchase, 7 Jan, already in the balance, £400.00')).toBeVisible();
  await expect(app.getRow('Owed today, £1,000.00')).toBeVisible();
});

test('an earlier fee that is not in the balance raises it', async ({ app }) => {
  await openDebtDetail(app, { debts: [buildCard()] });
  await app.pressButton('Fee');
  await app.fillFields({ Amount: '12', Date: '02/01/2027' });
  await app.pressButton('Save');
  await app.pressButton('No, make the balance £1,012.00');
  await expect(app.getRow('Owed today, £1,012.00')).toBeVisible();
});

test('a monthly extra shows when it is taken and its effect before it is saved', async ({
  app,
}) => {
  await openDebtDetail(app, { debts: [buildDebt()] });
  await app.pressButton('Extra payment');
  await app.fillFields({ Amount: '100' });
  await app.getByRole('switch', 'Repeat every month').click();
  await expect(app.getText('First taken with the payment on 15 Jan')).toBeVisible();
  await expect(app.getText('paid off in May 2027 instead of Oct 2027')).toBeVisible();
  await app.pressButton('Save');
  await expect(app.getRow(/^Baseline, Paid off on 15 May 2027/)).toBeVisible();
});

test('an extra added under a scenario leaves the baseline unchanged', async ({ app }) => {
  await openDebtDetail(app, { debts: [buildDebt()], scenarios: [buildScenario()] });
  await app.pickOption('Scenario', 'New job');
  await app.pressButton('Extra payment');
  await expect(app.getText('Car loan · New job')).toBeVisible();
  await app.fillFields({ Amount: '500' });
  await app.pressButton('Save');
  await expect(app.getRow(/^New job, Paid off on 15 May 2027/)).toBeVisible();
  await expect(app.getRow(/^Baseline, Paid off on 15 Oct 2027/)).toBeVisible();
});

test('raising the limit clears the flag on a later purchase', async ({ app }) => {
  await openDebtDetail(app, {
    debts: [buildCard({ limit: '1000.00' })],
    debtEvents: [buildDebtEvent()],
  });
  await expect(app.getRow('Purchase, 20 Jan, £100.00, Over the limit')).toBeVisible();
  await app.pressButton('Limit change');
  await app.fillFields({ 'New limit': '1500' });
  await app.pressButton('Save');
  await expect(app.getRow('Purchase, 20 Jan, £100.00')).toBeVisible();
});

test('the suggested extra clears a purchase within its interest-free period', async ({ app }) => {
  const purchase = buildDebtEvent({ amount: '1000.00', interestFreeUntil: '2027-07-20' });
  await openDebtDetail(app, { debts: [buildCard({ balance: '0' })], debtEvents: [purchase] });
  await app.pressButton('Pay £66.67 more a month');
  await app.pressButton('Save');
  await expect(app.getRow('Total interest, £0.00, from today')).toBeVisible();
});

test('a deleted event no longer counts', async ({ app }) => {
  await openDebtDetail(app, {
    debts: [buildDebt()],
    debtEvents: [buildDebtEvent({ type: 'fee' })],
  });
  await app.pressButton('Fee, 20 Jan, £100.00');
  await app.pressButton('Delete');
  await expect(app.getText('Delete this from Car loan?')).toBeVisible();
  await app.pressButton('Delete');
  await expect(app.getRow(/^Baseline, Paid off on 15 Oct 2027/)).toBeVisible();
});
