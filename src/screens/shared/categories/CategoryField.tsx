import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerField } from '../../../components/forms/choiceFields';
import type { FieldName } from '../../../components/forms/formSchema';
import type { FieldProps } from '../../../components/forms/useField';
import { useAppSelector } from '../../../state/hooks';
import { NewCategoryPanel } from './NewCategoryPanel';
import { useCategoryLookup } from './useCategoryLookup';

type CategoryFieldProps<Input> = Pick<FieldProps<Input>, 'form' | 'name' | 'hint'> & {
  /** Replaces "Uncategorised" as the label of no category. */
  emptyLabel?: string;
};

/** Picks a category id, or undefined for "Uncategorised", and can add a category. */
export function CategoryField<Input>({ emptyLabel, ...props }: CategoryFieldProps<Input>) {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const categories = useAppSelector((state) => state.plan.categories);
  const getCategory = useCategoryLookup();

  function selectAddedCategory(categoryId: string) {
    props.form.setInput(props.name, categoryId as Input[FieldName<Input>]);
    setIsAdding(false);
  }

  if (isAdding) {
    return (
      <NewCategoryPanel
        parentForm={props.form}
        onAdd={selectAddedCategory}
        onCancel={() => setIsAdding(false)}
      />
    );
  }
  const options = [undefined, ...categories.map((category) => category.id)].map((value) => {
    const { name, color } = getCategory(value);
    return { value, label: value === undefined ? (emptyLabel ?? name) : name, color };
  });
  return (
    <PickerField
      {...props}
      label={t('common.category')}
      options={options}
      action={{ label: t('categories.newTitle'), icon: 'add', onPress: () => setIsAdding(true) }}
    />
  );
}
