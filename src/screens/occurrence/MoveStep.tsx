import { useTranslation } from 'react-i18next';
import { DateField } from '../../components/forms/DateField';
import { FormSheet } from '../../components/forms/FormSheet';
import { useEditorForm } from '../../components/forms/useEditorForm';
import type { Day } from '../../domain/day';
import { validateUpcomingDate } from '../../domain/validation/validateUpcomingDate';
import { moveOccurrence } from '../../engine/edits/moveOccurrence';
import { createId } from '../../state/createId';
import { useAppSelector } from '../../state/hooks';
import { selectToday } from '../../state/selectors/planSelectors';
import type { OccurrenceStepProps } from './occurrenceStep';

export function MoveStep({
  posting,
  occurrenceKey,
  header,
  onApply,
  onClose,
}: OccurrenceStepProps) {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const form = useEditorForm<{ date: Day }>({
    inputTypes: { date: 'day' },
    initialInput: { date: posting.date },
    validateResult: ({ date }) => validateUpcomingDate('date', date, today),
  });
  return (
    <FormSheet
      {...header}
      form={form}
      onSave={({ date }) =>
        onApply(moveOccurrence(occurrenceKey, date, createId), t('occurrence.moved', { date }))
      }
      onClose={onClose}
    >
      <DateField form={form} name="date" label={t('occurrence.newDate')} />
    </FormSheet>
  );
}
