import { weakMapMemoize } from '@reduxjs/toolkit';
import { findSafeToSpend, type SpendingBasis } from '../../engine/answers/safeToSpend';
import { findShortfallFix } from '../../engine/answers/shortfallFix';
import type { Breach } from '../../engine/views/balanceAlerts';
import type { RootState } from '../rootReducer';
import { selectForecastView, selectViewedProjection } from './forecastSelectors';
import { selectHorizon } from './viewSelectors';

const getSafeToSpend = weakMapMemoize(findSafeToSpend);
const getShortfallFix = weakMapMemoize(findShortfallFix);

export const selectSafeToSpend = (state: RootState, basis: SpendingBasis = 'expected') =>
  getSafeToSpend(selectForecastView(state), selectHorizon(state), basis);

export const selectShortfallFix = (state: RootState, accountId: string, breach: Breach) =>
  getShortfallFix(selectViewedProjection(state), accountId, breach, selectHorizon(state));
