import { weakMapMemoize } from '@reduxjs/toolkit';
import { getCallouts } from '../../engine/views/callouts';
import { projectPlan } from '../../engine/projectPlan';
import { selectView } from '../../engine/views/view';
import type { RootState } from '../rootReducer';
import { selectHorizon, selectViewedAccount, selectViewedScenario } from './viewSelectors';

// Each cache is keyed weakly by its first argument, so a plan's projections are freed with it.
const getProjection = weakMapMemoize(projectPlan);
const getView = weakMapMemoize(selectView);
const getViewCallouts = weakMapMemoize(getCallouts);

/** Returns the one projection of the current plan and day. Undefined selects the baseline. */
export const selectProjection = (state: RootState, scenarioId: string | undefined) =>
  getProjection(state.plan, state.today, scenarioId);

export const selectViewedProjection = (state: RootState) =>
  selectProjection(state, selectViewedScenario(state)?.id);

/** Returns the viewed account, or the combined view, under `scenarioId`. */
export const selectScenarioView = (state: RootState, scenarioId: string | undefined) =>
  getView(selectProjection(state, scenarioId), selectViewedAccount(state)?.id);

export const selectForecastView = (state: RootState) =>
  selectScenarioView(state, selectViewedScenario(state)?.id);

export const selectCallouts = (state: RootState) =>
  getViewCallouts(selectForecastView(state), selectHorizon(state));
