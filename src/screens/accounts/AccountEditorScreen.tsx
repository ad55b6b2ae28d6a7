import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedField } from '../../components/forms/choiceFields';
import { EditorScreen, useCloseEditor } from '../../components/forms/EditorScreen';
import { TextField } from '../../components/forms/TextField';
import { useInputValue } from '../../components/forms/useField';
import { Card } from '../../components/ui/Card';
import type { PlanEdit } from '../../domain/plan';
import { ACCOUNT_TYPES, type Account } from '../../domain/records';
import { saveAccount } from '../../engine/edits/saveAccount';
import { createId } from '../../state/createId';
import { useReviewAnswers } from '../checkIn/useReviewAnswers';
import type { ScreenProps } from '../routes';
import { useEditedRecord } from '../shared/useEditedRecord';
import { usePlanEditor } from '../shared/usePlanEditor';
import { AccountOptionsCard } from './components/AccountOptionsCard';
import { BalanceFields } from './components/BalanceFields';
import { DeleteAccountDialog } from './components/DeleteAccountDialog';
import { useAccountForm } from './useAccountForm';

export function AccountEditorScreen({ route }: ScreenProps<'AccountEditor'>) {
  const { t } = useTranslation();
  const { id, existing } = useEditedRecord('accounts', route.params.accountId);
  const form = useAccountForm(id, existing);
  const answerState = useReviewAnswers();
  const [isDeleting, setIsDeleting] = useState(false);
  const type = useInputValue(form, 'type') ?? 'current';
  const applyEdit = usePlanEditor();
  const closeEditor = useCloseEditor(form);

  function handleSave(account: Account) {
    const edit = saveAccount(account, answerState.answers, createId);
    if (applyEdit(edit, { message: t('accounts.editor.saved') })) closeEditor();
  }

  function handleDelete(edit: PlanEdit) {
    setIsDeleting(false);
    if (applyEdit(edit, { message: t('accounts.delete.deleted'), isUndoable: true })) closeEditor();
  }

  return (
    <EditorScreen
      title={t(existing ? 'accounts.editor.editTitle' : 'accounts.editor.newTitle')}
      action={
        existing && {
          icon: 'trash-outline',
          label: t('accounts.delete.action'),
          onPress: () => setIsDeleting(true),
        }
      }
      form={form}
      onSave={handleSave}
    >
      <SegmentedField
        form={form}
        name="type"
        label={t('accounts.editor.type')}
        options={ACCOUNT_TYPES.map((value) => ({ value, label: t(`accounts.types.${value}`) }))}
      />
      <Card>
        <TextField
          form={form}
          name="name"
          label={t('common.name')}
          placeholder={t(`accounts.editor.namePlaceholder.${type}`)}
        />
        <BalanceFields form={form} isCredit={type === 'credit'} {...answerState} />
      </Card>
      <AccountOptionsCard
        form={form}
        isCredit={type === 'credit'}
        canArchive={existing !== undefined}
      />
      {existing && isDeleting && (
        <DeleteAccountDialog
          account={existing}
          onDelete={handleDelete}
          onCancel={() => setIsDeleting(false)}
        />
      )}
    </EditorScreen>
  );
}
