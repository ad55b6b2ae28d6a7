import {
  buildAccount,
  buildDebt,
  buildDebtEvent,
  buildItem,
  buildOneOff,
  buildPlan,
  buildScenario,
  buildSpend,
} from '../builders';
import { expectBalances } from './support/calendar';
import { expect, test } from './support/fixtures';

const RENT_PLAN = buildPlan({
  accounts: [buildAccount({ balance: '1400.00', balanceDate: '2027-01-31' })],
  items: [buildItem({ expected: '950.00' })],
});

async function expectBalanceToday(app, amount) {
  await app.openTab('Forecast');
  await expect(app.getRow(/^Balance today, /)).toContainText(amount);
}

test('six weeks on a moving clock count everything once', async ({ app, page }) => {
  const items = [
    ...RENT_PLAN.items,
    buildItem({ id: 'energy', name: 'Energy', expected: '100.00', start: '2027-02-06' }),
    buildItem({
      id: 'pay',
      name: 'Salary',
      direction: 'in',
      expected: '2000.00',
      start: '2027-02-25',
    }),
    buildOneOff({
      id: 'invoice',
      name: 'Invoice',
      direction: 'in',
      expected: '600.00',
      start: '2027-02-15',
    }),
  ];
  await app.launch({ plan: { ...RENT_PLAN, items }, today: '2027-01-31' });
  // 1,400 + 2 x (2,000 - 950 - 100) + 600, whenever each of them goes through.
  const expectUnchangedForecast = () => expectBalances(app, '2027-03-31', '3900.00');
  await expectUnchangedForecast();

  await test.step('a return after two days', async () => {
    await app.resumeOn('2027-02-02');
    await app.openTab('Forecast');
    await expect(app.getText('Your balance is from 31 Jan')).toBeVisible();
    await expect(app.getText('Since then: Rent −\u2060£950.00. Is it £450.00 now?')).toBeVisible();
    await app.pressButton('Yes, confirm');
    await expectBalanceToday(app, '£450.00');
  });

  await test.step('a bill paid early', async () => {
    await app.pressButton('Update balance');
    await app.getByRole('checkbox', /^Energy/).click();
    await app.pressButton('Confirm');
    await expectBalanceToday(app, '£350.00');
    await expectUnchangedForecast();
  });

  await test.step('a return after three weeks, with a late invoice', async () => {
    await app.resumeOn('2027-02-23');
    await app.openTab('Forecast');
    await app.pressButton('No, update');
    await app.getByRole('checkbox', /^Invoice/).click();
    await app.fillFields({ 'New date for Invoice': '03/03/2027' });
    await app.pressButton('Confirm');
    await expectBalanceToday(app, '£350.00');
    await expectUnchangedForecast();
  });

  await test.step('midnight on payday, with the app open', async () => {
    await app.resumeOn('2027-02-25');
    await expectBalanceToday(app, '£350.00');
    await page.clock.fastForward('15:00:00');
    await expect(
      app.getText('Since then: Salary +\u2060£2,000.00. Is it £2,350.00 now?'),
    ).toBeVisible();
    await app.pressButton('Yes, confirm');
    await expectUnchangedForecast();
  });

  await test.step('a restart in the sixth week', async () => {
    await app.resumeOn('2027-03-14');
    await page.reload();
    await app.pressButton('Yes, confirm');
    await expectBalanceToday(app, '£1,900.00');
    await expectUnchangedForecast();
  });
});

test('the callouts are marked out of date until the balance is confirmed', async ({ app }) => {
  await app.launch({ plan: RENT_PLAN, today: '2027-02-02' });
  await expect(app.getText(/^Out of date/)).toBeVisible();
  await app.pressButton('Yes, confirm');
  await expect(app.getText(/^Out of date/)).toHaveCount(0);
});

test('Safe to spend gives no figure until the balance is confirmed', async ({ app }) => {
  await app.launch({ plan: RENT_PLAN, today: '2027-02-02' });
  await app.pressButton(/^Safe to spend.*Not known/);
  await app.fillFields({ 'Balance now': '3000' });
  await app.pressButton('Confirm');
  await expect(app.getButton(/^Safe to spend/)).toContainText('£150.00');
});

test('"Can I afford it?" asks for the balance before it answers', async ({ app }) => {
  await app.launch({ plan: RENT_PLAN, today: '2027-02-02' });
  await app.pressButton(/afford it\?$/i);
  await app.fillFields({ Amount: '100' });
  await app.pressButton('Yes, confirm');
  await expect(app.getText(/^No\b/).first()).toBeVisible();
});

test('a typed balance shows its difference from the expected one', async ({ app }) => {
  await app.launch({ plan: RENT_PLAN, today: '2027-02-02' });
  await app.pressButton('No, update');
  await app.fillFields({ 'Balance now': '430' });
  await expect(app.getText('£20.00 less than the expected £450.00.')).toBeVisible();
  await app.pressButton('Confirm');
  await expectBalanceToday(app, '£430.00');
});

test('a check-in can be undone', async ({ app }) => {
  await app.launch({ plan: RENT_PLAN, today: '2027-02-02' });
  await app.pressButton('Yes, confirm');
  await app.pressButton('Undo');
  await expect(app.getRow('Last known balance, £1,400.00')).toBeVisible();
});

test('one sheet updates several accounts', async ({ app }) => {
  const savings = buildAccount({ id: 'savings', name: 'Savings', balanceDate: '2027-01-31' });
  await app.launch({
    plan: { ...RENT_PLAN, accounts: [...RENT_PLAN.accounts, savings] },
    today: '2027-02-02',
  });
  await app.pressButton('Update balance');
  await app.pressButton('Savings, £1,000.00');
  await app.getField('Balance now').last().fill('1100');
  await app.pressButton('Confirm');
  await expectBalanceToday(app, '£1,550.00');
});

test("today's spends come ticked", async ({ app }) => {
  await app.launch({ plan: buildPlan({ spends: [buildSpend({ note: 'Lunch' })] }) });
  await app.pressButton('Update balance');
  await expect(app.getByRole('checkbox', /^Lunch/)).toBeChecked();
});

test('an extra payment that was already made is not taken again', async ({ app }) => {
  const debtEvents = [
    buildDebtEvent({ type: 'extra_payment', amount: '300.00', date: '2027-01-08' }),
  ];
  await app.launch({ plan: buildPlan({ debts: [buildDebt()], debtEvents }), today: '2027-01-10' });
  await app.pressButton('Yes, paid');
  await app.pressButton('Confirm');
  await expectBalanceToday(app, '£700.00');
  await expectBalances(app, '2027-01-15', '600.00');
});

test("a scenario's one-off whose date has passed is pointed out", async ({ app }) => {
  const items = [buildOneOff({ name: 'Suit', scenarioId: 'scenario', start: '2027-01-05' })];
  await app.launch({ plan: buildPlan({ scenarios: [buildScenario()], items }) });
  await app.pickOption('Scenario', 'New job');
  await expect(app.getText('Suit in New job was dated 5 Jan. That has passed')).toBeVisible();
});
