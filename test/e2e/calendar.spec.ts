import renterExpected from '../fixtures/cases/renter.expected.json';
import { RENTER } from '../support/households';
import { expectBalances, getDayCell, openMonth } from './support/calendar';
import { expect, test } from './support/fixtures';

test('a cell shows the net cashflow and the running balance', async ({ app }) => {
  await app.launchOnTab('Calendar', RENTER);
  const payday = getDayCell(app, '2027-01-31');
  await expect(payday).toHaveText(/^31\+.?2,1502,996$/);
  await expect(payday).toHaveAccessibleName(/net \+£2,150.00, balance £2,995.60$/);
});

test('today is marked, and earlier days have no figures', async ({ app }) => {
  await app.launchOnTab('Calendar', RENTER);
  await expect(getDayCell(app, '2027-01-07')).toHaveAccessibleName(/, Today, /);
  await expect(getDayCell(app, '2027-01-06')).toHaveCount(0);
  await expect(app.getButton('Previous month')).toBeDisabled();
});

test('days on which one account is short are marked under All accounts', async ({ app }) => {
  await app.launchOnTab('Calendar', RENTER);
  await expect(getDayCell(app, '2027-01-21')).toHaveAccessibleName(/An account is below zero$/);
  await expect(getDayCell(app, '2027-01-30')).toHaveAccessibleName(/An account is past its limit$/);
});

test("the month's net, lowest and closing balances are under the grid", async ({ app }) => {
  await app.launchOnTab('Calendar', RENTER);
  await expect(app.getRow('Net from today, +£1,105.60')).toBeVisible();
  await expect(app.getRow('Lowest balance, £845.60')).toBeVisible();
  await expect(app.getRow('Closing balance, £2,995.60')).toBeVisible();
});

test('weeks start on the day in the settings', async ({ app }) => {
  await app.launchOnTab('Calendar', { ...RENTER, settings: { ...RENTER.settings, weekStart: 0 } });
  const sunday = await getDayCell(app, '2027-01-10').boundingBox();
  const monday = await getDayCell(app, '2027-01-11').boundingBox();
  expect(sunday.y).toBe(monday.y);
});

test('the last day of the forecast has the reference figures', async ({ app }) => {
  await app.launchOnTab('Calendar', RENTER);
  await expectBalances(app, '2032-01-07', renterExpected.baseline.balances.combined['2032-01-07']);
  await expect(app.getButton('Next month')).toBeDisabled();
});

test('Today returns from a far month', async ({ app }) => {
  await app.launchOnTab('Calendar', RENTER);
  await openMonth(app, '2030-06-01');
  await app.pressButton('Today');
  await expect(app.getButton('Choose a month, January 2027')).toBeVisible();
});

test('the Calendar moves on when the month on display has passed', async ({ app }) => {
  await app.launchOnTab('Calendar', RENTER);
  await app.pressButton('Next month');
  await expect(app.getButton('Choose a month, February 2027')).toBeVisible();
  await app.resumeOn('2027-03-02');
  await expect(getDayCell(app, '2027-03-02')).toHaveAccessibleName(/, Today, /);
});
