import { buildPlan, TODAY } from '../builders';
import { fillFields, pressButton, renderApp } from './renderApp';

test('a spend logged in a new budget is written to the store', async () => {
  const { store } = await renderApp({ plan: buildPlan() });
  await pressButton('Add');
  await pressButton('Budget');
  await fillFields({ Name: 'Groceries', Amount: '300' });
  await pressButton('Save');
  await pressButton('Add');
  await pressButton('Log spend in Groceries');
  await fillFields({ Amount: '12.50' });
  await pressButton('Save');
  expect(store.data.spends).toEqual([
    {
      id: expect.any(String),
      budgetId: store.data.budgets[0].id,
      categoryId: store.data.categories[0].id,
      accountId: 'account',
      amount: 1250,
      date: TODAY,
    },
  ]);
});
