import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Day } from '../../domain/day';
import { CheckInNotices } from '../checkIn/CheckInNotices';
import { OutdatedMark } from '../checkIn/OutdatedMark';
import { DayDetailSheet } from '../dayDetail/DayDetailSheet';
import { ForecastBody } from '../shared/ForecastBody';
import { TabScreen } from '../shared/TabScreen';
import { ComparedScenarioPicker, CompareToggle } from './compare/compareControls';
import { ComparisonTable } from './compare/ComparisonTable';
import { CalloutTiles } from './components/CalloutTiles';
import { ChartCard } from './components/ChartCard';
import { ComingUp } from './components/ComingUp';
import { FirstRun } from './components/FirstRun';
import { QuickActions } from './components/QuickActions';
import { SetupChecklist } from './components/SetupChecklist';

const ForecastContent = memo(function ForecastContent({
  onOpenDay,
}: {
  onOpenDay(day: Day): void;
}) {
  return (
    <ForecastBody firstRun={<FirstRun />}>
      <ComparedScenarioPicker />
      <CheckInNotices />
      <ChartCard onOpenDay={onOpenDay} />
      <ComparisonTable />
      <SetupChecklist />
      <OutdatedMark />
      <CalloutTiles onOpenDay={onOpenDay} />
      <QuickActions />
      <ComingUp />
    </ForecastBody>
  );
});

export function ForecastScreen() {
  const { t } = useTranslation();
  const [openDay, setOpenDay] = useState<Day>();
  return (
    <TabScreen title={t('common.tabs.Forecast')} headerAction={<CompareToggle />}>
      <ForecastContent onOpenDay={setOpenDay} />
      {openDay !== undefined && (
        <DayDetailSheet initialDay={openDay} onClose={() => setOpenDay(undefined)} />
      )}
    </TabScreen>
  );
}
