import { findById } from '../../domain/plan';
import { useAppSelector } from '../../state/hooks';

/** Returns undefined for the baseline. */
export function useScenarioName(scenarioId: string | undefined): string | undefined {
  return useAppSelector((state) => findById(state.plan.scenarios, scenarioId)?.name);
}
