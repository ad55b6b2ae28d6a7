import { useTranslation } from 'react-i18next';
import { DateField } from '../../../components/forms/DateField';
import { FormSheet } from '../../../components/forms/FormSheet';
import { useEditorForm } from '../../../components/forms/useEditorForm';
import { useInputValue } from '../../../components/forms/useField';
import { getLaterDay, MAX_DAY, type Day } from '../../../domain/day';
import type { Item } from '../../../domain/records';
import { validateFields, validateRecord } from '../../../domain/validation/validateRecord';
import { findLatestOccurrence } from '../../../engine/items/pastOccurrences';
import { useAppSelector } from '../../../state/hooks';
import { selectToday } from '../../../state/selectors/planSelectors';

interface EndSheetProps {
  item: Item;
  onEnd(end: Day): void;
  onClose(): void;
}

export function EndSheet({ item, onEnd, onClose }: EndSheetProps) {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  // A payment that a weekend brought forward has posted before its scheduled date.
  const lastPaid = findLatestOccurrence(item, today)?.scheduledDate ?? item.start;
  const form = useEditorForm<{ end: Day }>({
    inputTypes: { end: 'day' },
    initialInput: { end: getLaterDay(today, lastPaid) },
    validateResult: (input) => [
      ...validateFields({ end: { type: 'day' } }, input),
      ...validateRecord('items', { ...item, ...input }),
    ],
  });
  const end = useInputValue(form, 'end');
  const last = end === undefined ? undefined : findLatestOccurrence({ ...item, end }, MAX_DAY);

  return (
    <FormSheet
      title={t('items.end.title', { name: item.name })}
      subtitle={t('items.end.subtitle')}
      saveLabel={t('items.end.confirm')}
      form={form}
      onSave={(result) => onEnd(result.end)}
      onClose={onClose}
    >
      <DateField
        form={form}
        name="end"
        label={t('items.editor.end')}
        hint={last && t('items.end.lastPayment', { date: last.date })}
      />
    </FormSheet>
  );
}
