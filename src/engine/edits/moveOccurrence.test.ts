import {
  buildAccount,
  buildItem,
  buildItemChange,
  buildOneOff,
  buildPlan,
  buildScenario,
  parseDay,
} from '../../../test/builders';
import {
  buildSavings,
  buildTransfer,
  projectView,
  readBalances,
  readLines,
} from '../../../test/support/figures';
import { createId } from '../../state/createId';
import { moveOccurrence } from './moveOccurrence';

function moveToTenthOfMarch(records, { from = '2027-03-01', scenarioId } = {}) {
  const key = { itemId: 'item', scheduledDate: parseDay(from), scenarioId };
  const plan = buildPlan({
    scenarios: [buildScenario()],
    items: [buildItem({ start: '2027-03-01' })],
    ...records,
  });
  return moveOccurrence(key, parseDay('2027-03-10'), createId)(plan);
}

test('a moved occurrence posts on its new date, and later ones keep theirs', () => {
  const view = projectView(moveToTenthOfMarch({}));
  expect(readBalances(view, '2027-03-09', '2027-03-10', '2027-04-01')).toEqual([
    '1000.00',
    '800.00',
    '600.00',
  ]);
});

test('a moved occurrence keeps its low and high', () => {
  const items = [buildItem({ start: '2027-03-01', low: '150.00', high: '300.00' })];
  expect(readLines(projectView(moveToTenthOfMarch({ items })), '2027-03-10')).toEqual([
    '700.00',
    '800.00',
    '850.00',
  ]);
});

test('a one-off is redated instead of copied', () => {
  const plan = moveToTenthOfMarch({ items: [buildOneOff({ start: '2027-03-01' })] });
  expect(plan.items).toEqual([buildOneOff({ start: '2027-03-10' })]);
});

test('two anchors that fall on one day both move', () => {
  const items = [buildItem({ scheduleDayOfMonth: 30, scheduleSecondDay: 31 })];
  const view = projectView(moveToTenthOfMarch({ items }, { from: '2027-02-28' }));
  expect(readBalances(view, '2027-03-09', '2027-03-10')).toEqual(['1000.00', '600.00']);
});

test('a move in a scenario leaves the baseline unchanged', () => {
  const view = projectView(moveToTenthOfMarch({}, { scenarioId: 'scenario' }));
  expect(readBalances(view, '2027-03-01', '2027-03-10')).toEqual(['800.00', '800.00']);
});

test('a scenario that pauses the item does not gain the moved occurrence', () => {
  const plan = moveToTenthOfMarch({ itemChanges: [buildItemChange({ scenarioId: 'scenario' })] });
  expect(readBalances(projectView(plan, { scenarioId: 'scenario' }), '2027-03-10')).toEqual([
    '1000.00',
  ]);
});

test('a moved transfer does not leave again an account whose balance already reflects it', () => {
  const accounts = [buildAccount(), buildSavings({ balanceDate: '2027-01-01' })];
  const items = [buildTransfer({ start: '2027-01-05' })];
  const plan = moveToTenthOfMarch({ accounts, items }, { from: '2027-01-05' });
  expect(readBalances(projectView(plan), '2027-03-09', '2027-03-10')).toEqual([
    '1500.00',
    '1600.00',
  ]);
});
