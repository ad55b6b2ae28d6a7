import type { Plan } from '../domain/plan';
import { previewImport, type ImportMode, type ImportPreview } from './previewImport';
import { readCsv, type ReadResult } from './readCsv';
import type { Conventions } from './reading/parseCell';
import { scaleProgress, type Steps } from './steps';

export interface PreparedImport {
  status: 'ready';
  previews: Record<ImportMode, ImportPreview>;
  unknownColumns: readonly string[];
}

export type PrepareResult = Exclude<ReadResult, { status: 'read' }> | PreparedImport;

/** Reads `text` and previews it in both modes, so that switching between them takes no work. */
export function* prepareImport(
  text: string,
  plan: Plan,
  answers: Partial<Conventions> = {},
): Steps<PrepareResult> {
  const result = yield* scaleProgress(0, 0.8, readCsv(text, answers));
  if (result.status !== 'read') return result;
  const { contents } = result;
  const merge = yield* scaleProgress(0.8, 0.9, previewImport(contents, plan, 'merge'));
  const replace = yield* scaleProgress(0.9, 1, previewImport(contents, plan, 'replace'));
  return { status: 'ready', previews: { merge, replace }, unknownColumns: contents.unknownColumns };
}
