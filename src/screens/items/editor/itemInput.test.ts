import fc from 'fast-check';
import { planArbitrary } from '../../../../test/arbitraries/plans';
import { buildItem, parseDay, TODAY } from '../../../../test/builders';
import { createFormSchema } from '../../../components/forms/formSchema';
import { formatIsoDay } from '../../../domain/day';
import { listItemChanges, saveItemDraft } from '../../../engine/items/itemDraft';
import { compareIds } from '../../../domain/ordering';
import { listNextOccurrences } from '../../../engine/schedule/occurrences';
import { createFormat } from '../../../i18n/format';
import { createId } from '../../../state/createId';
import { ITEM_FORM, toItemInput } from './itemInput';
import { REPEATS } from './scheduleInput';

function createSchema(locale) {
  const format = createFormat({ locale, currency: '£', weekStart: 1, currentYear: 2027 });
  return createFormSchema(ITEM_FORM, {
    format,
    mountedFields: new Set(Object.keys(ITEM_FORM.inputTypes)),
  });
}

const SCHEMAS = { 'en-GB': createSchema('en-GB'), 'de-DE': createSchema('de-DE') };

/** Opens `item` as text, applies `edits`, and converts it back as Save does. */
function submitItem(item, edits = {}, { changes = [], locale = 'en-GB' } = {}) {
  const { toRawValue, evaluateValues } = SCHEMAS[locale];
  const entries = Object.entries({ ...toItemInput(item, changes), ...edits });
  return evaluateValues(
    Object.fromEntries(entries.map(([field, value]) => [field, toRawValue(field, value)])),
  );
}

function listDates(edits) {
  const { item } = submitItem(buildItem({ start: '2027-01-15' }), edits).result;
  return listNextOccurrences(item, [], TODAY, 3)
    .map(({ date }) => formatIsoDay(date))
    .join(' ');
}

const sortChanges = (plan) => ({ ...plan, itemChanges: [...plan.itemChanges].sort(compareIds) });

test.each(Object.keys(SCHEMAS))('opening and saving any item in %s changes nothing', (locale) => {
  const property = fc.property(planArbitrary, (plan) => {
    const savedPlan = plan.items.reduce((current, item) => {
      const { result, violations } = submitItem(
        item,
        {},
        { locale, changes: listItemChanges(plan, item.id) },
      );
      expect(violations).toEqual([]);
      return saveItemDraft(result, createId)(current);
    }, plan);
    expect(sortChanges(savedPlan)).toEqual(sortChanges(plan));
  });
  fc.assert(property);
});

test('switching any item to any schedule leaves no hidden field in error', () => {
  const property = fc.property(planArbitrary, fc.constantFrom(...REPEATS), (plan, repeat) => {
    const violations = plan.items.flatMap(
      (item) => submitItem(item, { repeat, scheduleSecondDay: 28 }).violations,
    );
    expect(violations).toEqual([]);
  });
  fc.assert(property);
});

test.each([
  [{ repeat: 'once' }, '2027-01-15'],
  [{ repeat: 'weekly' }, '2027-01-15 2027-01-22 2027-01-29'],
  [{ repeat: 'fortnightly' }, '2027-01-15 2027-01-29 2027-02-12'],
  [{ repeat: 'fourWeekly' }, '2027-01-15 2027-02-12 2027-03-12'],
  [{ repeat: 'monthly' }, '2027-01-15 2027-02-15 2027-03-15'],
  [{ repeat: 'lastDay' }, '2027-01-31 2027-02-28 2027-03-31'],
  [{ repeat: 'lastWorkingDay' }, '2027-01-29 2027-02-26 2027-03-31'],
  [
    { repeat: 'nthWeekday', scheduleNth: 2, scheduleWeekday: 3 },
    '2027-02-10 2027-03-10 2027-04-14',
  ],
  [{ repeat: 'twiceMonthly', scheduleSecondDay: 31 }, '2027-01-15 2027-01-31 2027-02-15'],
  [{ repeat: 'quarterly' }, '2027-01-15 2027-04-15 2027-07-15'],
  [{ repeat: 'yearly', weekendShift: 'later' }, '2027-01-15 2028-01-17 2029-01-15'],
  [
    { repeat: 'custom', scheduleUnit: 'day', scheduleEvery: 10 },
    '2027-01-15 2027-01-25 2027-02-04',
  ],
  [
    { repeat: 'custom', scheduleEvery: 6, scheduleDayOfMonth: 1 },
    '2027-02-01 2027-08-01 2028-02-01',
  ],
  [{ endRule: 'count', paymentCount: 2 }, '2027-01-15 2027-02-15'],
])('from 15 January, %j falls on %s', (edits, expected) => {
  expect(listDates(edits)).toBe(expected);
});

test('a monthly item follows its new first date, even if its day was stored', () => {
  const item = buildItem({ start: '2027-01-15', scheduleDayOfMonth: 15 });
  const saved = submitItem(item, { start: parseDay('2027-01-20') }).result.item;
  expect(saved).toEqual(buildItem({ start: '2027-01-20' }));
});

test('a repeating item that becomes a one-off loses its end and its rise', () => {
  const item = buildItem({ end: '2028-01-01', risePercent: '5', riseFrom: '2026-01-01' });
  expect(submitItem(item, { repeat: 'once' }).result.item).toEqual(
    buildItem({ kind: 'oneoff', scheduleUnit: undefined }),
  );
});

test.each([
  [{ repeat: 'twiceMonthly' }, 'scheduleSecondDay', 'required'],
  [{ endRule: 'date' }, 'end', 'required'],
  [{ endRule: 'count' }, 'paymentCount', 'required'],
  [{ endRule: 'count', paymentCount: 0 }, 'paymentCount', 'integerOutOfRange'],
  [{ endRule: 'count', paymentCount: 1.5 }, 'paymentCount', 'integerOutOfRange'],
  [{ endRule: 'count', paymentCount: 9_999_999 }, 'paymentCount', 'integerOutOfRange'],
  [
    { endRule: 'count', paymentCount: 3, repeat: 'custom', scheduleEvery: 0 },
    'scheduleEvery',
    'integerOutOfRange',
  ],
])('%j is refused under %s', (edits, field, reason) => {
  expect(submitItem(buildItem(), edits).violations).toMatchObject([{ field, reason }]);
});
