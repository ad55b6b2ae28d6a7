import { useTranslation } from 'react-i18next';
import { DeleteDialog } from '../../../components/overlays/DeleteDialog';
import { isInDebtBalance } from '../../../domain/debts/debtBalance';
import { deleteRecords } from '../../../domain/edits/deleteRecords';
import type { Debt, DebtEvent } from '../../../domain/records';
import { useAppSelector } from '../../../state/hooks';
import { describeDebtEvent } from '../../shared/debts/describeDebtEvent';
import { usePlanEditor } from '../../shared/usePlanEditor';

interface DeleteEventDialogProps {
  debt: Debt;
  event: DebtEvent;
  onDeleted(): void;
  onClose(): void;
}

export function DeleteEventDialog({ debt, event, onDeleted, onClose }: DeleteEventDialogProps) {
  const { t } = useTranslation();
  const applyEdit = usePlanEditor();
  const isInBalance = useAppSelector(({ plan }) => isInDebtBalance(plan, debt, event));

  function deleteEvent() {
    onClose();
    const message = t('debtEventEditor.deleted', { type: t(`debts.events.types.${event.type}`) });
    if (applyEdit(deleteRecords([event.id]), { message, isUndoable: true })) onDeleted();
  }

  return (
    <DeleteDialog
      title={t('debtEventEditor.deleteTitle', { name: debt.name })}
      message={
        isInBalance ? t('debtEventEditor.deleteInBalance') : describeDebtEvent(t, event, debt)
      }
      onDelete={deleteEvent}
      onCancel={onClose}
    />
  );
}
