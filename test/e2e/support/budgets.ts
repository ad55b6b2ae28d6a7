import type { AppDriver } from './AppDriver';

/** Launches the app on the Budgets tab. */
export async function openBudgets(app: AppDriver, plan, today?: string) {
  await app.launch({ plan, today });
  await app.openTab('Budgets');
}

export function getBudgetCard(app: AppDriver, name = 'Groceries') {
  return app.getButton(new RegExp(`^${name}, `));
}

/** From any tab, opens the "Log spend" sheet of a budget through the add menu. */
export async function openSpendSheet(app: AppDriver, name = 'Groceries') {
  await app.pressButton('Add');
  await app.getByRole('heading', 'Log a spend').waitFor();
  await app.pressButton(`Log spend in ${name}`);
}

/** Fills and saves the open editor or sheet. */
export async function saveFields(app: AppDriver, textByLabel: Record<string, string> = {}) {
  await app.fillFields(textByLabel);
  await app.pressButton('Save');
}
