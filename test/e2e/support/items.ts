import { expect } from '@playwright/test';
import type { AppDriver } from './AppDriver';

/** Presses Save and waits for the editor to close. */
export async function saveEditor(app: AppDriver) {
  await app.pressButton('Save');
  await expect(app.getButton('Save')).toHaveCount(0);
}

/** Fills each control in order. A value of `{ option }` is chosen from a picker. */
export async function fillControls(app: AppDriver, valueByLabel) {
  for (const [label, value] of Object.entries(valueByLabel)) {
    if (typeof value === 'string') await app.fillFields({ [label]: value });
    else await app.pickOption(label, value.option);
  }
}

/** Fills an editor. `moreOptions` holds the controls of its folding card. */
async function fillEditor(app: AppDriver, { moreOptions = undefined, ...essentials }) {
  await fillControls(app, essentials);
  if (!moreOptions) return;
  await app.pressButton(/^More options/);
  await fillControls(app, moreOptions);
}

/** Launches a fresh install and adds the first account. */
export async function launchAndAddAccount(app: AppDriver, controls = {}, launchOptions = {}) {
  await app.launch(launchOptions);
  await app.pressButton('Add your first account');
  await fillEditor(app, { Name: 'Current account', Balance: '1000', ...controls });
  await saveEditor(app);
}

/** From Forecast or the Calendar, adds a savings account. */
export async function addSavingsAccount(app: AppDriver, controls) {
  await app.openAccounts();
  await app.pressButton('Add account');
  await app.selectOption('Savings');
  await fillEditor(app, controls);
  await saveEditor(app);
  await app.pressButton('Back');
}

/** From any tab, opens the editor of a new Income, Expense or Transfer and fills it. */
export async function startItem(app: AppDriver, flow: string, controls = {}) {
  await app.pressButton('Add');
  await app.page.getByRole('dialog').getByRole('button', { name: flow, exact: true }).click();
  await fillEditor(app, controls);
}

export async function addItem(app: AppDriver, flow: string, controls) {
  await startItem(app, flow, controls);
  await saveEditor(app);
}

/** In the Item editor, opens a new or saved change by its button, and fills it. */
export async function editChange(app: AppDriver, buttonName: string, controls) {
  await app.pressButton(buttonName);
  await fillControls(app, controls);
  await app.pressButton('Done');
}
