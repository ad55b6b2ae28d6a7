import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedField } from '../../components/forms/choiceFields';
import { EditorScreen, useCloseEditor } from '../../components/forms/EditorScreen';
import { useInputValue } from '../../components/forms/useField';
import { Deferred } from '../../components/layout/Deferred';
import { Card } from '../../components/ui/Card';
import { rewritesPastAmounts } from '../../engine/items/deferAmount';
import { saveItemDraft, type ItemDraft } from '../../engine/items/itemDraft';
import { createId } from '../../state/createId';
import { useAppSelector } from '../../state/hooks';
import { selectHasScenarios, selectToday } from '../../state/selectors/planSelectors';
import type { ScreenProps } from '../routes';
import { ITEM_FLOW_STYLES, ITEM_FLOWS } from '../shared/items/itemFlow';
import { useScenarioName } from '../shared/scenarioName';
import { useEditedRecord } from '../shared/useEditedRecord';
import { usePlanEditor } from '../shared/usePlanEditor';
import { AccountFields, MissingAccountNotice } from './editor/AccountFields';
import { AmountField } from './editor/AmountField';
import { AmountScopeSheet } from './editor/AmountScopeSheet';
import { ChangesCard } from './editor/ChangesCard';
import { ItemActions, type ItemOverlay } from './editor/ItemActions';
import { LivePreview } from './editor/LivePreview';
import { MoreOptionsCard } from './editor/MoreOptionsCard';
import { NameField } from './editor/NameField';
import { ScheduleFields } from './editor/ScheduleFields';
import { ScopeNotice } from './editor/ScopeNotice';
import { useItemForm } from './editor/useItemForm';

export function ItemEditorScreen({ navigation, route }: ScreenProps<'ItemEditor'>) {
  const { t } = useTranslation();
  const { id, existing } = useEditedRecord('items', route.params.itemId);
  const form = useItemForm(id, route.params);
  const today = useAppSelector(selectToday);
  const hasScenarios = useAppSelector(selectHasScenarios);
  const scopeName = useScenarioName(useInputValue(form, 'scenarioId')) ?? t('common.baseline');
  const applyEdit = usePlanEditor();
  const closeEditor = useCloseEditor(form);
  const [overlay, setOverlay] = useState<ItemOverlay>();
  const [repricedDraft, setRepricedDraft] = useState<ItemDraft>();

  function saveDraft(draft: ItemDraft): boolean {
    const message = t('items.saved', { name: draft.item.name });
    const isUndoable = existing !== undefined;
    return applyEdit(saveItemDraft(draft, createId), { message, isUndoable });
  }

  function saveAndClose(draft: ItemDraft) {
    setRepricedDraft(undefined);
    if (saveDraft(draft)) closeEditor();
  }

  function submitDraft(draft: ItemDraft) {
    if (existing && rewritesPastAmounts(existing, draft.item, today)) setRepricedDraft(draft);
    else saveAndClose(draft);
  }

  function saveAndAddAnother(draft: ItemDraft) {
    if (!saveDraft(draft)) return;
    const { kind, direction, accountId, scenarioId } = draft.item;
    form.markSaved();
    navigation.replace('ItemEditor', { initialFields: { kind, direction, accountId, scenarioId } });
  }

  const addAnother = {
    label: t('items.editor.saveAndAddAnother'),
    onPress: () => form.submitForm(saveAndAddAnother),
  };
  return (
    <EditorScreen
      title={t(existing ? 'items.editor.editTitle' : 'items.editor.newTitle')}
      subtitle={hasScenarios ? scopeName : undefined}
      action={
        existing && {
          icon: 'trash-outline',
          label: t('items.delete.action'),
          onPress: () => setOverlay('delete'),
        }
      }
      form={form}
      onSave={submitDraft}
      secondaryAction={existing ? undefined : addAnother}
    >
      <ScopeNotice form={form} isNew={!existing} />
      <SegmentedField
        form={form}
        name="flow"
        label={t('items.editor.flow')}
        options={ITEM_FLOWS.map((value) => ({
          value,
          label: t(`common.flow.${value}`),
          icon: ITEM_FLOW_STYLES[value].icon,
        }))}
      />
      <MissingAccountNotice form={form} />
      <Card>
        <NameField form={form} />
        <AmountField form={form} />
        <ScheduleFields form={form} />
        <AccountFields form={form} />
      </Card>
      <Deferred>
        <LivePreview form={form} />
        <MoreOptionsCard form={form} />
        <ChangesCard form={form} />
        {existing && (
          <ItemActions
            form={form}
            item={existing}
            overlay={overlay}
            onOverlayChange={setOverlay}
            onSave={submitDraft}
          />
        )}
      </Deferred>
      {existing && repricedDraft && (
        <AmountScopeSheet
          existing={existing}
          draft={repricedDraft}
          onSave={saveAndClose}
          onClose={() => setRepricedDraft(undefined)}
        />
      )}
    </EditorScreen>
  );
}
