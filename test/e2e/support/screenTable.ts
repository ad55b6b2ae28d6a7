import { expect } from '@playwright/test';
import { buildAccountRow, buildCsv, buildItemRow } from '../../support/csv';
import type { AppDriver } from './AppDriver';
import { uploadCsv } from './csvFiles';
import { enterPin, unlockApp } from './lock';
import { restartWithStoredValue, ROOT_KEY } from './storage';

/** The name of a button to press, or any other action. */
type Step = string | RegExp | ((app: AppDriver) => Promise<unknown>);

interface ScreenGroup {
  path: string;
  /** The steps that reach each screen, sheet or dialog from the one listed before it. */
  screens: Record<string, Step[]>;
}

const openTab = (name) => (app) => app.openTab(name);
const selectOption = (name) => (app) => app.selectOption(name);
const fillFields = (textByLabel) => (app) => app.fillFields(textByLabel);
const uploadFile = (text) => (app) => uploadCsv(app, text);
const storeRoot = (text) => (app) => restartWithStoredValue(app.page, ROOT_KEY, text);
const waitForText = (text) => (app) => app.getText(text).first().waitFor();
const closeSheet = (app) => app.closeSheet();

/** A virtualised list renders its last rows only once it is scrolled. */
const scrollToButton = (name) => async (app) => {
  await app.page.mouse.move(10, 300);
  await expect(async () => {
    await app.page.mouse.wheel(0, 2000);
    expect(await app.getButton(name).count()).toBe(1);
  }).toPass({ timeout: 20_000 });
};

const AMBIGUOUS_CSV = buildCsv([buildAccountRow({ balanceDate: '05/01/2027' })]);
const PARTLY_VALID_CSV = buildCsv([buildAccountRow(), buildItemRow({ expected: 'ten' })]);

/** Every screen, sheet and main dialog, in groups that each take one launch. */
export const SCREEN_GROUPS: Record<string, ScreenGroup> = {
  'a fresh install': {
    path: '/',
    screens: {
      'First run': [waitForText('Welcome to Tideline')],
      Import: ['Import a CSV file'],
      'Import refusal': [uploadFile('not a plan'), waitForText('This file cannot be imported')],
      'Import preview': [uploadFile(PARTLY_VALID_CSV), waitForText('1 row will be skipped')],
      'Import question': [
        'Back',
        'Import a CSV file',
        uploadFile(AMBIGUOUS_CSV),
        waitForText('Day first'),
      ],
      'Account editor with errors': ['Back', 'Add your first account', 'Save'],
      'Discard dialog': [fillFields({ Name: 'Everyday', Balance: '1000' }), 'Back'],
      'Forecast with the checklist': ['Keep editing', 'Save'],
      'Empty Items': [openTab('Items')],
      'Empty Budgets': [openTab('Budgets')],
      'Empty Spending': ['Spending'],
      'Budget editor with errors': ['Back', 'Add budget', 'Save'],
      'Empty Debts': ['Back', openTab('Debts')],
      'Debt editor with errors': ['Add debt', 'Save'],
      'Item editor with errors': ['Back', 'Add', 'Expense', 'Save'],
      'Empty Categories': ['Back', 'Settings', /^Categories/],
      'Empty Scenarios': ['Back', /^Scenarios/],
    },
  },
  'Forecast and Calendar': {
    path: '/?demo',
    screens: {
      Forecast: [waitForText('Balance today')],
      'Account picker': [/^Account, /],
      'Safe to spend': [selectOption('All accounts'), /^Safe to spend, /],
      'Fix the shortfall': [
        closeSheet,
        (app) =>
          app
            .getButton(/^Move /)
            .first()
            .click(),
      ],
      'Reach a target': [closeSheet, 'Reach it by a date'],
      'Can I afford it?': [
        closeSheet,
        'Can I afford it?',
        fillFields({ Amount: '300' }),
        waitForText('New low point'),
      ],
      Compare: ['Back', (app) => app.getByRole('checkbox', 'Compare').click()],
      Calendar: [openTab('Calendar')],
      'Month sheet': [/^Choose a month, /],
      'Day detail': [closeSheet, / 19 January 2027, /],
      'Occurrence menu': [/^Rent/],
      'Move an occurrence': ['Move this one'],
      'Check-in banner': [
        (app) => app.resumeOn('2027-01-20'),
        (app) => app.page.reload(),
        waitForText('Yes, confirm'),
      ],
      'Check-in sheet': ['No, update'],
    },
  },
  'Items and Scenarios': {
    path: '/?demo',
    screens: {
      Items: [openTab('Items')],
      'Item editor': [/^Rent/, /^More options/],
      'Change sheet': ['Pause'],
      'End sheet': [closeSheet, 'End'],
      'Delete dialog': [closeSheet, 'Delete'],
      'Amount scope sheet': ['Cancel', fillFields({ Amount: '1100' }), 'Save'],
      'Item search': [closeSheet, 'Back', 'Discard', 'Search items'],
      Scenarios: [openTab('Forecast'), 'What if'],
      'Scenario name sheet': ['New scenario'],
      'Scenario editor': [closeSheet, /^New job/],
      'Replace an income': ['Replace an income'],
      'Debt choice sheet': [closeSheet, 'Debt change'],
      'Make this my plan': [closeSheet, 'Make this my plan'],
    },
  },
  'Budgets and Debts': {
    path: '/?demo',
    screens: {
      Budgets: [openTab('Budgets')],
      'Add menu': ['Add'],
      'Log spend': [/^Log spend in Groceries/],
      'Budget detail': [closeSheet, /^Groceries/],
      'Budget editor': ['Edit budget'],
      Spending: ['Back', 'Back', 'Spending'],
      'Category entries': [/^Food/],
      'Custom range sheet': ['Back', selectOption('Custom')],
      Debts: [closeSheet, 'Back', openTab('Debts')],
      'Debt detail': [/^Furniture store card/],
      'Debt event editor': ['Extra payment', fillFields({ Amount: '50' })],
      'Debt editor': ['Back', 'Discard', 'Edit debt'],
      'Debt schedule': ['Back', scrollToButton(/^See all \d+ payments/), /^See all \d+ payments/],
      'Payoff plan': ['Back', 'Back', /^Payoff plan/],
    },
  },
  'the lock and Settings': {
    path: '/?demo&lock',
    screens: {
      'Lock screen': [(app) => enterPin(app, '1111'), waitForText(/^Wrong PIN/)],
      'Forgot PIN dialog': ['Forgot PIN?'],
      Settings: ['Cancel', unlockApp, 'Settings'],
      'Currency sheet': [/^Currency symbol/],
      'Week start sheet': [closeSheet, /^First day of week/],
      'Export dialog': [closeSheet, /^Export as CSV/],
      'Erase dialog': ['Cancel', 'Erase all data'],
      Accounts: ['Cancel', /^Accounts/],
      'Account editor': [/^Joint account/],
      'Delete account dialog': ['Delete account'],
      Categories: ['Cancel', 'Back', 'Back', /^Categories/],
      'Category sheet': [/^Food/],
      'App lock': [closeSheet, 'Back', /^App lock/],
      'PIN entry': ['Change PIN'],
    },
  },
  recovery: {
    path: '/',
    screens: {
      'Damaged data': [
        waitForText('Welcome to Tideline'),
        storeRoot('{'),
        waitForText('Start empty'),
      ],
      'Newer data': [storeRoot('{"version":"2"}'), waitForText('Update Tideline to continue')],
    },
  },
};

export async function runSteps(app: AppDriver, steps: Step[]) {
  for (const step of steps) await (typeof step === 'function' ? step(app) : app.pressButton(step));
}
