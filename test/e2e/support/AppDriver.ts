import { expect, type Page } from '@playwright/test';
import { TODAY_ISO } from '../../builders';

/** Operates the app as a user does, by role and label. A name is an exact string or a RegExp. */
export class AppDriver {
  constructor(readonly page: Page) {}

  /** Opens the app at 09:00 on `today`, with `plan` already stored if one is given. */
  async launch({ plan = undefined, today = TODAY_ISO, path = '/' } = {}) {
    await this.page.clock.install({ time: `${today}T09:00:00Z` });
    if (plan) await this.page.addInitScript(`window.seedPlan = ${JSON.stringify(plan)}`);
    await this.page.goto(path);
  }

  async launchOnTab(name: string, plan, today?: string) {
    await this.launch({ plan, today });
    await this.openTab(name);
  }

  /** Sends the app to the background or the foreground. */
  async setVisibility(visibilityState: 'hidden' | 'visible') {
    await this.page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, visibilityState);
  }

  /** Leaves the app in the background until 09:00 on `isoDay`. */
  async resumeOn(isoDay: string) {
    await this.setVisibility('hidden');
    await this.page.clock.setSystemTime(`${isoDay}T09:00:00Z`);
    await this.setVisibility('visible');
  }

  /** The topmost sheet, dialog or menu if one is open, and otherwise the screen. */
  get activeLayer() {
    return this.page.locator('#root, [aria-modal="true"]').last();
  }

  getByRole(role, name?) {
    return this.activeLayer.getByRole(role, { name, exact: true });
  }

  getButton(name) {
    return this.getByRole('button', name);
  }

  /** Finds a row, tile or figure by its label, which is its texts joined by ", ". */
  getRow(name) {
    return this.getButton(name).or(this.getByRole('group', name));
  }

  getField(label) {
    return this.getByRole('textbox', label);
  }

  /** Finds visible text, ignoring inactive tabs and screens. */
  getText(text) {
    return this.activeLayer
      .getByText(text)
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true });
  }

  async pressButton(name) {
    await this.getButton(name).click();
  }

  async openTab(name) {
    await this.getByRole('tab', name).click();
  }

  /** Selects a chip, a segment or an entry of an open menu. */
  async selectOption(name) {
    await this.getByRole('radio', name).click();
  }

  /** Opens the picker labelled `label` and selects `option`. */
  async pickOption(label: string, option) {
    await this.pressButton(new RegExp(`^${label}, `));
    await this.page.getByRole('radiogroup', { name: label, exact: true }).waitFor();
    await this.selectOption(option);
  }

  /** Types each text into the field that its key labels. */
  async fillFields(textByLabel: Record<string, string>) {
    for (const [label, text] of Object.entries(textByLabel)) await this.getField(label).fill(text);
  }

  /** Fills and saves the open editor or sheet. */
  async saveFields(textByLabel: Record<string, string> = {}) {
    await this.fillFields(textByLabel);
    await this.pressButton('Save');
  }

  /** Opens Accounts from Forecast or the Calendar. */
  async openAccounts() {
    await this.pressButton(/^Account, /);
    await this.pressButton('Manage accounts');
  }

  async closeSheet() {
    await this.pressButton('Close');
    await expect(this.page.getByRole('dialog')).toHaveCount(0);
  }
}
