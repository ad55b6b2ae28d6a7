import { buildItem, buildItemChange, buildOneOff, parseDay, TODAY } from '../../../test/builders';
import { parseRange } from '../../../test/support/figures';
import { formatIsoDay } from '../../domain/day';
import { findNthPaymentDate, listNextOccurrences, listOccurrences } from './occurrences';

const formatDates = (occurrences) => occurrences.map(({ date }) => formatIsoDay(date));

describe('a weekend shift', () => {
  // 31 January 2027 is a Sunday.
  const lastWorkingDay = buildItem({ start: '2027-01-31', weekendShift: 'earlier' });
  const JANUARY = parseRange('2027-01-01', '2027-01-29');

  it('posts on the Friday before, even before start, and keeps the unshifted date', () => {
    expect(listOccurrences(lastWorkingDay, [], JANUARY)).toMatchObject([
      { date: parseDay('2027-01-29'), scheduledDate: parseDay('2027-01-31') },
    ]);
  });

  it('posts on the Monday after, even after end', () => {
    const item = buildItem({ start: '2027-01-30', end: '2027-01-30', weekendShift: 'later' });
    const occurrences = listOccurrences(item, [], parseRange('2027-02-01', '2027-12-31'));
    expect(formatDates(occurrences)).toEqual(['2027-02-01']);
  });

  it.each([
    ['2027-01-29', ['2027-01-29']],
    ['2027-01-31', []],
  ])('leaves pauses on the unshifted date: a pause on %s gives %j', (date, expected) => {
    const pause = buildItemChange({ from: date, until: date });
    expect(formatDates(listOccurrences(lastWorkingDay, [pause], JANUARY))).toEqual(expected);
  });
});

describe('listNextOccurrences', () => {
  it('skips a long pause without moving later dates', () => {
    const pause = buildItemChange({ from: '2027-02-02', until: '2040-06-15' });
    const occurrences = listNextOccurrences(buildItem(), [pause], TODAY, 3);
    expect(formatDates(occurrences)).toEqual(['2027-02-01', '2040-07-01', '2040-08-01']);
  });

  it('stops at a pause with no end', () => {
    const pause = buildItemChange({ from: '2027-03-01' });
    expect(formatDates(listNextOccurrences(buildItem(), [pause], TODAY, 3))).toEqual([
      '2027-02-01',
    ]);
  });

  it('includes the day that it starts from', () => {
    expect(listNextOccurrences(buildOneOff({ start: TODAY }), [], TODAY, 3)).toHaveLength(1);
  });
});

describe('findNthPaymentDate', () => {
  it('returns the unshifted date, whatever the current end', () => {
    const item = buildItem({ start: '2027-01-31', end: '2027-02-01', weekendShift: 'earlier' });
    expect(formatIsoDay(findNthPaymentDate(item, 10))).toBe('2027-10-31');
  });

  it('returns undefined for a payment after the year 2199', () => {
    expect(findNthPaymentDate(buildItem({ scheduleUnit: 'year' }), 200)).toBeUndefined();
  });
});
