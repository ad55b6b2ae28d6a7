import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DateField } from '../../../components/forms/DateField';
import { SaveBar } from '../../../components/forms/SaveBar';
import { useEditorForm } from '../../../components/forms/useEditorForm';
import { Sheet } from '../../../components/overlays/Sheet';
import { Chip } from '../../../components/ui/Chip';
import { addDays, type DayRange } from '../../../domain/day';
import { validateFields } from '../../../domain/validation/validateRecord';
import type { Violation } from '../../../domain/validation/violation';
import { useAppSelector } from '../../../state/hooks';
import { selectToday } from '../../../state/selectors/planSelectors';

const PRESET_DAY_COUNTS = [30, 90, 365];

interface CustomRangeSheetProps {
  initialRange: DayRange;
  onApply(range: DayRange): void;
  onClose(): void;
}

function validateRange(range: Partial<DayRange>): Violation[] {
  const { first = -Infinity, last = Infinity } = range;
  if (last < first) return [{ field: 'last', reason: 'endBeforeStart' }];
  return validateFields({ first: { type: 'day' }, last: { type: 'day' } }, range);
}

export function CustomRangeSheet({ initialRange, onApply, onClose }: CustomRangeSheetProps) {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const form = useEditorForm<DayRange>({
    inputTypes: { first: 'day', last: 'day' },
    initialInput: initialRange,
    buildResult: ({ first, last }) => ({ first, last }),
    validateResult: validateRange,
  });

  return (
    <Sheet
      title={t('spending.custom.title')}
      footer={<SaveBar form={form} saveLabel={t('spending.custom.apply')} onSave={onApply} />}
      onClose={onClose}
    >
      <View className="flex-row flex-wrap gap-x-2">
        {PRESET_DAY_COUNTS.map((dayCount) => (
          <Chip
            key={dayCount}
            label={t('spending.custom.lastDays', { dayCount })}
            onPress={() => onApply({ first: addDays(today, 1 - dayCount), last: today })}
          />
        ))}
      </View>
      <DateField form={form} name="first" label={t('spending.custom.first')} />
      <DateField form={form} name="last" label={t('spending.custom.last')} />
    </Sheet>
  );
}
