import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Money } from '../../domain/money';
import { TileGrid } from '../layout/TileGrid';
import { Text } from '../ui/Text';
import { MoneyField } from './MoneyField';
import type { FormFields } from './useEditorForm';

interface AmountRange {
  low?: Money;
  high?: Money;
}

export function AmountRangeFields<Input extends AmountRange>({
  form,
}: {
  form: FormFields<Input>;
}) {
  const { t } = useTranslation();
  const placeholder = t('common.form.optional');
  return (
    <View className="gap-1">
      <TileGrid>
        <MoneyField form={form} name="low" label={t('common.form.low')} placeholder={placeholder} />
        <MoneyField
          form={form}
          name="high"
          label={t('common.form.high')}
          placeholder={placeholder}
        />
      </TileGrid>
      <Text size={13} tone="secondary">
        {t('common.form.rangeHint')}
      </Text>
    </View>
  );
}
