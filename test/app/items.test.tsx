import { buildItem, buildPlan } from '../builders';
import { fillFields, openTab, pressButton, renderApp } from './renderApp';

test('a new bill is written to the store with its pause', async () => {
  const { store } = await renderApp({ plan: buildPlan() });
  await openTab('Items');
  await pressButton('Add pay or a bill');
  await fillFields({ Name: 'Rent', Amount: '950' });
  await pressButton('Pause');
  await pressButton('Done');
  await pressButton('Save');
  expect(store.data.items).toMatchObject([
    { name: 'Rent', expected: 950_00, scheduleUnit: 'month' },
  ]);
  expect(store.data.itemChanges).toMatchObject([{ type: 'pause', itemId: store.data.items[0].id }]);
});

test('a scenario that replaces an income becomes the plan', async () => {
  const { store } = await renderApp({
    plan: buildPlan({ items: [buildItem({ direction: 'in' })] }),
  });
  await pressButton('What if');
  await pressButton('New scenario');
  await pressButton('New job');
  await pressButton('Create');
  await pressButton('Replace an income');
  await fillFields({ 'Each payday': '500' });
  await pressButton('Save');
  await pressButton('Make this my plan');
  await pressButton('Make it my plan');
  expect(store.data).toMatchObject({
    scenarios: [],
    items: [{ expected: 200_00 }, { expected: 500_00 }],
    itemChanges: [{ itemId: 'item', type: 'pause' }],
  });
});
