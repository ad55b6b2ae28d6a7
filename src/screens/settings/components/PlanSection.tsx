import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ValueRow } from '../../../components/ui/ValueRow';
import { useFormat } from '../../../i18n/format';
import { useAppSelector } from '../../../state/hooks';
import { selectPlan } from '../../../state/selectors/planSelectors';
import { SettingsCard } from './SettingsCard';

const ROWS = [
  { collection: 'accounts', route: 'Accounts', icon: 'wallet-outline' },
  { collection: 'categories', route: 'Categories', icon: 'pricetags-outline' },
  { collection: 'scenarios', route: 'Scenarios', icon: 'git-branch-outline' },
] as const;

export function PlanSection() {
  const { t } = useTranslation();
  const { formatCount } = useFormat();
  const navigation = useNavigation();
  const plan = useAppSelector(selectPlan);
  return (
    <SettingsCard title={t('settings.sections.plan')}>
      {ROWS.map(({ collection, route, icon }) => (
        <ValueRow
          key={collection}
          icon={icon}
          title={t(`settings.${collection}`)}
          value={formatCount(plan[collection].length)}
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </SettingsCard>
  );
}
