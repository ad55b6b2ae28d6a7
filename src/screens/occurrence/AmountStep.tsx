import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../components/forms/FormSheet';
import { MoneyField } from '../../components/forms/MoneyField';
import { useEditorForm } from '../../components/forms/useEditorForm';
import { COLLECTIONS } from '../../domain/collections';
import { overrideOccurrence } from '../../domain/edits/overrideOccurrence';
import { toMoney, type Money } from '../../domain/money';
import { validateFields } from '../../domain/validation/validateRecord';
import { createId } from '../../state/createId';
import type { OccurrenceStepProps } from './occurrenceStep';

export function AmountStep({
  posting,
  occurrenceKey,
  header,
  onApply,
  onClose,
}: OccurrenceStepProps) {
  const { t } = useTranslation();
  const form = useEditorForm<{ amount: Money }>({
    inputTypes: { amount: 'money' },
    initialInput: { amount: toMoney(Math.abs(posting.amount)) },
    validateResult: (result) =>
      validateFields({ amount: COLLECTIONS.items.fields.expected }, result),
  });
  return (
    <FormSheet
      {...header}
      form={form}
      onSave={({ amount }) =>
        onApply(overrideOccurrence(occurrenceKey, amount, createId), t('occurrence.changed'))
      }
      onClose={onClose}
    >
      <MoneyField form={form} name="amount" label={t('occurrence.newAmount')} />
    </FormSheet>
  );
}
