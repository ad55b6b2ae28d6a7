import type { ImportPreview } from '../previewImport';

/** Returns why `preview` cannot be confirmed. A file of only bad rows must not empty the plan. */
export function findObstacle({
  counts: { added, changed, unchanged, removed, skipped },
  changedSettings,
}: ImportPreview): 'noUsableRows' | 'noChanges' | undefined {
  if (skipped > 0 && added + changed + unchanged === 0) return 'noUsableRows';
  return added + changed + removed + changedSettings.length === 0 ? 'noChanges' : undefined;
}
