import { saveSettings } from '../domain/edits/saveRecords';
import { EMPTY_PLAN, type Plan } from '../domain/plan';
import type { Settings } from '../domain/records';
import type { BadRow } from './badRow';
import {
  countChanges,
  sumChanges,
  type ChangeCounts,
  type CollectionChanges,
} from './preview/countChanges';
import { resolveRows } from './preview/resolveRows';
import type { FileRecords } from './reading/collectRecords';
import { scaleProgress, type Steps } from './steps';

export const IMPORT_MODES = ['merge', 'replace'] as const;
export type ImportMode = (typeof IMPORT_MODES)[number];

export interface ImportPreview {
  /** The plan that confirming the import stores. It satisfies every domain rule. */
  plan: Plan;
  counts: ChangeCounts & { skipped: number };
  changesByCollection: CollectionChanges[];
  changedSettings: (keyof Settings)[];
  /** In line order. */
  badRows: BadRow[];
}

/** Computes the result of importing `records` into `currentPlan`, without changing anything. */
export function* previewImport(
  records: FileRecords,
  currentPlan: Plan,
  mode: ImportMode,
): Steps<ImportPreview> {
  const { settings } = currentPlan;
  const basePlan = mode === 'merge' ? currentPlan : { ...EMPTY_PLAN, settings };
  const resolved = yield* scaleProgress(0, 0.7, resolveRows(records, basePlan));
  const plan = saveSettings(records.settings)(resolved.plan);
  const changes = yield* scaleProgress(0.7, 1, countChanges(currentPlan, plan, resolved.rowById));
  const settingNames = Object.keys(settings) as (keyof Settings)[];
  return {
    plan,
    counts: { ...sumChanges(changes), skipped: resolved.badRows.length },
    changesByCollection: changes,
    changedSettings: settingNames.filter((name) => plan.settings[name] !== settings[name]),
    badRows: resolved.badRows,
  };
}
