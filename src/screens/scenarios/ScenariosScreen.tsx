import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenList } from '../../components/layout/screenContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { saveRecord } from '../../domain/edits/saveRecords';
import type { Scenario } from '../../domain/records';
import { useAppSelector } from '../../state/hooks';
import type { ScreenProps } from '../routes';
import { usePlanEditor } from '../shared/usePlanEditor';
import { ScenarioNameSheet } from './components/ScenarioNameSheet';
import { BaselineRow, ScenarioRow } from './components/scenarioRows';

export function ScenariosScreen({ navigation }: ScreenProps<'Scenarios'>) {
  const { t } = useTranslation();
  const scenarios = useAppSelector((state) => state.plan.scenarios);
  const applyEdit = usePlanEditor();
  const [isCreating, setIsCreating] = useState(false);

  function createScenario(scenario: Scenario) {
    setIsCreating(false);
    if (!applyEdit(saveRecord('scenarios', scenario))) return;
    navigation.navigate('ScenarioEditor', { scenarioId: scenario.id });
  }

  return (
    <StackScreen
      title={t('scenarios.title')}
      subtitle={t('scenarios.subtitle')}
      footer={<Button icon="add" label={t('scenarios.add')} onPress={() => setIsCreating(true)} />}
    >
      <ScreenList
        data={scenarios}
        renderItem={({ item }) => <ScenarioRow scenario={item} />}
        ListHeaderComponent={BaselineRow}
        ListEmptyComponent={
          <EmptyState
            icon="git-branch-outline"
            tone="scenario"
            title={t('scenarios.emptyTitle')}
            message={t('scenarios.emptyMessage')}
          />
        }
      />
      {isCreating && (
        <ScenarioNameSheet onSave={createScenario} onClose={() => setIsCreating(false)} />
      )}
    </StackScreen>
  );
}
