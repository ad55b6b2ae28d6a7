import { useTranslation } from 'react-i18next';
import type { Option } from '../../components/ui/option';
import { useAppSelector } from '../../state/hooks';

/** Lists the accounts that are not archived, and `selectedId` even if it is. */
export function useAccountOptions(selectedId?: string): Option<string>[] {
  const { t } = useTranslation();
  return useAppSelector((state) => state.plan.accounts)
    .filter(({ id, archived }) => !archived || id === selectedId)
    .map(({ id, name, archived }) => ({
      value: id,
      label: archived ? t('common.archivedName', { name }) : name,
    }));
}

/** Lists the baseline, whose value is undefined, and then each scenario. */
export function useScenarioOptions(): Option<string | undefined>[] {
  const { t } = useTranslation();
  const scenarios = useAppSelector((state) => state.plan.scenarios);
  return [
    { value: undefined, label: t('common.baseline') },
    ...scenarios.map(({ id, name }) => ({ value: id, label: name })),
  ];
}
