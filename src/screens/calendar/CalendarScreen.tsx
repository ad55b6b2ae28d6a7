import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/ui/Chip';
import { EmptyState } from '../../components/ui/EmptyState';
import type { Day } from '../../domain/day';
import { DayDetailSheet } from '../dayDetail/DayDetailSheet';
import { ForecastBody } from '../shared/viewSelection/ForecastBody';
import { TabScreen } from '../shared/TabScreen';
import { MonthGrid } from './components/MonthGrid';
import { MonthStepper } from './components/MonthStepper';
import { MonthSummary } from './components/MonthSummary';
import { useViewedMonth } from './useViewedMonth';

function NoAccounts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="calendar-outline"
      title={t('calendar.noAccounts.title')}
      message={t('calendar.noAccounts.message')}
      action={{
        label: t('forecast.firstRun.addAccount'),
        onPress: () => navigation.navigate('AccountEditor', {}),
      }}
    />
  );
}

/** Holds the open day, so that opening one renders only the sheet. */
function MonthDays({ monthIndex }: { monthIndex: number }) {
  const [openDay, setOpenDay] = useState<Day>();
  return (
    <>
      <MonthGrid monthIndex={monthIndex} onOpenDay={setOpenDay} />
      {openDay !== undefined && (
        <DayDetailSheet initialDay={openDay} onClose={() => setOpenDay(undefined)} />
      )}
    </>
  );
}

export function CalendarScreen() {
  const { t } = useTranslation();
  const month = useViewedMonth();
  const todayButton = month.canReturnToToday && (
    <Chip
      icon="today-outline"
      label={t('common.today')}
      onPress={() => month.selectMonth(month.minMonthIndex)}
    />
  );
  return (
    <TabScreen title={t('common.tabs.Calendar')} headerAction={todayButton}>
      <ForecastBody firstRun={<NoAccounts />}>
        <MonthStepper {...month} />
        <MonthDays monthIndex={month.monthIndex} />
        <MonthSummary monthIndex={month.monthIndex} />
      </ForecastBody>
    </TabScreen>
  );
}
