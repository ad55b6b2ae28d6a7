import { addDays, getMonthRange, getWeekStart, type Day } from './day';

/** Lays a month out in weeks that begin on `weekStart`. Cells outside the month are undefined. */
export function buildMonthGrid(monthIndex: number, weekStart: number): (Day | undefined)[][] {
  const { first, last } = getMonthRange(monthIndex);
  const gridStart = getWeekStart(first, weekStart);
  const weekCount = Math.ceil((last - gridStart + 1) / 7);
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    Array.from({ length: 7 }, (_, columnIndex) => {
      const day = addDays(gridStart, weekIndex * 7 + columnIndex);
      return day >= first && day <= last ? day : undefined;
    }),
  );
}
