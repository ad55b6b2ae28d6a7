import { screen } from '@testing-library/react-native';
import { buildPlan } from '../builders';
import { changeAppState, pressButton, renderApp } from './renderApp';

test('an open picker closes when the app becomes inactive', async () => {
  await renderApp({ plan: buildPlan() });
  await pressButton('Account, All accounts');
  await screen.findByRole('button', { name: 'Manage accounts' });

  await changeAppState('inactive');

  expect(screen.queryByRole('button', { name: 'Manage accounts' })).toBeNull();
});
