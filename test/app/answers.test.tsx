import { screen } from '@testing-library/react-native';
import { buildAccount, buildOneOff, buildPlan } from '../builders';
import { buildSavings } from '../support/figures';
import { fillFields, pressButton, renderApp } from './renderApp';

test('the offered transfer removes a shortfall', async () => {
  const accounts = [buildAccount(), buildSavings({ name: 'Rainy day' })];
  await renderApp({ plan: buildPlan({ accounts, items: [buildOneOff({ expected: '1104.40' })] }) });

  await pressButton('Move £104.40 from Rainy day by 1 Feb');
  await pressButton('Add to my plan');

  expect(await screen.findByLabelText(/^First day below zero, None/)).toBeOnTheScreen();
});

test('a saved purchase lowers what is safe to spend', async () => {
  await renderApp({ plan: buildPlan() });

  await pressButton('Can I afford it?');
  await fillFields({ Amount: '250' });
  await pressButton('Add to my plan');

  expect(await screen.findByLabelText(/^Safe to spend, £750.00/)).toBeOnTheScreen();
});
