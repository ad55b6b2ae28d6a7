import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCloseEditor } from '../../../components/forms/EditorScreen';
import { DeleteDialog } from '../../../components/overlays/DeleteDialog';
import { Card } from '../../../components/ui/Card';
import { ValueRow } from '../../../components/ui/ValueRow';
import type { Day } from '../../../domain/day';
import { deleteRecords } from '../../../domain/edits/deleteRecords';
import type { Item } from '../../../domain/records';
import type { ItemDraft } from '../../../engine/items/itemDraft';
import { useAppSelector } from '../../../state/hooks';
import { selectToday } from '../../../state/selectors/planSelectors';
import { usePlanEditor } from '../../shared/usePlanEditor';
import { EndSheet } from './EndSheet';
import type { ItemForm } from './useItemForm';

export type ItemOverlay = 'end' | 'delete' | undefined;

interface ItemActionsProps {
  form: ItemForm;
  item: Item;
  overlay: ItemOverlay;
  onOverlayChange(overlay: ItemOverlay): void;
  onSave(draft: ItemDraft): void;
}

/** Duplicate, End and Delete, for a saved item. */
export function ItemActions({ form, item, overlay, onOverlayChange, onSave }: ItemActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const applyEdit = usePlanEditor();
  const closeEditor = useCloseEditor(form);
  const today = useAppSelector(selectToday);
  const closeOverlay = () => onOverlayChange(undefined);
  const canEnd = item.scheduleUnit !== undefined && (item.end ?? Infinity) > today;
  const baselineMessage = canEnd ? 'items.delete.repeating' : 'items.delete.other';

  // Ending goes through the form, so that its other edits are saved too.
  function endItem(end: Day) {
    closeOverlay();
    form.setInput('endRule', 'date');
    form.setInput('end', end);
    form.submitForm(onSave);
  }

  function deleteItem() {
    closeOverlay();
    const message = t('items.deleted', { name: item.name });
    if (applyEdit(deleteRecords([item.id]), { message, isUndoable: true })) closeEditor();
  }

  function openCopy() {
    navigation.dispatch(StackActions.replace('ItemEditor', { copiedItemId: item.id }));
  }

  return (
    <Card className="gap-1 px-4 py-2">
      <ValueRow icon="copy-outline" title={t('common.duplicate')} onPress={openCopy} />
      {canEnd && (
        <ValueRow
          icon="stop-circle-outline"
          title={t('items.end.action')}
          onPress={() => onOverlayChange('end')}
        />
      )}
      <ValueRow
        isDestructive
        icon="trash-outline"
        title={t('common.delete')}
        onPress={() => onOverlayChange('delete')}
      />
      {overlay === 'end' && <EndSheet item={item} onEnd={endItem} onClose={closeOverlay} />}
      {overlay === 'delete' && (
        <DeleteDialog
          title={t('common.deleteTitle', { name: item.name })}
          message={t(item.scenarioId === undefined ? baselineMessage : 'items.delete.scenario')}
          onDelete={deleteItem}
          onCancel={closeOverlay}
        />
      )}
    </Card>
  );
}
