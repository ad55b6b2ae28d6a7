import { useTranslation } from 'react-i18next';
import { SegmentedField, ToggleField } from '../../components/forms/choiceFields';
import { DateField } from '../../components/forms/DateField';
import { EditorScreen, useCloseEditor } from '../../components/forms/EditorScreen';
import { FoldingCard } from '../../components/forms/FoldingCard';
import { MoneyField } from '../../components/forms/MoneyField';
import { IntegerField, RateField } from '../../components/forms/numberFields';
import { TextField } from '../../components/forms/TextField';
import { useInputValue } from '../../components/forms/useField';
import { TileGrid } from '../../components/layout/TileGrid';
import { Card } from '../../components/ui/Card';
import { saveRecord } from '../../domain/edits/saveRecords';
import { ACCOUNT_TYPES, type Account } from '../../domain/records';
import type { ScreenProps } from '../routes';
import { useEditedRecord } from '../shared/useEditedRecord';
import { usePlanEditor } from '../shared/usePlanEditor';
import { useAccountForm } from './useAccountForm';

export function AccountEditorScreen({ route }: ScreenProps<'AccountEditor'>) {
  const { t } = useTranslation();
  const { id, existing } = useEditedRecord('accounts', route.params.accountId);
  const form = useAccountForm(id, existing);
  const isCredit = useInputValue(form, 'type') === 'credit';
  const applyEdit = usePlanEditor();
  const closeEditor = useCloseEditor(form);

  function saveAccount(account: Account) {
    const message = t('accounts.editor.saved');
    if (applyEdit(saveRecord('accounts', account), { message })) closeEditor();
  }

  return (
    <EditorScreen
      title={t(existing ? 'accounts.editor.editTitle' : 'accounts.editor.newTitle')}
      form={form}
      onSave={saveAccount}
    >
      <SegmentedField
        form={form}
        name="type"
        label={t('accounts.editor.type')}
        options={ACCOUNT_TYPES.map((type) => ({ value: type, label: t(`accounts.types.${type}`) }))}
      />
      <Card>
        <TextField
          form={form}
          name="name"
          label={t('common.name')}
          placeholder={t('accounts.editor.namePlaceholder')}
        />
        <MoneyField
          form={form}
          name="balance"
          label={t(isCredit ? 'accounts.editor.amountOwed' : 'accounts.editor.balance')}
          isSigned
        />
        <DateField form={form} name="balanceDate" label={t('accounts.editor.balanceDate')} />
      </Card>
      <FoldingCard
        form={form}
        fields={['overdraftLimit', 'overdraftApr', 'interestPostDay', 'target']}
        title={t('common.moreOptions')}
        summary={t('accounts.editor.moreSummary')}
      >
        <TileGrid>
          <MoneyField
            form={form}
            name="overdraftLimit"
            label={t('accounts.editor.overdraftLimit')}
          />
          <RateField form={form} name="overdraftApr" label={t('accounts.editor.overdraftApr')} />
        </TileGrid>
        <IntegerField
          form={form}
          name="interestPostDay"
          label={t('accounts.editor.interestPostDay')}
        />
        <MoneyField form={form} name="target" label={t('accounts.editor.target')} />
        <ToggleField
          form={form}
          name="includeInCombined"
          label={t('accounts.editor.includeInCombined')}
        />
      </FoldingCard>
    </EditorScreen>
  );
}
