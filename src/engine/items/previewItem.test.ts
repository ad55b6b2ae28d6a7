import {
  buildAccount,
  buildItem,
  buildOneOff,
  buildPlan,
  parseDay,
  TODAY,
} from '../../../test/builders';
import { createContext } from '../context';
import { previewItem } from './previewItem';

function previewAddedItem(item, plan = buildPlan()) {
  const after = createContext({ ...plan, items: [item] }, TODAY);
  return previewItem(createContext(plan, TODAY), after, item, '3M');
}

test('the low point is given with and without the item', () => {
  expect(previewAddedItem(buildItem())).toMatchObject({
    previousLowPoint: { balance: 1000_00 },
    lowPoint: { balance: 400_00, date: parseDay('2027-04-01') },
  });
});

test('the span reaches an item that is dated beyond the horizon', () => {
  expect(previewAddedItem(buildOneOff({ start: '2027-09-10' }))).toMatchObject({
    last: parseDay('2027-10-10'),
    lowPoint: { balance: 800_00 },
  });
});

test('an archived account has no low point', () => {
  const plan = buildPlan({ accounts: [buildAccount({ archived: true })] });
  expect(previewAddedItem(buildItem(), plan).lowPoint).toBeUndefined();
});
