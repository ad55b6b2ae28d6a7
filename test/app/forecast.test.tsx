import { fireEvent, screen } from '@testing-library/react-native';
import { buildItem, buildPlan } from '../builders';
import { pressButton, renderApp } from './renderApp';

const plan = buildPlan({ items: [buildItem()] });

test('the chart labels the low point once it has a width', async () => {
  await renderApp({ plan });
  const chart = await screen.findByRole('img', { name: /^Balance forecast/ });
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 326 } } });
  expect(screen.getByText('Low £400.00', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a day of the Calendar opens with its postings', async () => {
  await renderApp({ plan });
  await pressButton('See all');
  await pressButton('Next month');
  await pressButton(/^Monday,? 1 February 2027/);
  expect(await screen.findByLabelText('Rent, −£200.00')).toBeOnTheScreen();
});

test('dismissing the checklist is stored', async () => {
  const { store } = await renderApp({ plan });
  await pressButton('Dismiss the checklist');
  expect(store.data.preferences.isChecklistDismissed).toBe(true);
});

test('the checklist omits British bills in another region', async () => {
  await renderApp({ plan, locale: 'en-US' });
  await screen.findByRole('button', { name: 'Dismiss the checklist' });
  expect(screen.queryByRole('button', { name: 'Add Council tax' })).toBeNull();
});
