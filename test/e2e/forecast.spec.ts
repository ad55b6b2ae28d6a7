import {
  buildAccount,
  buildBudget,
  buildItem,
  buildOneOff,
  buildPlan,
  buildSettlement,
  TODAY,
} from '../builders';
import { RENTER } from '../support/households';
import { expect, test } from './support/fixtures';

test('the chart and the first callouts fit above the tab bar', async ({ app }) => {
  await app.launch({ path: '/?demo' });
  await expect(app.getByRole('img', /^Balance forecast/)).toBeInViewport({ ratio: 1 });
  const tile = await app.getButton(/^Lowest balance/).boundingBox();
  const tabBar = await app.getByRole('tablist').boundingBox();
  expect(tile.y + tile.height).toBeLessThan(tabBar.y);
});

test('callouts under All accounts name the account that is short', async ({ app }) => {
  await app.launch({ plan: RENTER });
  await expect(
    app.getButton('Lowest balance, £845.60, on 30 Jan, Worst case: £609.00'),
  ).toBeVisible();
  await expect(app.getButton(/^First day below zero/)).toHaveAccessibleName(
    'First day below zero, 21 Jan, Current account, −£119.90 that day, Worst case: −£316.50',
  );
  await expect(app.getButton(/^First day past the limit/)).toHaveAccessibleName(
    'First day past the limit, 30 Jan, Current account, −£404.40 that day, Worst case: 21 Jan',
  );
});

test('a longer horizon finds the day that a savings target is crossed', async ({ app }) => {
  await app.launch({ plan: RENTER });
  await expect(app.getRow(/^Target of £2,000.00, Not yet, Rainy day/)).toBeVisible();
  await app.selectOption('1 year');
  await expect(app.getRow(/^Target of £2,000.00, 2 Jun, Rainy day, Stays above it/)).toBeVisible();
});

test('the account picker narrows the forecast to one account', async ({ app }) => {
  await app.launch({ plan: RENTER });
  await app.pickOption('Account', 'Current account');
  await expect(app.getRow('Balance today, £640.00')).toBeVisible();
  await expect(
    app.getButton('Lowest balance, −£404.40, on 30 Jan, Worst case: −£641.00'),
  ).toBeVisible();
});

test('a callout opens its day', async ({ app }) => {
  await app.launch({ plan: RENTER });
  await app.pressButton(/^First day past the limit/);
  await expect(app.getByRole('heading', /30 January 2027/)).toBeVisible();
  await expect(app.getText(/^Current account closes past its limit, at .+404\.40/)).toBeVisible();
});

test("today's balance also gives what is left after today's postings", async ({ app }) => {
  await app.launch({ plan: buildPlan({ items: [buildOneOff({ start: TODAY })] }) });
  await expect(app.getRow('Balance today, £1,000.00, £800.00 by the end of today')).toBeVisible();
});

test('Coming up leaves out budget shares and what is already paid', async ({ app }) => {
  const plan = buildPlan({
    items: [buildItem({ start: TODAY })],
    budgets: [buildBudget()],
    settlements: [buildSettlement()],
  });
  await app.launch({ plan });
  await expect(app.getRow(/^(Rent|Groceries), /)).toHaveAccessibleName('Rent, 7 Feb, −£200.00');
});

test('a plan whose accounts are all archived leads to Accounts', async ({ app }) => {
  await app.launch({ plan: buildPlan({ accounts: [buildAccount({ archived: true })] }) });
  await expect(app.getText('All your accounts are archived')).toBeVisible();
  await app.pressButton('Manage accounts');
  await expect(app.getByRole('heading', 'Accounts')).toBeVisible();
});

test('an account that is not included in the total can still be picked', async ({ app }) => {
  await app.launch({ plan: buildPlan({ accounts: [buildAccount({ includeInCombined: false })] }) });
  await expect(app.getText('No account is included in the total')).toBeVisible();
  await app.pickOption('Account', 'Current account');
  await expect(app.getRow('Balance today, £1,000.00')).toBeVisible();
});

test('an account that starts after the horizon is charted on a longer one', async ({ app }) => {
  await app.launch({
    plan: buildPlan({ accounts: [buildAccount({ balanceDate: '2027-06-01' })] }),
  });
  await expect(app.getRow('Balance on 1 Jun, £1,000.00')).toBeVisible();
  await app.selectOption('6 months');
  await expect(app.getByRole('img', /^Balance forecast from 1 Jun to 7 Jul/)).toBeVisible();
});

test('a balance that grows too large ends the chart and says why', async ({ app }) => {
  const accounts = [buildAccount({ balance: '-1000000.00', overdraftApr: '2000' })];
  await app.launch({ plan: buildPlan({ accounts }) });
  await app.selectOption('5 years');
  await expect(app.getText(/^The forecast stops before .+ 2028, /)).toBeVisible();
  await expect(app.getByRole('img', /^Balance forecast from 7 Jan to \d+ \w+ 2028/)).toBeVisible();
});
