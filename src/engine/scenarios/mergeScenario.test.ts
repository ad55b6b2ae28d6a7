import fc from 'fast-check';
import {
  buildDebt,
  buildDebtEvent,
  buildItem,
  buildItemChange,
  buildPlan,
  buildScenario,
  parseDay,
} from '../../../test/builders';
import { scenarioPlanArbitrary } from '../../../test/arbitraries/scenarioPlans';
import { serialiseBalances } from '../../../test/support/figures';
import { findById } from '../../domain/plan';
import { validateEdit } from '../../domain/validation/validateEdit';
import { createId } from '../../state/createId';
import { mergeScenario } from './mergeScenario';

const mergeFirstScenario = (plan) => mergeScenario(plan.scenarios[0].id, createId)(plan);
const buildScenarioPlan = (records) =>
  buildPlan({ scenarios: [buildScenario()], items: [buildItem()], ...records });

const BASELINE_CHANGE = buildItemChange({
  id: 'baseline',
  type: 'amount',
  amount: '250.01',
  from: '2027-06-01',
});
const buildOverride = (fields = {}) =>
  buildItemChange({
    id: 'override',
    scenarioId: 'scenario',
    type: 'amount',
    amount: '100.00',
    ...fields,
  });

test('the baseline projects to the penny as the merged scenario did', () => {
  fc.assert(
    fc.property(scenarioPlanArbitrary, (plan) => {
      expect(serialiseBalances(mergeFirstScenario(plan))).toEqual(
        serialiseBalances(plan, plan.scenarios[0].id),
      );
    }),
  );
});

test('a merged plan is valid', () => {
  fc.assert(
    fc.property(scenarioPlanArbitrary, (plan) => {
      expect(validateEdit(plan, mergeFirstScenario(plan))).toEqual([]);
    }),
  );
});

test('a baseline change that is overridden for good is removed', () => {
  const merged = mergeFirstScenario(
    buildScenarioPlan({ itemChanges: [BASELINE_CHANGE, buildOverride()] }),
  );
  expect(merged.itemChanges).toEqual([buildOverride({ scenarioId: undefined })]);
});

describe('a baseline change that is overridden until 31 August', () => {
  const itemChanges = [BASELINE_CHANGE, buildOverride({ until: '2027-08-31' })];

  it('is trimmed to start on 1 September', () => {
    const merged = mergeFirstScenario(buildScenarioPlan({ itemChanges }));
    expect(findById(merged.itemChanges, 'baseline')).toEqual({
      ...BASELINE_CHANGE,
      from: parseDay('2027-09-01'),
    });
  });

  it('continues on a second item if trimming it would lose a rise', () => {
    const items = [buildItem({ risePercent: '3.3', riseFrom: '2027-07-01' })];
    expect(mergeFirstScenario(buildScenarioPlan({ items, itemChanges })).items).toMatchObject([
      { name: 'Rent', end: parseDay('2027-08-31') },
      { name: 'Rent', start: parseDay('2027-09-01') },
    ]);
  });
});

test("a scenario's credit limit replaces the baseline's of the same day", () => {
  const debtEvents = [
    buildDebtEvent({ id: 'z', type: 'limit_change' }),
    buildDebtEvent({ id: 'a', type: 'limit_change', scenarioId: 'scenario' }),
  ];
  const merged = mergeFirstScenario(buildScenarioPlan({ debts: [buildDebt()], debtEvents }));
  expect(merged.debtEvents.map(({ id }) => id)).toEqual(['a']);
});

test('other scenarios keep their own changes', () => {
  const other = buildScenario({ id: 'other' });
  const otherChange = buildItemChange({ scenarioId: 'other' });
  const plan = buildScenarioPlan({
    scenarios: [buildScenario(), other],
    itemChanges: [otherChange],
  });
  expect(mergeFirstScenario(plan)).toMatchObject({
    scenarios: [other],
    itemChanges: [otherChange],
  });
});
