import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Text } from '../ui/Text';
import type { FormFields } from './useEditorForm';

/** Tells the user, beside Save, why it did nothing: the invalid field may be off screen. */
export function FormErrorSummary<Input>({ form }: { form: FormFields<Input> }) {
  const { t } = useTranslation();
  const errors = Object.entries(useFormState({ control: form.control }).errors);
  if (errors.length === 0) return null;
  const isShownByField = errors.some(([field]) => form.mountedFields.has(field));
  return (
    <Text size={13} tone="negative" className="text-center">
      {isShownByField ? t('common.form.checkFields') : errors[0]?.[1]?.message}
    </Text>
  );
}
