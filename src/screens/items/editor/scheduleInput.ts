import { getDayOfMonth } from '../../../domain/day';
import type { Schedule } from '../../../engine/schedule/scheduledDays';

type ScheduleFields = Partial<Omit<Schedule, 'start' | 'end'>>;

/** The schedules that need nothing but a start date, each with the fields that it stands for. */
const PRESETS = {
  weekly: { scheduleUnit: 'week' },
  fortnightly: { scheduleUnit: 'week', scheduleEvery: 2 },
  fourWeekly: { scheduleUnit: 'week', scheduleEvery: 4 },
  lastWorkingDay: { scheduleUnit: 'month', scheduleDayOfMonth: 31, weekendShift: 'earlier' },
  lastDay: { scheduleUnit: 'month', scheduleDayOfMonth: 31 },
  monthly: { scheduleUnit: 'month' },
  quarterly: { scheduleUnit: 'month', scheduleEvery: 3 },
  yearly: { scheduleUnit: 'year' },
} as const satisfies Record<string, ScheduleFields>;

/** In the order of the picker. */
export const REPEATS = [
  'once',
  'weekly',
  'fortnightly',
  'fourWeekly',
  'monthly',
  'lastDay',
  'lastWorkingDay',
  'nthWeekday',
  'twiceMonthly',
  'quarterly',
  'yearly',
  'custom',
] as const;
type Repeat = (typeof REPEATS)[number];

export interface ScheduleInput extends Omit<Schedule, 'end'> {
  repeat: Repeat;
  /** What fixes the day of a custom schedule in months or years. */
  anchor: 'dayOfMonth' | 'weekday';
}

const NO_SCHEDULE: Required<Record<keyof ScheduleFields, undefined>> = {
  scheduleUnit: undefined,
  scheduleEvery: undefined,
  scheduleDayOfMonth: undefined,
  scheduleSecondDay: undefined,
  scheduleNth: undefined,
  scheduleWeekday: undefined,
  weekendShift: undefined,
};

/** Lists the fields that the chosen `repeat` asks for. The form shows and saves exactly these. */
export function listVisibleFields(input: Partial<ScheduleInput>): (keyof ScheduleFields)[] {
  const { repeat, anchor, scheduleUnit, scheduleEvery = 1 } = input;
  const weekdayFields = ['scheduleNth', 'scheduleWeekday'] as const;
  if (repeat === 'nthWeekday') return [...weekdayFields];
  if (repeat === 'twiceMonthly') return ['scheduleDayOfMonth', 'scheduleSecondDay'];
  if (repeat !== 'custom') return [];
  const fields: (keyof ScheduleFields)[] = ['scheduleEvery', 'scheduleUnit'];
  if (scheduleUnit === 'day' || scheduleUnit === 'week') return fields;
  if (scheduleUnit === 'month' && scheduleEvery === 1) fields.push('scheduleSecondDay');
  return fields.concat(anchor === 'weekday' ? weekdayFields : 'scheduleDayOfMonth');
}

/** Returns the values of `input` that only restate a default, as an imported item's may. */
function pickExplicitDefaults(input: Partial<ScheduleInput>, unit: Schedule['scheduleUnit']) {
  const { start, scheduleEvery, scheduleDayOfMonth } = input;
  const isStartDay = start !== undefined && scheduleDayOfMonth === getDayOfMonth(start);
  const hasDayOfMonth = unit !== 'week' && input.repeat !== 'nthWeekday';
  return {
    scheduleEvery: scheduleEvery === 1 ? 1 : undefined,
    scheduleDayOfMonth: isStartDay && hasDayOfMonth ? scheduleDayOfMonth : undefined,
  };
}

export function buildSchedule(input: Partial<ScheduleInput>): ScheduleFields {
  const { repeat = 'once', weekendShift } = input;
  const asked = Object.fromEntries(listVisibleFields(input).map((field) => [field, input[field]]));
  const base = { ...NO_SCHEDULE, weekendShift };
  if (repeat === 'once' || repeat === 'custom') return { ...base, ...asked };
  const preset = PRESETS[repeat === 'nthWeekday' || repeat === 'twiceMonthly' ? 'monthly' : repeat];
  return { ...base, ...pickExplicitDefaults(input, preset.scheduleUnit), ...preset, ...asked };
}

/** Finds the most specific choice that reproduces `schedule` exactly. */
function findRepeat(schedule: Partial<Schedule>): Repeat {
  const fields = Object.keys(NO_SCHEDULE) as (keyof ScheduleFields)[];
  const candidates = ['once', ...Object.keys(PRESETS), 'nthWeekday'] as Repeat[];
  if (schedule.scheduleSecondDay !== undefined) candidates.push('twiceMonthly');
  const match = candidates.find((repeat) => {
    const built = buildSchedule({ ...schedule, repeat });
    return fields.every((field) => built[field] === schedule[field]);
  });
  return match ?? 'custom';
}

export function toScheduleInput(schedule: Partial<Schedule>): Partial<ScheduleInput> {
  const repeat = findRepeat(schedule);
  return {
    ...NO_SCHEDULE,
    ...schedule,
    repeat,
    anchor: schedule.scheduleNth === undefined ? 'dayOfMonth' : 'weekday',
    scheduleUnit: schedule.scheduleUnit ?? 'month',
    scheduleNth: schedule.scheduleNth ?? 1,
    scheduleWeekday: schedule.scheduleWeekday ?? 1,
    weekendShift: repeat === 'lastWorkingDay' ? undefined : schedule.weekendShift,
  };
}
