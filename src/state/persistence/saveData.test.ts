import { launchAppStore } from '../../../test/support/appStore';
import { buildItem, buildPlan } from '../../../test/builders';
import { createMemoryStore } from '../../../test/standIns/memoryStore';
import { deleteRecords } from '../../domain/edits/deleteRecords';
import { editPlan } from '../editPlan';
import { preferencesChanged } from '../slices/preferencesSlice';

test('an edit saves only the collections that it changed and the settings, in one tick', async () => {
  const store = createMemoryStore(buildPlan({ items: [buildItem()] }));
  const save = jest.spyOn(store, 'save');
  const { dispatch } = await launchAppStore({ store });
  dispatch(editPlan(deleteRecords(['account'])));
  expect(save.mock.calls).toEqual([
    ['accounts', []],
    ['items', []],
    ['settings', buildPlan().settings],
  ]);
});

test('a new install keeps the settings of its first region', async () => {
  const { dispatch, services } = await launchAppStore({
    store: createMemoryStore(),
    locale: 'en-US',
  });
  dispatch(preferencesChanged({ theme: 'dark' }));
  const { getState } = await launchAppStore({ ...services, locale: 'de-DE' });
  expect(getState().plan.settings).toMatchObject({ currency: '$', weekStart: 0 });
});

test.each(['corrupt', 'newerVersion'])(
  'nothing is saved while the status is %s',
  async (status) => {
    const store = { load: async () => ({ status }), save: jest.fn() };
    const { dispatch } = await launchAppStore({ store });
    dispatch(preferencesChanged({ theme: 'dark' }));
    expect(store.save).not.toHaveBeenCalled();
  },
);
