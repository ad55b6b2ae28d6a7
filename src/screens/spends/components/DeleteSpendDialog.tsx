import { useTranslation } from 'react-i18next';
import { DeleteDialog } from '../../../components/overlays/DeleteDialog';
import { deleteRecords } from '../../../domain/edits/deleteRecords';
import type { Spend } from '../../../domain/records';
import { isSpendInBalance } from '../../../domain/spendBalance';
import { useAppSelector } from '../../../state/hooks';
import { usePlanEditor } from '../../shared/usePlanEditor';

interface DeleteSpendDialogProps {
  spend: Spend;
  onDeleted(): void;
  onCancel(): void;
}

export function DeleteSpendDialog({ spend, onDeleted, onCancel }: DeleteSpendDialogProps) {
  const { t } = useTranslation();
  const applyEdit = usePlanEditor();
  const isInBalance = useAppSelector((state) => isSpendInBalance(state.plan, spend));
  const values = { amount: spend.amount, date: spend.date };

  function deleteSpend() {
    const feedback = { message: t('spends.deleted'), isUndoable: true };
    if (applyEdit(deleteRecords([spend.id]), feedback)) onDeleted();
  }

  return (
    <DeleteDialog
      title={t('spends.deleteTitle')}
      message={t(isInBalance ? 'spends.deleteIncludedMessage' : 'spends.deleteMessage', values)}
      onDelete={deleteSpend}
      onCancel={onCancel}
    />
  );
}
