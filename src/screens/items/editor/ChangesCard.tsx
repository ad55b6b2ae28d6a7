import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useField, useInputValue } from '../../../components/forms/useField';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { upsertChange } from '../../../domain/edits/saveItemChange';
import { findById } from '../../../domain/plan';
import { ITEM_CHANGE_TYPES, type ItemChange } from '../../../domain/records';
import { createId } from '../../../state/createId';
import { useAppSelector } from '../../../state/hooks';
import { selectToday } from '../../../state/selectors/planSelectors';
import { selectViewedScenario } from '../../../state/selectors/viewSelectors';
import { useScenarioOptions } from '../../shared/useRecordOptions';
import { ChangeList } from '../changes/ChangeList';
import { ChangeSheet, type InitialChange } from '../changes/ChangeSheet';
import { CHANGE_STYLES } from '../changes/describeChange';
import type { ItemForm } from './useItemForm';

/** Edits the item's changes inside the form, so they are saved or discarded with it. */
export function ChangesCard({ form }: { form: ItemForm }) {
  const { t } = useTranslation();
  const [editedChange, setEditedChange] = useState<InitialChange>();
  const today = useAppSelector(selectToday);
  const viewedScenarioId = useAppSelector(selectViewedScenario)?.id;
  const scenarioOptions = useScenarioOptions();
  const isRepeating = useInputValue(form, 'repeat') !== 'once';
  const itemScenarioId = useInputValue(form, 'scenarioId');
  const field = useField(form, 'changes');
  const changes = field.value as ItemChange[];
  if (!isRepeating && changes.length === 0) return null;

  function addChange(type: ItemChange['type']) {
    const scenarioId = itemScenarioId ?? viewedScenarioId;
    setEditedChange({
      id: createId(),
      itemId: form.initialInput.id,
      type,
      from: today,
      scenarioId,
    });
  }

  function commitChanges(updated: ItemChange[]) {
    field.onChange(updated);
    setEditedChange(undefined);
  }

  function removeEditedChange() {
    commitChanges(changes.filter((change) => change.id !== editedChange?.id));
  }

  const canChooseScenario = itemScenarioId === undefined && scenarioOptions.length > 1;
  return (
    <Card title={t('items.changes.title')}>
      <ChangeList changes={changes} onEdit={setEditedChange} />
      <View className="flex-row flex-wrap gap-2">
        {ITEM_CHANGE_TYPES.map((type) => (
          <Button
            key={type}
            variant="tonal"
            className="grow"
            icon={CHANGE_STYLES[type].icon}
            label={t(`items.changes.${type}.title`)}
            onPress={() => addChange(type)}
          />
        ))}
        {editedChange && (
          <ChangeSheet
            change={editedChange}
            saveLabel={t('common.done')}
            scenarioOptions={canChooseScenario ? scenarioOptions : undefined}
            onSave={(change) => commitChanges(upsertChange(changes, change))}
            onRemove={findById(changes, editedChange.id) && removeEditedChange}
            onClose={() => setEditedChange(undefined)}
          />
        )}
      </View>
    </Card>
  );
}
