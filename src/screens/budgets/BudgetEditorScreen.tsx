import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRangeFields } from '../../components/forms/AmountRangeFields';
import { DateField } from '../../components/forms/DateField';
import { EditorScreen, useCloseEditor } from '../../components/forms/EditorScreen';
import { FoldingCard } from '../../components/forms/FoldingCard';
import { MoneyField } from '../../components/forms/MoneyField';
import { DeleteDialog } from '../../components/overlays/DeleteDialog';
import { Card } from '../../components/ui/Card';
import { deleteRecords } from '../../domain/edits/deleteRecords';
import { saveBudget } from '../../domain/edits/saveBudget';
import type { Budget } from '../../domain/records';
import type { ScreenProps } from '../routes';
import { AccountField } from '../shared/AccountField';
import { useAddCategory } from '../shared/categories/useAddCategory';
import { useEditedRecord } from '../shared/useEditedRecord';
import { usePlanEditor } from '../shared/usePlanEditor';
import { BudgetCategoryField } from './components/BudgetCategoryField';
import { BudgetNameField } from './components/BudgetNameField';
import { BudgetPeriodField } from './components/BudgetPeriodField';
import { BudgetPreview } from './components/BudgetPreview';
import { useBudgetForm } from './useBudgetForm';

export function BudgetEditorScreen({ route, navigation }: ScreenProps<'BudgetEditor'>) {
  const { t } = useTranslation();
  const { id, existing } = useEditedRecord('budgets', route.params.budgetId);
  const form = useBudgetForm(id, existing);
  const applyEdit = usePlanEditor();
  const closeEditor = useCloseEditor(form);
  const [isDeleting, setIsDeleting] = useState(false);
  const addCategory = useAddCategory();
  // The default keeps a new household's Spending from being one "Uncategorised" slice.
  const [usesNameAsCategory, setUsesNameAsCategory] = useState(!existing);

  function saveInput(budget: Budget) {
    const categoryId =
      budget.categoryId ?? (usesNameAsCategory ? addCategory(budget.name) : undefined);
    const edit = saveBudget({ ...budget, categoryId });
    if (applyEdit(edit, { message: t('budgets.editor.saved') })) closeEditor();
  }

  function deleteBudget() {
    setIsDeleting(false);
    const feedback = { message: t('budgets.editor.deleted'), isUndoable: true };
    if (!applyEdit(deleteRecords([id]), feedback)) return;
    form.markSaved();
    navigation.popToTop();
  }

  return (
    <EditorScreen
      title={t(existing ? 'budgets.editor.editTitle' : 'budgets.editor.newTitle')}
      action={
        existing && {
          icon: 'trash-outline',
          label: t('budgets.editor.delete'),
          onPress: () => setIsDeleting(true),
        }
      }
      form={form}
      onSave={saveInput}
    >
      <BudgetPeriodField form={form} isNew={!existing} />
      <Card>
        <BudgetNameField form={form} />
        <MoneyField form={form} name="amount" label={t('common.amount')} />
        <BudgetCategoryField
          form={form}
          isNew={!existing}
          usesNameAsCategory={usesNameAsCategory}
          onToggleNameAsCategory={() => setUsesNameAsCategory(!usesNameAsCategory)}
        />
        <AccountField form={form} name="accountId" label={t('common.paidFrom')} />
        <DateField
          form={form}
          name="start"
          label={t('budgets.editor.start')}
          hint={t('budgets.editor.startHint')}
        />
        <BudgetPreview form={form} />
      </Card>
      <FoldingCard
        form={form}
        fields={['low', 'high']}
        title={t('common.moreOptions')}
        summary={t('budgets.editor.moreSummary')}
        isInitiallyOpen={(existing?.low ?? existing?.high) !== undefined}
      >
        <AmountRangeFields form={form} />
      </FoldingCard>
      {existing && isDeleting && (
        <DeleteDialog
          title={t('common.deleteTitle', { name: existing.name })}
          message={t('budgets.editor.deleteMessage')}
          onDelete={deleteBudget}
          onCancel={() => setIsDeleting(false)}
        />
      )}
    </EditorScreen>
  );
}
