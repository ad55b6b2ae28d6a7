import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_CONTROL_FONT_SCALE } from '../../theme/tokens';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Text } from '../ui/Text';
import type { FormFields } from './useEditorForm';

/** Tells the user, beside Save, why it did nothing: the invalid field may be off screen. */
export function FormErrorSummary<Input>({ form }: { form: FormFields<Input> }) {
  const { t } = useTranslation();
  const formState = useFormState({ control: form.control });
  const errors = Object.entries(formState.errors);
  const firstMessage = errors[0]?.[1]?.message;
  useAnnouncement(firstMessage ?? '', firstMessage === undefined ? 0 : formState.submitCount);
  if (firstMessage === undefined) return null;
  const isShownByField = errors.some(([field]) => form.mountedFields.has(field));
  return (
    <Text
      size={13}
      tone="negative"
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      className="text-center"
    >
      {isShownByField ? t('common.form.checkFields') : firstMessage}
    </Text>
  );
}
