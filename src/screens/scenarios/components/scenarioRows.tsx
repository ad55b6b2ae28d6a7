import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ui/ListRow';
import type { Scenario } from '../../../domain/records';
import { countScenarioRecords } from '../../../domain/scenarioRecords';
import { useAppSelector } from '../../../state/hooks';
import { selectScenarioRecords } from '../../../state/selectors/scenarioSelectors';
import { selectViewedScenario } from '../../../state/selectors/viewSelectors';
import { useShowForecast } from '../useShowForecast';

function useSubtitle(scenario: Scenario | undefined, text: string): string {
  const { t } = useTranslation();
  const isViewed = useAppSelector(selectViewedScenario) === scenario;
  return isViewed ? `${text} · ${t('scenarios.inView')}` : text;
}

export function BaselineRow() {
  const { t } = useTranslation();
  const showForecast = useShowForecast();
  return (
    <ListRow
      icon="analytics-outline"
      title={t('common.baseline')}
      subtitle={useSubtitle(undefined, t('scenarios.baselineSubtitle'))}
      onPress={() => showForecast({ scenarioId: undefined })}
    />
  );
}

export function ScenarioRow({ scenario }: { scenario: Scenario }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = countScenarioRecords(
    useAppSelector((state) => selectScenarioRecords(state, scenario.id)),
  );
  return (
    <ListRow
      icon="git-branch-outline"
      tone="scenario"
      title={scenario.name}
      subtitle={useSubtitle(scenario, t('scenarios.changeCount', { count }))}
      onPress={() => navigation.navigate('ScenarioEditor', { scenarioId: scenario.id })}
    />
  );
}
