import { buildItem, buildItemChange, buildPlan, TODAY } from '../../../test/builders';
import { listOverlappingOutflows } from './overlap';

function listOverlappingIds(overrides, itemChanges = []) {
  const plan = buildPlan({ items: [buildItem({ categoryId: 'food', ...overrides })], itemChanges });
  return listOverlappingOutflows(plan, 'food', TODAY).map((item) => item.id);
}

it('lists a recurring outflow of the category', () => {
  expect(listOverlappingIds({})).toEqual(['item']);
});

it.each([
  ['another category', { categoryId: 'home' }],
  ['income', { direction: 'in' }],
  ['a one-off', { kind: 'oneoff', scheduleUnit: undefined }],
  ['an item of a scenario', { scenarioId: 'scenario' }],
  ['an item that has ended', { start: '2026-01-01', end: '2026-12-31' }],
])('omits %s', (_, overrides) => {
  expect(listOverlappingIds(overrides)).toEqual([]);
});

it('omits an item that is paused indefinitely', () => {
  expect(listOverlappingIds({}, [buildItemChange()])).toEqual([]);
});
