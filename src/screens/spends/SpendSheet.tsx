import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../components/forms/DateField';
import { FormSheet } from '../../components/forms/FormSheet';
import { MoneyField } from '../../components/forms/MoneyField';
import { TextField } from '../../components/forms/TextField';
import { TileGrid } from '../../components/layout/TileGrid';
import { IconButton } from '../../components/ui/IconButton';
import { saveSpend } from '../../domain/edits/saveSpend';
import type { Spend } from '../../domain/records';
import { createId } from '../../state/createId';
import { useAppStore } from '../../state/hooks';
import { useEditedRecord } from '../shared/useEditedRecord';
import { usePlanEditor } from '../shared/usePlanEditor';
import { BalanceInclusionField } from './components/BalanceInclusionField';
import { DeleteSpendDialog } from './components/DeleteSpendDialog';
import { SpendDateNotice } from './components/SpendDateNotice';
import { SpendReferenceFields } from './components/SpendReferenceFields';
import { describeLoggedSpend } from './describeLoggedSpend';
import { useSpendForm, type SpendInput } from './useSpendForm';

/** `spendId` edits a spend. Without it the sheet logs a new one, in `budgetId` if that is given. */
export interface SpendSheetTarget {
  spendId?: string;
  budgetId?: string;
}

interface SpendSheetProps extends SpendSheetTarget {
  onSaved?(spend: Spend): void;
  onClose(): void;
}

export function SpendSheet({ spendId, budgetId, onSaved, onClose }: SpendSheetProps) {
  const { t } = useTranslation();
  const store = useAppStore();
  const applyEdit = usePlanEditor();
  const { id, existing } = useEditedRecord('spends', spendId);
  const form = useSpendForm(id, existing, budgetId);
  const [isDeleting, setIsDeleting] = useState(false);

  function saveInput({ isSettled, ...spend }: SpendInput) {
    const { plan, today } = store.getState();
    const message = existing ? t('spends.saved') : describeLoggedSpend(t, plan, today, spend);
    if (!applyEdit(saveSpend(spend, isSettled, createId), { message, isUndoable: true })) return;
    onSaved?.(spend);
    onClose();
  }

  if (existing && isDeleting) {
    return (
      <DeleteSpendDialog
        spend={existing}
        onDeleted={onClose}
        onCancel={() => setIsDeleting(false)}
      />
    );
  }
  return (
    <FormSheet
      title={t(existing ? 'spends.editTitle' : 'spends.log')}
      form={form}
      onSave={saveInput}
      onClose={onClose}
      headerActions={
        existing && (
          <IconButton
            icon="trash-outline"
            tone="negative"
            label={t('spends.delete')}
            onPress={() => setIsDeleting(true)}
          />
        )
      }
    >
      <TileGrid>
        <MoneyField form={form} name="amount" label={t('common.amount')} autoFocus={!existing} />
        <TextField
          form={form}
          name="note"
          label={t('common.note')}
          placeholder={t('common.form.optional')}
        />
      </TileGrid>
      <SpendReferenceFields form={form} isNew={!existing} />
      <DateField form={form} name="date" label={t('common.date')} />
      <SpendDateNotice form={form} isNew={!existing} onNavigate={onClose} />
      <BalanceInclusionField form={form} storedSpend={existing} />
    </FormSheet>
  );
}
