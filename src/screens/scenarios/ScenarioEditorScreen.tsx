import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScreenList } from '../../components/layout/screenContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { Notice } from '../../components/ui/Notice';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { saveRecord } from '../../domain/edits/saveRecords';
import { findById } from '../../domain/plan';
import type { Scenario } from '../../domain/records';
import { createId } from '../../state/createId';
import { useAppSelector } from '../../state/hooks';
import { selectToday } from '../../state/selectors/planSelectors';
import { selectScenarioRecords } from '../../state/selectors/scenarioSelectors';
import type { InitialChange } from '../items/changes/ChangeSheet';
import type { ScreenProps } from '../routes';
import { usePlanEditor } from '../shared/usePlanEditor';
import { AddOverrideCard } from './components/AddOverrideCard';
import { ForecastButtons } from './components/ForecastButtons';
import { AddedItemRow, DebtEventRow, ItemChangeRow } from './components/overrideRows';
import { ScenarioActions } from './components/ScenarioActions';
import { ScenarioChangeSheet } from './components/ScenarioChangeSheet';
import { ScenarioNameSheet } from './components/ScenarioNameSheet';
import { ScenarioSummary } from './components/ScenarioSummary';
import { listOverrides, type Override } from './listOverrides';

function ScenarioEditor({ scenario }: { scenario: Scenario }) {
  const scenarioId = scenario.id;
  const { t } = useTranslation();
  const applyEdit = usePlanEditor();
  const today = useAppSelector(selectToday);
  const overrides = listOverrides(
    useAppSelector((state) => selectScenarioRecords(state, scenarioId)),
  );
  const hasOverrides = overrides.length > 0;
  const [editedChange, setEditedChange] = useState<InitialChange>();
  const [isRenaming, setIsRenaming] = useState(false);

  function renameScenario(renamed: Scenario) {
    setIsRenaming(false);
    applyEdit(saveRecord('scenarios', renamed));
  }

  function renderOverride({ type, record }: Override) {
    if (type === 'item') return <AddedItemRow item={record} />;
    if (type === 'debtEvent') return <DebtEventRow event={record} />;
    return <ItemChangeRow change={record} onPress={() => setEditedChange(record)} />;
  }

  return (
    <StackScreen
      title={scenario.name}
      subtitle={t('common.scenario')}
      action={{
        icon: 'create-outline',
        label: t('scenarios.rename'),
        onPress: () => setIsRenaming(true),
      }}
      footer={hasOverrides && <ForecastButtons scenarioId={scenarioId} />}
    >
      <ScreenList
        data={overrides}
        keyExtractor={({ record }) => record.id}
        renderItem={({ item }) => renderOverride(item)}
        ListHeaderComponent={
          hasOverrides ? (
            <View className="gap-1">
              <ScenarioSummary scenarioId={scenarioId} />
              <SectionHeader title={t('scenarios.overrides.title')} />
            </View>
          ) : (
            <Notice tone="scenario" message={t('scenarios.overrides.empty')} />
          )
        }
        ListFooterComponent={
          <View className="mt-1">
            <AddOverrideCard
              scenarioId={scenarioId}
              onAddChange={(type) =>
                setEditedChange({ id: createId(), type, scenarioId, from: today })
              }
            />
            <ScenarioActions scenario={scenario} canMerge={hasOverrides} />
          </View>
        }
      />
      {editedChange && (
        <ScenarioChangeSheet change={editedChange} onClose={() => setEditedChange(undefined)} />
      )}
      {isRenaming && (
        <ScenarioNameSheet
          scenarioId={scenarioId}
          onSave={renameScenario}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </StackScreen>
  );
}

/** Closes itself once its scenario is deleted or merged into the baseline. */
export function ScenarioEditorScreen({ navigation, route }: ScreenProps<'ScenarioEditor'>) {
  const scenario = useAppSelector(({ plan }) => findById(plan.scenarios, route.params.scenarioId));
  const shouldClose = useIsFocused() && !scenario;
  useEffect(() => {
    if (shouldClose) navigation.goBack();
  }, [shouldClose, navigation]);
  return scenario ? <ScenarioEditor scenario={scenario} /> : null;
}
