import { createSelector } from '@reduxjs/toolkit';
import { findById } from '../../domain/plan';
import type { Scenario } from '../../domain/records';
import type { ForecastView } from '../../engine/views/view';
import type { RootState } from '../rootReducer';
import { selectForecastView, selectScenarioView } from './forecastSelectors';
import { selectHasScenarios } from './planSelectors';
import { selectViewedScenario } from './viewSelectors';

export interface ScenarioView {
  /** Undefined for the baseline. */
  scenario: Scenario | undefined;
  view: ForecastView;
}

export interface Comparison {
  viewed: ScenarioView;
  compared: ScenarioView;
}

/** Returns the chosen second scenario, or another one while the chosen one is in view. */
function selectComparedScenario(state: RootState): Scenario | undefined {
  const viewed = selectViewedScenario(state);
  const chosen = findById(state.plan.scenarios, state.view.comparedScenarioId);
  if (chosen !== viewed) return chosen;
  return viewed ? undefined : state.plan.scenarios[0];
}

function selectComparedView(state: RootState): ForecastView | undefined {
  if (!state.view.isComparing || !selectHasScenarios(state)) return undefined;
  return selectScenarioView(state, selectComparedScenario(state)?.id);
}

/** Returns two different scenarios, or undefined while Compare is off. */
export const selectComparison = createSelector(
  [selectViewedScenario, selectForecastView, selectComparedScenario, selectComparedView],
  (scenario, view, comparedScenario, comparedView): Comparison | undefined =>
    comparedView && {
      viewed: { scenario, view },
      compared: { scenario: comparedScenario, view: comparedView },
    },
);
