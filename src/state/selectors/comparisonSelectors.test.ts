import { buildPlan, buildScenario, TODAY } from '../../../test/builders';
import { selectComparison } from './comparisonSelectors';

const SCENARIOS = [buildScenario({ id: 'job' }), buildScenario({ id: 'kitchen' })];

function buildState(view, scenarios = SCENARIOS) {
  return { plan: buildPlan({ scenarios }), today: TODAY, view: { isComparing: true, ...view } };
}

test.each([
  [{}, 'job'],
  [{ comparedScenarioId: 'kitchen' }, 'kitchen'],
  [{ comparedScenarioId: 'deleted' }, 'job'],
  [{ scenarioId: 'job' }, undefined],
  [{ scenarioId: 'job', comparedScenarioId: 'job' }, undefined],
])('the view %j is compared with the scenario %s', (view, expectedId) => {
  expect(selectComparison(buildState(view)).compared.scenario?.id).toBe(expectedId);
});

test('there is no comparison once the last scenario is deleted', () => {
  expect(selectComparison(buildState({}, []))).toBeUndefined();
});
