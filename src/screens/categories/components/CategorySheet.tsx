import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../../components/forms/FormSheet';
import { TextField } from '../../../components/forms/TextField';
import { useEditorForm } from '../../../components/forms/useEditorForm';
import { DeleteDialog } from '../../../components/overlays/DeleteDialog';
import { IconButton } from '../../../components/ui/IconButton';
import { deleteRecords } from '../../../domain/edits/deleteRecords';
import { saveRecord } from '../../../domain/edits/saveRecords';
import type { Category } from '../../../domain/records';
import { validateEnteredCategory } from '../../../domain/validation/entryRules';
import { useAppSelector } from '../../../state/hooks';
import { getNextCategoryColor } from '../../shared/categories/categoryColors';
import { useEditedRecord } from '../../shared/useEditedRecord';
import { usePlanEditor } from '../../shared/usePlanEditor';
import { ColorField } from './ColorField';

/** Edits the category `categoryId`, or adds one without it. */
export function CategorySheet({ categoryId, onClose }: { categoryId?: string; onClose(): void }) {
  const { t } = useTranslation();
  const applyEdit = usePlanEditor();
  const categories = useAppSelector((state) => state.plan.categories);
  const { id, existing } = useEditedRecord('categories', categoryId);
  const [isDeleting, setIsDeleting] = useState(false);
  const form = useEditorForm<Category>({
    inputTypes: { name: 'text' },
    initialInput: existing ?? { id, colour: getNextCategoryColor(categories) },
    validateResult: (category) => validateEnteredCategory(category, categories),
  });

  function saveCategory(category: Category) {
    const feedback = { message: t('categories.saved') };
    if (applyEdit(saveRecord('categories', category), feedback)) onClose();
  }

  function deleteCategory() {
    const feedback = { message: t('categories.deleted'), isUndoable: true };
    if (applyEdit(deleteRecords([id]), feedback)) onClose();
  }

  if (existing && isDeleting) {
    return (
      <DeleteDialog
        title={t('common.deleteTitle', { name: existing.name })}
        message={t('categories.deleteMessage')}
        onDelete={deleteCategory}
        onCancel={() => setIsDeleting(false)}
      />
    );
  }
  return (
    <FormSheet
      title={t(existing ? 'categories.editTitle' : 'categories.newTitle')}
      headerActions={
        existing && (
          <IconButton
            icon="trash-outline"
            tone="negative"
            label={t('categories.delete')}
            onPress={() => setIsDeleting(true)}
          />
        )
      }
      form={form}
      onSave={saveCategory}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="name"
        label={t('common.name')}
        placeholder={t('categories.namePlaceholder')}
        autoFocus={!existing}
      />
      <ColorField form={form} />
    </FormSheet>
  );
}
