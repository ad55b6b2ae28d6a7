import type { TFunction } from 'i18next';
import { findById } from '../../domain/plan';
import type { Scenario } from '../../domain/records';
import { useAppSelector } from '../../state/hooks';

export function getScenarioName(t: TFunction, scenario: Scenario | undefined): string {
  return scenario?.name ?? t('common.baseline');
}

/** Returns undefined for the baseline. */
export function useScenarioName(scenarioId: string | undefined): string | undefined {
  return useAppSelector((state) => findById(state.plan.scenarios, scenarioId)?.name);
}
