import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/ui/Card';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { PeriodStepper } from '../../../components/ui/PeriodStepper';
import { ValueRow } from '../../../components/ui/ValueRow';
import { addDays, getDayParts, MIN_DAY } from '../../../domain/day';
import { useFormat, type Format } from '../../../i18n/format';
import { useAppSelector } from '../../../state/hooks';
import { selectToday } from '../../../state/selectors/planSelectors';
import { describeDayRange } from '../../../i18n/describeDayRange';
import { CALENDAR_UNITS, getCalendarRange, type SpendingRange } from '../spendingRange';

const RANGE_UNITS = [...CALENDAR_UNITS, 'custom'] as const;

interface RangeSelectorProps {
  range: SpendingRange;
  onChange(range: SpendingRange): void;
  onCustomise(): void;
}

function describeRange(t: TFunction, format: Format, { unit, first, last }: SpendingRange): string {
  switch (unit) {
    case 'month':
      return format.formatLongMonth(first);
    case 'quarter':
      return t('spending.quarterTitle', { firstMonth: format.formatMonthName(first), last });
    case 'year':
      return String(getDayParts(first).year);
    case 'week':
    case 'custom':
      return describeDayRange(t, { first, last });
  }
}

/** The presets, over a stepper or the dates of the custom range. */
export function RangeSelector({ range, onChange, onCustomise }: RangeSelectorProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useAppSelector(selectToday);
  const { unit, first, last } = range;
  const title = describeRange(t, format, range);

  function selectUnit(nextUnit: SpendingRange['unit']) {
    if (nextUnit === 'custom') onCustomise();
    else onChange(getCalendarRange(nextUnit, today, format.weekStart));
  }

  return (
    <>
      <ChipGroup
        label={t('spending.range')}
        options={RANGE_UNITS.map((value) => ({ value, label: t(`spending.units.${value}`) }))}
        value={unit}
        onChange={selectUnit}
        isStretched
      />
      {unit === 'custom' ? (
        <Card className="px-4 py-1">
          <ValueRow title={title} value={t('spending.custom.change')} onPress={onCustomise} />
        </Card>
      ) : (
        <PeriodStepper
          title={title}
          subtitle={last > today ? t('spending.soFar') : undefined}
          previous={{
            label: t(`spending.previous.${unit}`),
            isDisabled: first <= MIN_DAY,
            onPress: () => onChange(getCalendarRange(unit, addDays(first, -1), format.weekStart)),
          }}
          next={{
            label: t(`spending.next.${unit}`),
            isDisabled: last >= today,
            onPress: () => onChange(getCalendarRange(unit, addDays(last, 1), format.weekStart)),
          }}
        />
      )}
    </>
  );
}
