import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { TextField } from './TextField';
import type { FormFields } from './useEditorForm';
import { Chip } from '../ui/Chip';

interface SuggestedNameFieldProps<Input> {
  form: FormFields<Input>;
  placeholder: string;
  suggestions: readonly string[];
}

/** A name field that offers one-tap suggestions if the form opened without a name. */
export function SuggestedNameField<Input extends { name: string }>(
  props: SuggestedNameFieldProps<Input>,
) {
  const { form, placeholder, suggestions } = props;
  const { t } = useTranslation();
  return (
    <View>
      <TextField form={form} name="name" label={t('common.name')} placeholder={placeholder} />
      {form.initialInput.name === undefined && suggestions.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          className="-mx-4 -mb-1.5"
          contentContainerClassName="gap-2 px-4"
        >
          {suggestions.map((name) => (
            <Chip key={name} label={name} onPress={() => form.setInput('name', name)} />
          ))}
        </ScrollView>
      )}
    </View>
  );
}
