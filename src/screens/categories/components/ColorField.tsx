import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import type { FormFields } from '../../../components/forms/useEditorForm';
import { useField } from '../../../components/forms/useField';
import { Icon } from '../../../components/ui/Icon';
import type { Category } from '../../../domain/records';
import { CATEGORY_COLORS } from '../../../theme/tokens';

export function ColorField({ form }: { form: FormFields<Category> }) {
  const { t } = useTranslation();
  const field = useField(form, 'colour');
  const label = t('categories.colour');
  return (
    <FieldFrame label={label}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap">
        {CATEGORY_COLORS.map((color) => {
          const isSelected = String(field.value).toUpperCase() === color;
          return (
            <Pressable
              key={color}
              role="radio"
              aria-label={t(`categories.colourNames.${color}`)}
              aria-checked={isSelected}
              onPress={() => field.onChange(color)}
              className="h-14 w-[16.6%] items-center justify-center active:opacity-70"
            >
              <View
                className={`h-11 w-11 items-center justify-center rounded-full border-primary ${isSelected ? 'border-2' : ''}`}
                style={{ backgroundColor: color }}
              >
                {isSelected && <Icon name="checkmark" size={24} tone="inverse" />}
              </View>
            </Pressable>
          );
        })}
      </View>
    </FieldFrame>
  );
}
