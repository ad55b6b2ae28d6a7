import { buildPlan } from '../builders';
import { fillFields, pressButton, renderApp } from './renderApp';

test('a new account is written to the store', async () => {
  const { store } = await renderApp({ plan: buildPlan() });
  await pressButton('Account, All accounts');
  await pressButton('Manage accounts');
  await pressButton('Add account');
  await fillFields({ Name: 'Wallet', Balance: '12,50' });
  await pressButton('Save');
  expect(store.data.accounts[1]).toMatchObject({ name: 'Wallet', balance: 1250 });
});
