import fc from 'fast-check';
import { buildScenario } from '../../../test/builders';
import { scenarioPlanArbitrary } from '../../../test/arbitraries/scenarioPlans';
import { serialiseBalances } from '../../../test/support/figures';
import { createId } from '../../state/createId';
import { validateEdit } from '../validation/validateEdit';
import { deleteRecords } from './deleteRecords';
import { duplicateScenario } from './duplicateScenario';

function assertOnDuplicate(assertResult) {
  const property = fc.property(scenarioPlanArbitrary, (plan) => {
    const sourceId = plan.scenarios[0].id;
    const result = duplicateScenario(sourceId, buildScenario({ id: 'copy' }), createId)(plan);
    assertResult({ plan, sourceId, result });
  });
  fc.assert(property, { numRuns: 30 });
}

test('the copy has valid records with ids of their own', () => {
  assertOnDuplicate(({ plan, result }) => expect(validateEdit(plan, result)).toEqual([]));
});

test('the copy projects as its source did, even once the source is deleted', () => {
  assertOnDuplicate(({ plan, sourceId, result }) => {
    expect(serialiseBalances(deleteRecords([sourceId])(result), 'copy')).toEqual(
      serialiseBalances(plan, sourceId),
    );
  });
});

test('deleting the copy restores the plan', () => {
  assertOnDuplicate(({ plan, result }) => expect(deleteRecords(['copy'])(result)).toEqual(plan));
});
