import { buildItem, buildPlan, buildScenario, parseDay, TODAY } from '../../../test/builders';
import { formatIsoDay } from '../../domain/day';
import { createId } from '../../state/createId';
import { listPostings } from '../views/dayDetail';
import { projectPlan } from '../projectPlan';
import { selectView } from '../views/view';
import { replaceIncome } from './replaceIncome';

function listPaydays(schedule, { firstPayday = undefined, scenarioId = 'scenario' } = {}) {
  const oldIncome = buildItem({ name: 'old', direction: 'in', ...schedule });
  const replacement = {
    id: 'new',
    name: 'new',
    expected: 300_00,
    scenarioId: 'scenario',
    oldIncome,
    from: parseDay('2027-02-01'),
    firstPayday: firstPayday && parseDay(firstPayday),
  };
  const plan = replaceIncome(
    replacement,
    createId,
  )(buildPlan({ items: [oldIncome], scenarios: [buildScenario()] }));
  const range = { first: TODAY, last: parseDay('2027-03-31') };
  return listPostings(selectView(projectPlan(plan, TODAY, scenarioId)), range).map(
    ({ source, date }) => `${source.name} ${formatIsoDay(date)}`,
  );
}

test('the new income takes over the paydays, through a short month', () => {
  expect(listPaydays({ start: '2026-08-31' })).toEqual([
    'old 2027-01-31',
    'new 2027-02-28',
    'new 2027-03-31',
  ]);
});

test('a four-weekly cycle carries on without a gap', () => {
  const schedule = { start: '2026-12-25', scheduleUnit: 'week', scheduleEvery: 4 };
  expect(listPaydays(schedule)).toEqual(['old 2027-01-22', 'new 2027-02-19', 'new 2027-03-19']);
});

test('a first payday moves the day of the month', () => {
  const schedule = { start: '2026-08-01', scheduleDayOfMonth: 31 };
  expect(listPaydays(schedule, { firstPayday: '2027-02-25' })).toEqual([
    'old 2027-01-31',
    'new 2027-02-25',
    'new 2027-03-25',
  ]);
});

test('the new income outlasts the end of the old one', () => {
  expect(listPaydays({ start: '2026-08-15', end: '2027-01-31' })).toEqual([
    'old 2027-01-15',
    'new 2027-02-15',
    'new 2027-03-15',
  ]);
});

test('other scenarios keep the old income', () => {
  expect(listPaydays({ start: '2026-08-15' }, { scenarioId: 'other' })).toEqual([
    'old 2027-01-15',
    'old 2027-02-15',
    'old 2027-03-15',
  ]);
});
