import { useState } from 'react';
import { getMonthIndex } from '../../domain/day';
import { getViewRange } from '../../engine/views/viewSummary';
import { useAppSelector } from '../../state/hooks';
import { selectForecastView } from '../../state/selectors/forecastSelectors';

export interface MonthSelection {
  monthIndex: number;
  /** The first and last months that have a balance. */
  minMonthIndex: number;
  maxMonthIndex: number;
  selectMonth(monthIndex: number): void;
}

/** Holds the month on display, within the months of the forecast view. */
export function useViewedMonth(): MonthSelection & { canReturnToToday: boolean } {
  const view = useAppSelector(selectForecastView);
  const [selectedIndex, selectMonth] = useState<number>();
  const { first, last } = getViewRange(view);
  const minMonthIndex = getMonthIndex(first);
  const maxMonthIndex = getMonthIndex(last);
  const monthIndex = Math.max(
    minMonthIndex,
    Math.min(maxMonthIndex, selectedIndex ?? minMonthIndex),
  );
  const canReturnToToday = first === view.projection.today && monthIndex > minMonthIndex;
  return { monthIndex, minMonthIndex, maxMonthIndex, selectMonth, canReturnToToday };
}
