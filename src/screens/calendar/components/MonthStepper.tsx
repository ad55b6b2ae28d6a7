import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PeriodStepper } from '../../../components/ui/PeriodStepper';
import { getMonthStart } from '../../../domain/day';
import { useFormat } from '../../../i18n/format';
import type { MonthSelection } from '../useViewedMonth';
import { MonthSheet } from './MonthSheet';

export function MonthStepper(selection: MonthSelection) {
  const { monthIndex, minMonthIndex, maxMonthIndex, selectMonth } = selection;
  const { t } = useTranslation();
  const { formatLongMonth } = useFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <PeriodStepper
        title={formatLongMonth(getMonthStart(monthIndex))}
        picker={{ label: t('calendar.chooseMonth'), onPress: () => setIsSheetOpen(true) }}
        previous={{
          label: t('calendar.previousMonth'),
          isDisabled: monthIndex === minMonthIndex,
          onPress: () => selectMonth(monthIndex - 1),
        }}
        next={{
          label: t('calendar.nextMonth'),
          isDisabled: monthIndex === maxMonthIndex,
          onPress: () => selectMonth(monthIndex + 1),
        }}
      />
      {isSheetOpen && <MonthSheet {...selection} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
