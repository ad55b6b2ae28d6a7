import fc from 'fast-check';
import { planArbitrary } from '../../test/arbitraries/plans';
import { TODAY } from '../../test/builders';
import { COLLECTION_NAMES } from '../domain/collections';
import { projectPlan } from './projectPlan';

function mapCollections(plan, transform) {
  const collections = COLLECTION_NAMES.map((name) => [name, transform(plan[name])]);
  return { ...plan, ...Object.fromEntries(collections) };
}

/** Serialises every balance of a projection, by account or debt id. */
function serialiseBalancesById({ combined, accounts, debts }) {
  const serialise = ({ worst, expected, best }) => [worst, expected, best].join(';');
  return Object.fromEntries([
    ['combined', serialise(combined)],
    ...accounts.map((series) => [series.account.id, serialise(series)]),
    ...debts.map(({ debt, balances }) => [debt.id, balances.join()]),
  ]);
}

it('gives the same baseline with and without the records of scenarios', () => {
  fc.assert(
    fc.property(planArbitrary, (plan) => {
      const baselineOnly = mapCollections(plan, (records) =>
        records.filter((record) => record.scenarioId === undefined),
      );
      const expected = serialiseBalancesById(projectPlan(baselineOnly, TODAY));
      plan.scenarios.forEach(({ id }) => projectPlan(plan, TODAY, id));
      expect(serialiseBalancesById(projectPlan(plan, TODAY))).toEqual(expected);
    }),
  );
});

it('does not depend on the order of records', () => {
  fc.assert(
    fc.property(planArbitrary, (plan) => {
      const reversed = mapCollections(plan, (records) => [...records].reverse());
      const scenarioId = plan.scenarios[0]?.id;
      expect(serialiseBalancesById(projectPlan(reversed, TODAY, scenarioId))).toEqual(
        serialiseBalancesById(projectPlan(plan, TODAY, scenarioId)),
      );
    }),
  );
});
