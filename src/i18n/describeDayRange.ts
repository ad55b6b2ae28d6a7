import type { TFunction } from 'i18next';
import { getDayParts, type DayRange } from '../domain/day';

/** "1 Jan to 31 Jan", with both years if they differ. */
export function describeDayRange(t: TFunction, { first, last }: DayRange): string {
  const isOneYear = getDayParts(first).year === getDayParts(last).year;
  return t(isOneYear ? 'budgets.dayRange' : 'budgets.dayRangeAcrossYears', { first, last });
}
