import { useTranslation } from 'react-i18next';
import { AmountRangeFields } from '../../../components/forms/AmountRangeFields';
import { PickerField } from '../../../components/forms/choiceFields';
import { DateField } from '../../../components/forms/DateField';
import { FoldingCard } from '../../../components/forms/FoldingCard';
import { IntegerField, RateField } from '../../../components/forms/numberFields';
import { useInputValue } from '../../../components/forms/useField';
import { WEEKEND_SHIFTS } from '../../../domain/records';
import { CategoryField } from '../../shared/categories/CategoryField';
import { END_RULES, hasTerms } from './itemInput';
import type { ItemForm } from './useItemForm';

const FOLDED_FIELDS = ['low', 'high', 'end', 'paymentCount', 'risePercent', 'riseFrom'] as const;

function EndFields({ form }: { form: ItemForm }) {
  const { t } = useTranslation();
  const endRule = useInputValue(form, 'endRule');
  return (
    <>
      <PickerField
        form={form}
        name="endRule"
        label={t('items.editor.endRule')}
        options={END_RULES.map((value) => ({ value, label: t(`items.editor.endRules.${value}`) }))}
      />
      {endRule === 'date' && <DateField form={form} name="end" label={t('items.editor.end')} />}
      {endRule === 'count' && (
        <IntegerField
          form={form}
          name="paymentCount"
          label={t('items.editor.paymentCount')}
          hint={t('items.editor.paymentCountHint')}
        />
      )}
    </>
  );
}

function RiseFields({ form }: { form: ItemForm }) {
  const { t } = useTranslation();
  const hasRise = useInputValue(form, 'risePercent') !== undefined;
  return (
    <>
      <RateField
        form={form}
        name="risePercent"
        label={t('items.editor.rise')}
        placeholder={t('common.form.optional')}
      />
      {hasRise && (
        <DateField
          form={form}
          name="riseFrom"
          label={t('items.editor.riseFrom')}
          hint={t('items.editor.riseFromHint')}
        />
      )}
    </>
  );
}

export function MoreOptionsCard({ form }: { form: ItemForm }) {
  const { t } = useTranslation();
  const repeat = useInputValue(form, 'repeat');
  const showsCategory = useInputValue(form, 'flow') !== 'transfer';
  const showsWeekend = repeat !== 'lastWorkingDay';
  const showsTerms = hasTerms({ ...form.initialInput, repeat });
  const summaryParts = [
    t('items.editor.moreSummary.range'),
    showsCategory && t('items.editor.moreSummary.category'),
    showsWeekend && t('items.editor.moreSummary.weekend'),
    showsTerms && t('items.editor.moreSummary.terms'),
  ];
  return (
    <FoldingCard
      form={form}
      fields={FOLDED_FIELDS}
      title={t('common.moreOptions')}
      summary={summaryParts.filter(Boolean).join(', ')}
    >
      <AmountRangeFields form={form} />
      {showsCategory && <CategoryField form={form} name="categoryId" />}
      {showsWeekend && (
        <PickerField
          form={form}
          name="weekendShift"
          label={t('items.editor.weekendShift')}
          options={[undefined, ...WEEKEND_SHIFTS].map((value) => ({
            value,
            label: t(`schedules.weekendShifts.${value ?? 'none'}`),
          }))}
        />
      )}
      {showsTerms && <EndFields form={form} />}
      {showsTerms && <RiseFields form={form} />}
    </FoldingCard>
  );
}
