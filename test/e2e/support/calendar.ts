import { expect } from '@playwright/test';
import type { AppDriver } from './AppDriver';

/** Writes a decimal string as the app does: "-1234.50" is "−£1,234.50". */
function formatPounds(decimal: string) {
  const digits = decimal.replace('-', '').replace(/\B(?=(\d{3})+\.)/g, ',');
  return `${decimal.startsWith('-') ? '−' : ''}£${digits}`;
}

function formatDate(isoDay: string, options: Intl.DateTimeFormatOptions) {
  return new Date(isoDay).toLocaleDateString('en-GB', { ...options, timeZone: 'UTC' });
}

/** Finds the Calendar's cell of a day in the month on display. */
export function getDayCell(app: AppDriver, isoDay: string) {
  return app.getButton(new RegExp(`^\\w+,? ${formatDate(isoDay, { dateStyle: 'long' })}, `));
}

/** From any tab, shows the month of `isoDay` in the Calendar. */
export async function openMonth(app: AppDriver, isoDay: string) {
  const month = formatDate(isoDay, { month: 'long', year: 'numeric' });
  const monthButton = app.getButton(/^Choose a month, /);
  await app.openTab('Calendar');
  if ((await monthButton.innerText()).includes(month)) return;
  await monthButton.click();
  await app.selectOption(isoDay.slice(0, 4));
  await app.pressButton(month);
}

/** From any tab, opens Day detail through the Calendar. */
export async function openDay(app: AppDriver, isoDay: string) {
  await openMonth(app, isoDay);
  await getDayCell(app, isoDay).click();
}

/**
 * Asserts the closing balances of the account and scenario in view, and ends on the Calendar.
 * `balances` is the expected balance, or [worst, expected, best], as decimal strings.
 */
export async function expectBalances(app: AppDriver, isoDay: string, balances: string | string[]) {
  const figures = Array.isArray(balances)
    ? { 'Worst case': balances[0], 'Closing balance': balances[1], 'Best case': balances[2] }
    : { 'Closing balance': balances };
  await openDay(app, isoDay);
  await expect(app.getButton('Next day')).toBeVisible();
  for (const [label, decimal] of Object.entries(figures)) {
    await expect(app.getRow(new RegExp(`^${label}, `)), isoDay).toHaveAccessibleName(
      `${label}, ${formatPounds(decimal)}`,
    );
  }
  await app.closeSheet();
}
