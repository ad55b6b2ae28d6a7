import type { AppDriver } from './AppDriver';

export function getBudgetCard(app: AppDriver, name = 'Groceries') {
  return app.getButton(new RegExp(`^${name}, `));
}

/** From any tab, opens the "Log spend" sheet of a budget through the add menu. */
export async function openSpendSheet(app: AppDriver, name = 'Groceries') {
  await app.pressButton('Add');
  await app.getByRole('heading', 'Log a spend').waitFor();
  await app.pressButton(`Log spend in ${name}`);
}
