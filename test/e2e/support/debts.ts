import { buildDebt, buildPlan } from '../../builders';
import { expect } from './fixtures';

/** At 36.5%, a day's interest is 0.1% of the balance. */
export function buildCard(overrides = {}) {
  return buildDebt({ name: 'Visa', type: 'credit_card', apr: '36.5', ...overrides });
}

export async function openDebtsTab(app, collections) {
  await app.launchOnTab('Debts', buildPlan(collections));
}

/** Launches the app with `collections`, and opens the detail screen of their first debt. */
export async function openDebtDetail(app, collections) {
  await openDebtsTab(app, collections);
  await app.pressButton(new RegExp(`^${collections.debts[0].name}, `));
  await expect(app.getButton('Edit debt')).toBeVisible();
}
