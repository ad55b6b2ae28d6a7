import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TextField } from '../../../components/forms/TextField';
import { useEditorForm, type FormFields } from '../../../components/forms/useEditorForm';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { COLLECTIONS } from '../../../domain/collections';
import { validateFields } from '../../../domain/validation/validateRecord';
import { CategorySuggestions } from './CategorySuggestions';
import { useAddCategory } from './useAddCategory';

const MAX_SUGGESTION_COUNT = 6;

interface NewCategoryPanelProps {
  /** Submitting this form also adds a name that is typed but not yet added. */
  parentForm: Pick<FormFields<unknown>, 'submitListeners'>;
  onAdd(categoryId: string): void;
  onCancel(): void;
}

/** Adds a category in place, so that it needs no overlay of its own inside a sheet. */
export function NewCategoryPanel({ parentForm, onAdd, onCancel }: NewCategoryPanelProps) {
  const { t } = useTranslation();
  const addCategory = useAddCategory();
  const form = useEditorForm<{ name: string }>({
    inputTypes: { name: 'text' },
    initialInput: {},
    validateResult: (result) =>
      validateFields({ name: COLLECTIONS.categories.fields.name }, result),
  });

  function addNamedCategory(name: string) {
    const categoryId = addCategory(name);
    if (categoryId !== undefined) onAdd(categoryId);
  }

  const submitName = () => form.submitForm(({ name }) => addNamedCategory(name));

  useEffect(() => {
    function addPendingName() {
      const { name } = form.evaluateInput().result;
      if (name !== undefined) addNamedCategory(name);
    }
    parentForm.submitListeners.add(addPendingName);
    return () => void parentForm.submitListeners.delete(addPendingName);
  });

  return (
    <View className="gap-2">
      <TextField
        form={form}
        name="name"
        label={t('categories.newTitle')}
        placeholder={t('common.name')}
        onSubmitEditing={submitName}
        suffix={
          <View className="-mr-2.5 flex-row">
            <Button
              variant="text"
              label={t('common.add')}
              accessibilityLabel={t('categories.add')}
              onPress={submitName}
            />
            <IconButton icon="close" label={t('categories.cancelNew')} onPress={onCancel} />
          </View>
        }
      />
      <CategorySuggestions maxCount={MAX_SUGGESTION_COUNT} onSelect={addNamedCategory} />
    </View>
  );
}
