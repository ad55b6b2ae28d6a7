import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Day } from '../../domain/day';
import { StateMirror } from '../../state/StateMirror';
import { CheckInNotices } from '../checkIn/CheckInNotices';
import { OutdatedMark } from '../checkIn/OutdatedMark';
import { DayDetailSheet } from '../dayDetail/DayDetailSheet';
import { ForecastBody } from '../shared/viewSelection/ForecastBody';
import { TabScreen } from '../shared/TabScreen';
import { ComparedScenarioPicker, CompareToggle } from './compare/compareControls';
import { ComparisonTable } from './compare/ComparisonTable';
import { CalloutTiles } from './components/CalloutTiles';
import { ChartCard } from './components/ChartCard';
import { ComingUp } from './components/ComingUp';
import { FirstRun } from './components/FirstRun';
import { QuickActions } from './components/QuickActions';
import { SetupChecklist } from './components/SetupChecklist';

/** Skia draws one frame after React commits. What is under the chart updates after that. */
function runAfterChartPaints(callback: () => void): void {
  requestAnimationFrame(() => requestAnimationFrame(() => setTimeout(callback, 0)));
}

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
      <StateMirror scheduleCopy={runAfterChartPaints}>
        <ComparisonTable />
        <SetupChecklist />
        <OutdatedMark />
        <CalloutTiles onOpenDay={onOpenDay} />
        <QuickActions />
        <ComingUp />
      </StateMirror>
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
