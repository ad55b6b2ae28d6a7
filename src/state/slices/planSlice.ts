import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { EMPTY_PLAN, type Plan } from '../../domain/plan';
import { dataLoaded } from './storageSlice';

export const planReplaced = createAction<Plan>('plan/replaced');

/** A plain reducer, because Immer's drafting and freezing are slow on large collections. */
export function planReducer(plan: Plan = EMPTY_PLAN, action: UnknownAction): Plan {
  if (planReplaced.match(action)) return action.payload;
  if (!dataLoaded.match(action)) return plan;
  const { preferences, ...loadedPlan } = action.payload;
  return loadedPlan;
}
