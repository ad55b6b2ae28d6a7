import { createSelector } from '@reduxjs/toolkit';
import { HORIZONS, type Horizon } from '../../domain/horizon';
import { isInScenario } from '../../domain/plan';
import { getScenarioRecords } from '../../domain/scenarioRecords';
import { getItemStatus } from '../../engine/items/itemStatus';
import { getScenarioOutcome } from '../../engine/scenarios/scenarioOutcome';
import type { RootState } from '../rootReducer';
import { selectProjection, selectScenarioView } from './forecastSelectors';
import { selectPlan } from './planSelectors';
import { selectHorizon } from './viewSelectors';

const MIN_SUMMARY_HORIZON = '1Y';

export const selectScenarioRecords = createSelector(
  [selectPlan, (_: RootState, scenarioId: string) => scenarioId],
  getScenarioRecords,
);

/** Returns the viewed horizon, or a year if it is shorter: a scenario often starts months ahead. */
export function selectSummaryHorizon(state: RootState): Horizon {
  const horizon = selectHorizon(state);
  const isShorter = HORIZONS.indexOf(horizon) < HORIZONS.indexOf(MIN_SUMMARY_HORIZON);
  return isShorter ? MIN_SUMMARY_HORIZON : horizon;
}

export const selectScenarioOutcome = createSelector(
  [selectScenarioView, selectSummaryHorizon],
  getScenarioOutcome,
);

/** Lists the items that still have a payment for the scenario to change. */
export const selectChangeableItems = createSelector([selectProjection], (projection) =>
  projection.plan.items.filter(
    (item) => isInScenario(item, projection.scenarioId) && getItemStatus(projection, item).next,
  ),
);

/** Lists the recurring incomes that the scenario has not already paused for good. */
export const selectReplaceableIncomes = createSelector(
  [selectProjection, selectChangeableItems],
  ({ changesByItem }, items) =>
    items.filter(
      ({ id, kind, direction }) =>
        kind === 'recurring' &&
        direction === 'in' &&
        !changesByItem.get(id)?.some(({ type, until }) => type === 'pause' && until === undefined),
    ),
);
