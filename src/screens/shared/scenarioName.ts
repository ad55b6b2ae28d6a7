import type { TFunction } from 'i18next';
import type { Scenario } from '../../domain/records';

export function getScenarioName(t: TFunction, scenario: Scenario | undefined): string {
  return scenario?.name ?? t('common.baseline');
}
