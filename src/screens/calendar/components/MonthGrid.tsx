import { memo } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import type { Day } from '../../../domain/day';
import { buildMonthGrid } from '../../../domain/monthGrid';
import { getAlertLevel } from '../../../engine/views/balanceAlerts';
import { getBalances } from '../../../engine/series';
import { getNetCashflow, type ForecastView } from '../../../engine/views/view';
import { getViewRange } from '../../../engine/views/viewSummary';
import { useFormat } from '../../../i18n/format';
import { useAppSelector } from '../../../state/hooks';
import { selectForecastView } from '../../../state/selectors/forecastSelectors';
import { CalendarKey } from './CalendarKey';
import { MAX_CONTROL_FONT_SCALE } from '../../../theme/tokens';
import { BlankCell, DayCell } from './DayCell';

/** Returns undefined for a day that has no balance. */
function getDayFigures(view: ForecastView, day: Day | undefined) {
  if (day === undefined || day < getViewRange(view).first) return undefined;
  const balance = getBalances(view, day)?.expected;
  const net = getNetCashflow(view, day);
  if (balance === undefined || net === undefined) return undefined;
  return {
    day,
    net,
    balance,
    alertLevel: getAlertLevel(view, day),
    isToday: day === view.projection.today,
  };
}

const WeekdayHeader = memo(function WeekdayHeader() {
  const { weekStart, formatShortWeekday } = useFormat();
  return (
    <View aria-hidden className="flex-row py-1.5">
      {Array.from({ length: 7 }, (_, offset) => (
        <Text
          key={offset}
          size={12}
          weight="medium"
          tone="secondary"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          className="flex-1 text-center"
        >
          {formatShortWeekday(weekStart + offset)}
        </Text>
      ))}
    </View>
  );
});

interface MonthGridProps {
  monthIndex: number;
  onOpenDay(day: Day): void;
}

export const MonthGrid = memo(function MonthGrid({ monthIndex, onOpenDay }: MonthGridProps) {
  const { weekStart } = useFormat();
  const view = useAppSelector(selectForecastView);
  const weeks = buildMonthGrid(monthIndex, weekStart).map((week) =>
    week.map((day) => ({ day, figures: getDayFigures(view, day) })),
  );
  return (
    <Card className="gap-0.5 p-1">
      <WeekdayHeader />
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} className="flex-row gap-0.5">
          {week.map(({ day, figures }, columnIndex) =>
            figures ? (
              <DayCell key={columnIndex} {...figures} onOpenDay={onOpenDay} />
            ) : (
              <BlankCell key={columnIndex} day={day} />
            ),
          )}
        </View>
      ))}
      <CalendarKey alertLevels={weeks.flat().map(({ figures }) => figures?.alertLevel)} />
    </Card>
  );
});
