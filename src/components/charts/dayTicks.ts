import {
  addDays,
  getDayParts,
  getMonthIndex,
  getMonthStart,
  MAX_MONTH_LENGTH,
  type Day,
  type DayRange,
} from '../../domain/day';
import type { Format } from '../../i18n/format';

const DAY_STEPS = [1, 2, 3, 7, 14];
const MONTH_STEPS = [1, 2, 3, 4, 6, 12, 24, 60, 120, 240];
const MAX_TICK_COUNT = 7;
const LABEL_GAP = 8;

export interface DayTick {
  day: Day;
  label: string;
}

interface DayAxis {
  range: DayRange;
  width: number;
  format: Pick<Format, 'formatDayAndMonth' | 'formatMonthName'>;
  measureLabel(label: string): number;
}

function listTicksByDay({ range, format }: DayAxis, step: number): DayTick[] {
  return Array.from({ length: Math.floor((range.last - range.first) / step) + 1 }, (_, index) => {
    const day = addDays(range.first, index * step);
    return { day, label: format.formatDayAndMonth(day) };
  });
}

/** Lists the first day of every `step`th month. January is labelled with its year. */
function listTicksByMonth({ range, format }: DayAxis, step: number): DayTick[] {
  const ticks: DayTick[] = [];
  const lastIndex = getMonthIndex(range.last);
  for (let index = getMonthIndex(range.first - 1) + 1; index <= lastIndex; index++) {
    const day = getMonthStart(index);
    const { year, month } = getDayParts(day);
    if ((year * 12 + month - 1) % step !== 0) continue;
    ticks.push({ day, label: month === 1 ? String(year) : format.formatMonthName(day) });
  }
  return ticks;
}

function hasCollision({ range, width, measureLabel }: DayAxis, ticks: DayTick[]): boolean {
  return ticks.slice(1).some((tick, index) => {
    const previous = ticks[index]!;
    const distance = ((tick.day - previous.day) / (range.last - range.first)) * width;
    return distance < (measureLabel(previous.label) + measureLabel(tick.label)) / 2 + LABEL_GAP;
  });
}

/** Lists the finest ticks of days, months or years whose centred labels do not collide. */
export function listDayTicks(axis: DayAxis): DayTick[] {
  const minStepDays = (axis.range.last - axis.range.first) / (MAX_TICK_COUNT - 1);
  const candidates = [
    ...DAY_STEPS.filter((step) => step >= minStepDays).map((step) => listTicksByDay(axis, step)),
    ...MONTH_STEPS.filter((step) => step * MAX_MONTH_LENGTH >= minStepDays).map((step) =>
      listTicksByMonth(axis, step),
    ),
  ];
  return candidates.find((ticks) => !hasCollision(axis, ticks)) ?? [];
}
