import type { PlanEdit } from '../domain/plan';
import { validateEdit } from '../domain/validation/validateEdit';
import type { Violation } from '../domain/validation/violation';
import type { AppThunk } from './rootReducer';
import { planReplaced } from './slices/planSlice';

/**
 * Applies `edit`, or returns the first rule that its result would break. Refusing such an edit
 * guarantees that the next launch can load whatever was saved.
 */
export function editPlan(edit: PlanEdit): AppThunk<Violation | undefined> {
  return (dispatch, getState) => {
    const { plan } = getState();
    const editedPlan = edit(plan);
    const [violation] = validateEdit(plan, editedPlan);
    if (!violation) dispatch(planReplaced(editedPlan));
    return violation;
  };
}
