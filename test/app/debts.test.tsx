import { screen } from '@testing-library/react-native';
import { buildPlan } from '../builders';
import { fillFields, openTab, pressButton, renderApp } from './renderApp';

test('a new debt gets a payoff plan that is stored as a scenario', async () => {
  const { store } = await renderApp({ plan: buildPlan() });
  await openTab('Debts');
  await pressButton('Add debt');
  await fillFields({
    Name: 'Van',
    'Amount owed': '600',
    'Monthly payment': '100',
    'Interest rate': '0',
    'Payment day': '15',
  });
  await pressButton('Save');
  await pressButton(/^Payoff plan,/);
  await fillFields({ 'Extra each month': '100' });
  await pressButton('Save as a scenario');
  await pressButton(/^Van, .*Paid off on 15 Mar 2027$/);
  expect(await screen.findByLabelText('Owed today, £600.00')).toBeOnTheScreen();
  expect(store.data.debtEvents).toMatchObject([
    { amount: 10_000, repeatMonthly: true, scenarioId: store.data.scenarios[0].id },
  ]);
});
