import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteDialog } from '../../../components/overlays/DeleteDialog';
import { Card } from '../../../components/ui/Card';
import { ValueRow } from '../../../components/ui/ValueRow';
import { deleteRecords } from '../../../domain/edits/deleteRecords';
import { duplicateScenario } from '../../../domain/edits/duplicateScenario';
import type { Scenario } from '../../../domain/records';
import { createId } from '../../../state/createId';
import { useAppSelector } from '../../../state/hooks';
import { selectToday } from '../../../state/selectors/planSelectors';
import { usePlanEditor } from '../../shared/usePlanEditor';
import { MergeDialog } from './MergeDialog';

export function ScenarioActions({ scenario, canMerge }: { scenario: Scenario; canMerge: boolean }) {
  const { id, name } = scenario;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const applyEdit = usePlanEditor();
  const today = useAppSelector(selectToday);
  const [dialog, setDialog] = useState<'merge' | 'delete'>();
  const closeDialog = () => setDialog(undefined);

  function openCopy() {
    const copy = { id: createId(), name: t('items.copyName', { name }), createdAt: today };
    const feedback = { message: t('scenarios.duplicated') };
    if (!applyEdit(duplicateScenario(id, copy, createId), feedback)) return;
    navigation.dispatch(StackActions.replace('ScenarioEditor', { scenarioId: copy.id }));
  }

  function deleteScenario() {
    closeDialog();
    applyEdit(deleteRecords([id]), { message: t('items.deleted', { name }), isUndoable: true });
  }

  return (
    <Card className="mt-3 gap-1 px-4 py-2">
      {canMerge && (
        <ValueRow
          icon="checkmark-done-outline"
          title={t('scenarios.merge.action')}
          onPress={() => setDialog('merge')}
        />
      )}
      <ValueRow icon="copy-outline" title={t('common.duplicate')} onPress={openCopy} />
      <ValueRow
        isDestructive
        icon="trash-outline"
        title={t('scenarios.delete.action')}
        onPress={() => setDialog('delete')}
      />
      {dialog === 'merge' && <MergeDialog scenario={scenario} onClose={closeDialog} />}
      {dialog === 'delete' && (
        <DeleteDialog
          title={t('scenarios.delete.title', { name })}
          message={t('scenarios.delete.message')}
          onDelete={deleteScenario}
          onCancel={closeDialog}
        />
      )}
    </Card>
  );
}
