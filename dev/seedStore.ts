import type { Plan } from '../src/domain/plan';
import type { Store } from '../src/services/store';

declare global {
  interface Window {
    /** A starting plan, which browser tests and benchmarks inject before the page loads. */
    seedPlan?: Plan;
  }
}

/** Saves `plan` if `store` is empty, so that later edits survive a reload. */
export async function seedStore(store: Store, plan: Plan): Promise<void> {
  if ((await store.load()).status !== 'empty') return;
  const collections = Object.keys(plan) as (keyof Plan)[];
  await Promise.all(collections.map((collection) => store.save(collection, plan[collection])));
}
