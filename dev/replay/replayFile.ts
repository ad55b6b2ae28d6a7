import { resolve } from 'node:path';
import { exportPlan } from '../../src/csv/exportPlan';
import { findById } from '../../src/domain/plan';
import { projectPlan } from '../../src/engine/projectPlan';
import { formatForecast } from './formatForecast';
import { parseOptions } from './parseOptions';
import { readPlanFile } from './readPlanFile';
import { ReplayError } from './replayError';

/** Runs the replay command. A relative file path in `args` is resolved from `workingDirectory`. */
export function replayFile(args: string[], workingDirectory: string) {
  try {
    const { path, today, scenarioId, printsExport, answers } = parseOptions(args);
    const { plan, warning } = readPlanFile(resolve(workingDirectory, path), answers);
    if (scenarioId !== undefined && !findById(plan.scenarios, scenarioId)) {
      throw new ReplayError(`Unknown scenario: ${scenarioId}`);
    }
    const stdout = printsExport
      ? exportPlan(plan)
      : formatForecast(projectPlan(plan, today, scenarioId));
    return { exitCode: 0, stdout, stderr: warning ? `${warning}\n` : '' };
  } catch (error) {
    if (!(error instanceof ReplayError)) throw error;
    return { exitCode: 1, stdout: '', stderr: `${error.message}\n` };
  }
}
