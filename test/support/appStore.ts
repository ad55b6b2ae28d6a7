import { loadData } from '../../src/state/persistence/loadData';
import { createAppStore } from '../../src/state/store';
import { buildPlan } from '../builders';
import { createMemoryFiles } from '../standIns/memoryFiles';
import { createMemorySecrets } from '../standIns/memorySecrets';
import { createMemoryStore } from '../standIns/memoryStore';

/** Loads the app's state without rendering. Passing the returned `services` again is a restart. */
export async function launchAppStore(overrides = {}) {
  const clock = { time: Date.UTC(2027, 0, 7, 12), getTime: () => clock.time };
  const services = {
    store: createMemoryStore(buildPlan()),
    secrets: createMemorySecrets(),
    files: createMemoryFiles(),
    clock,
    locale: 'en-GB',
    ...overrides,
  };
  const { dispatch, getState } = createAppStore(services);
  await dispatch(loadData());
  return { dispatch, getState, services };
}
