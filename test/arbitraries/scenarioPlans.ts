import fc from 'fast-check';
import { planArbitrary } from './plans';
import { TODAY } from '../builders';

/** Days on a coarse grid make ties, nested ranges and rises inside a range common. */
const GRID_OFFSET = fc.integer({ min: 0, max: 8 }).map((step) => step * 120);

function pickOverlappingChange(plan) {
  return fc
    .record({
      itemId: fc.constantFrom(...plan.items.slice(0, 2).map(({ id }) => id)),
      scenarioId: fc.constantFrom(undefined, ...plan.scenarios.map(({ id }) => id)),
      amount: fc.integer({ min: 0, max: 200_000 }),
      from: GRID_OFFSET.map((offset) => TODAY - 120 + offset),
      dayCount: fc.option(GRID_OFFSET, { nil: undefined, freq: 3 }),
    })
    .map(({ dayCount, ...change }) => ({
      ...change,
      type: 'amount',
      until: dayCount === undefined ? undefined : change.from + dayCount,
    }));
}

/** Plans with at least one scenario, and many overlapping amount changes on two rising items. */
export const scenarioPlanArbitrary = planArbitrary
  .filter((plan) => plan.scenarios.length > 0)
  .chain((plan) =>
    fc.array(pickOverlappingChange(plan), { maxLength: 14, size: 'max' }).map((changes) => ({
      ...plan,
      items: plan.items.map((item, index) =>
        index < 2 ? { risePercent: '3.7', riseFrom: TODAY + 50, ...item } : item,
      ),
      itemChanges: plan.itemChanges.concat(
        changes.map((change, index) => ({ ...change, id: `overlapping-${index}` })),
      ),
    })),
  );
