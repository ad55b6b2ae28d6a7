import { useTranslation } from 'react-i18next';
import { getRegion } from '../../../domain/regionSettings';
import { useServices } from '../../../services/services';
import { useAppSelector } from '../../../state/hooks';
import type { ItemFlow } from './itemFlow';

/** Lists the common item names of `flow` for the phone's region that the plan does not use yet. */
export function useNameSuggestions(flow: ItemFlow): string[] {
  const { t } = useTranslation();
  const region = getRegion(useServices().locale);
  const items = useAppSelector((state) => state.plan.items);
  const usedNames = new Set(items.map((item) => item.name.toLowerCase()));
  const names: readonly string[] = t(`items.suggestions.${flow}`, { returnObjects: true });
  const excludedNames: readonly string[] =
    region === 'GB' ? [] : t('items.britishSuggestions', { returnObjects: true });
  return names.filter(
    (name) => !usedNames.has(name.toLowerCase()) && !excludedNames.includes(name),
  );
}
