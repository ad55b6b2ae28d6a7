import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { convertEffectiveRate } from '../../domain/effectiveRate';
import { parseTypedNumber } from '../../domain/numberText';
import { useFormat } from '../../i18n/format';
import { ChipGroup } from '../ui/ChipGroup';
import { Text } from '../ui/Text';
import { FieldFrame } from './FieldFrame';
import { InputBox } from './InputBox';
import { useField, type FieldProps } from './useField';

interface InterestRateFieldProps<Input> extends FieldProps<Input> {
  /** Banks call the effective annual rate EAR on borrowing and AER on savings. */
  effectiveName?: 'ear' | 'aer';
}

/** A yearly rate typed as nominal or effective. The form field always holds the nominal rate. */
export function InterestRateField<Input>(props: InterestRateFieldProps<Input>) {
  const { form, name, label, hint, effectiveName = 'ear' } = props;
  const { t } = useTranslation();
  const { decimalMark, formatDecimal } = useFormat();
  const field = useField(form, name);
  // Undefined while the rate is typed as nominal.
  const [effectiveText, setEffectiveText] = useState<string>();
  const isEffective = effectiveText !== undefined;
  const nominalText = String(field.value ?? '');
  const typedText = effectiveText ?? nominalText;

  /** Leaves text that is not a rate unchanged, so that the form reports it. */
  function convertToNominalText(text: string): string {
    const percent = parseTypedNumber(text, decimalMark);
    if (percent === undefined || percent.startsWith('-')) return text;
    return formatDecimal(convertEffectiveRate(percent));
  }

  function updateRate(text: string, isEffectiveRate: boolean) {
    setEffectiveText(isEffectiveRate ? text : undefined);
    field.onChange(isEffectiveRate ? convertToNominalText(text) : text);
  }

  const conversionHint = t('common.form.rate.conversion', { nominal: nominalText });
  return (
    <FieldFrame
      label={label}
      hint={typedText === nominalText ? hint : conversionHint}
      error={field.error}
    >
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <InputBox
            ref={field.ref}
            label={label}
            isInvalid={field.error !== undefined}
            inputMode="decimal"
            suffix={<Text tone="secondary">%</Text>}
            value={typedText}
            onChangeText={(text) => updateRate(text, isEffective)}
          />
        </View>
        <ChipGroup
          label={t('common.form.rate.basis', { label })}
          options={[
            {
              value: false,
              label: t(effectiveName === 'ear' ? 'common.form.rate.apr' : 'common.form.rate.gross'),
            },
            { value: true, label: t(`common.form.rate.${effectiveName}`) },
          ]}
          value={isEffective}
          onChange={(isEffectiveRate) => updateRate(typedText, isEffectiveRate)}
        />
      </View>
    </FieldFrame>
  );
}
