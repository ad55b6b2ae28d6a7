import { useTranslation } from 'react-i18next';
import { useInputValue } from '../../../components/forms/useField';
import { SuggestedNameField } from '../../../components/forms/SuggestedNameField';
import { useNameSuggestions } from '../../shared/items/useNameSuggestions';
import type { ItemForm } from './useItemForm';

const MAX_SUGGESTION_COUNT = 6;

export function NameField({ form }: { form: ItemForm }) {
  const { t } = useTranslation();
  const flow = useInputValue(form, 'flow') ?? 'expense';
  return (
    <SuggestedNameField
      form={form}
      placeholder={t(`items.editor.namePlaceholder.${flow}`)}
      suggestions={useNameSuggestions(flow).slice(0, MAX_SUGGESTION_COUNT)}
    />
  );
}
