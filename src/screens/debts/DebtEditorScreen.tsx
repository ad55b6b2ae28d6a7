import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedField } from '../../components/forms/choiceFields';
import { EditorScreen, useCloseEditor } from '../../components/forms/EditorScreen';
import { MoneyField } from '../../components/forms/MoneyField';
import { TextField } from '../../components/forms/TextField';
import { useInputValue } from '../../components/forms/useField';
import { DeleteDialog } from '../../components/overlays/DeleteDialog';
import { Card } from '../../components/ui/Card';
import { deleteRecords } from '../../domain/edits/deleteRecords';
import { DEBT_TYPES } from '../../domain/records';
import { useAppSelector } from '../../state/hooks';
import type { ScreenProps } from '../routes';
import { useEditedRecord } from '../shared/useEditedRecord';
import { usePlanEditor } from '../shared/usePlanEditor';
import { BalanceFields } from './editor/BalanceFields';
import { PaymentCard } from './editor/PaymentCard';
import { hasLimitField, useDebtForm } from './editor/useDebtForm';
import { useDebtSaving } from './editor/useDebtSaving';

export function DebtEditorScreen({ route, navigation }: ScreenProps<'DebtEditor'>) {
  const { t } = useTranslation();
  const { debtId, isNewBalance } = route.params;
  const { id, existing } = useEditedRecord('debts', debtId);
  const form = useDebtForm(id, existing, isNewBalance);
  const type = useInputValue(form, 'type') ?? 'loan';
  const hasLimitChanges = useAppSelector(({ plan }) =>
    plan.debtEvents.some((event) => event.debtId === id && event.type === 'limit_change'),
  );
  const applyEdit = usePlanEditor();
  const { startSaving, prompt } = useDebtSaving(useCloseEditor(form));
  const [isDeleting, setIsDeleting] = useState(false);

  function deleteDebt() {
    setIsDeleting(false);
    if (!applyEdit(deleteRecords([id]), { message: t('debtEditor.deleted'), isUndoable: true }))
      return;
    form.markSaved();
    const { routes, index } = navigation.getState();
    navigation.pop(routes[index - 1]?.name === 'DebtDetail' ? 2 : 1);
  }

  return (
    <EditorScreen
      title={t(existing ? 'debtEditor.editTitle' : 'debtEditor.newTitle')}
      action={
        existing && {
          icon: 'trash-outline',
          label: t('debtEditor.delete'),
          onPress: () => setIsDeleting(true),
        }
      }
      form={form}
      onSave={startSaving}
    >
      <SegmentedField
        form={form}
        name="type"
        label={t('debtEditor.type')}
        options={DEBT_TYPES.map((value) => ({ value, label: t(`debts.types.${value}`) }))}
      />
      <Card>
        <TextField
          form={form}
          name="name"
          label={t('common.name')}
          placeholder={t(`debtEditor.namePlaceholders.${type}`)}
        />
        <BalanceFields form={form} autoFocus={isNewBalance} />
        {hasLimitField(type, existing) && (
          <MoneyField
            form={form}
            name="limit"
            label={t('debtEditor.limit')}
            hint={hasLimitChanges ? t('debtEditor.limitHint') : undefined}
            placeholder={t('common.form.optional')}
          />
        )}
      </Card>
      <PaymentCard form={form} />
      {prompt}
      {isDeleting && existing && (
        <DeleteDialog
          title={t('common.deleteTitle', { name: existing.name })}
          message={t('debtEditor.deleteMessage')}
          onDelete={deleteDebt}
          onCancel={() => setIsDeleting(false)}
        />
      )}
    </EditorScreen>
  );
}
