import { useTranslation } from 'react-i18next';
import { deleteRecords } from '../../../domain/edits/deleteRecords';
import { saveItemChange } from '../../../domain/edits/saveItemChange';
import { findById, type PlanEdit } from '../../../domain/plan';
import { useAppSelector } from '../../../state/hooks';
import { selectChangeableItems } from '../../../state/selectors/scenarioSelectors';
import { ChangeSheet, type InitialChange } from '../../items/changes/ChangeSheet';
import { usePlanEditor } from '../../shared/usePlanEditor';

interface ScenarioChangeSheetProps {
  /** A new change has no `itemId` yet. */
  change: InitialChange;
  onClose(): void;
}

/** Edits a pause or a new amount of a scenario, and saves it at once. */
export function ScenarioChangeSheet({ change, onClose }: ScenarioChangeSheetProps) {
  const { t } = useTranslation();
  const applyEdit = usePlanEditor();
  const item = useAppSelector((state) => findById(state.plan.items, change.itemId));
  const items = useAppSelector((state) => selectChangeableItems(state, change.scenarioId));

  function applyAndClose(edit: PlanEdit, message: string) {
    onClose();
    applyEdit(edit, { message, isUndoable: true });
  }

  const removeChange = () =>
    applyAndClose(deleteRecords([change.id]), t('scenarios.overrides.removed'));
  return (
    <ChangeSheet
      change={change}
      subtitle={item?.name}
      itemOptions={item ? undefined : items.map(({ id, name }) => ({ value: id, label: name }))}
      onSave={(saved) => applyAndClose(saveItemChange(saved), t('scenarios.overrides.saved'))}
      onRemove={item && removeChange}
      onClose={onClose}
    />
  );
}
