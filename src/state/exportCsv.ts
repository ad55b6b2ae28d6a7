import { exportPlan } from '../csv/exportPlan';
import { formatIsoDay } from '../domain/day';
import type { AppThunk } from './rootReducer';
import { preferencesChanged } from './slices/preferencesSlice';

export type ExportMethod = 'saveFile' | 'shareFile';
export type ExportOutcome = 'exported' | 'cancelled' | 'failed';

/** Exports the plan in memory, so it also works while saving is failing. */
export function exportCsv(method: ExportMethod): AppThunk<Promise<ExportOutcome>> {
  return async (dispatch, getState, { files }) => {
    const { plan, today } = getState();
    try {
      const file = { name: `tideline-${formatIsoDay(today)}.csv`, text: exportPlan(plan) };
      if (!(await files[method](file))) return 'cancelled';
    } catch {
      return 'failed';
    }
    dispatch(preferencesChanged({ lastExportDate: today }));
    return 'exported';
  };
}
