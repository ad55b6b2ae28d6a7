import {
  buildAccount,
  buildItem,
  buildItemChange,
  buildPlan,
  buildSettlement,
  TODAY,
} from '../../../test/builders';
import { formatIsoDay } from '../../domain/day';
import { createId } from '../../state/createId';
import { saveItemDraft } from './itemDraft';

const accounts = [buildAccount(), buildAccount({ id: 'savings' })];
const TRANSFER = { kind: 'transfer', toAccountId: 'savings' };
const ONE_OFF = { kind: 'oneoff', scheduleUnit: undefined };

function saveItem(plan, item, fields = {}) {
  return saveItemDraft({ item, changes: [], settledAccountIds: [], ...fields }, createId)(plan);
}

function listSettlements(plan) {
  return plan.settlements.map(({ holderId, date }) => `${holderId} ${formatIsoDay(date)}`);
}

test("saving replaces the item's changes and no other item's", () => {
  const otherChange = buildItemChange({ id: 'other-change', itemId: 'other' });
  const items = [buildItem(), buildItem({ id: 'other' })];
  const plan = buildPlan({ items, itemChanges: [buildItemChange(), otherChange] });
  const changes = [buildItemChange({ id: 'new' })];
  expect(saveItem(plan, items[0], { changes }).itemChanges).toEqual([otherChange, ...changes]);
});

describe('a new item marked as already in the balance', () => {
  const saveMarked = (fields) =>
    listSettlements(
      saveItem(buildPlan({ accounts }), buildItem(fields), { settledAccountIds: ['account'] }),
    );

  it('is settled in the marked account alone', () => {
    expect(saveMarked({ ...TRANSFER, start: TODAY })).toEqual(['account 2027-01-07']);
  });

  it('is not settled once its date is no longer the balance date', () => {
    expect(saveMarked({ start: '2027-01-08' })).toEqual([]);
  });
});

describe('the settlement of a payment on 7 January', () => {
  it.each([
    ['stays when the amount changes', {}, { expected: '5.00' }, ['account 2027-01-07']],
    ['stays when the item becomes weekly', {}, { scheduleUnit: 'week' }, ['account 2027-01-07']],
    ['follows a corrected date', {}, { start: '2027-01-09' }, ['account 2027-01-09']],
    ['follows a change of account', {}, { accountId: 'savings' }, ['savings 2027-01-07']],
    [
      'follows a one-off that moves a little',
      ONE_OFF,
      { start: '2027-01-10' },
      ['account 2027-01-10'],
    ],
    ['is removed when a one-off moves by months', ONE_OFF, { start: '2027-06-07' }, []],
    ["does not hide next month's payment", {}, { start: '2027-02-01' }, []],
    ["does not hide next week's payment", { scheduleUnit: 'week' }, { start: '2027-01-13' }, []],
  ])('%s', (_, fields, editedFields, expected) => {
    const item = buildItem({ start: TODAY, ...fields });
    const plan = buildPlan({ accounts, items: [item], settlements: [buildSettlement()] });
    const edited = buildItem({ start: TODAY, ...fields, ...editedFields });
    expect(listSettlements(saveItem(plan, edited))).toEqual(expected);
  });
});

test('a settlement that covered nothing does not hide a payment that moves onto its date', () => {
  const plan = buildPlan({ items: [buildItem()], settlements: [buildSettlement()] });
  expect(saveItem(plan, buildItem({ start: TODAY })).settlements).toEqual([]);
});

test('a settlement older than the balance does not move onto a future payment', () => {
  const items = [buildItem({ start: '2027-01-01' })];
  const plan = buildPlan({ items, settlements: [buildSettlement({ date: '2027-01-01' })] });
  expect(saveItem(plan, buildItem({ start: '2027-01-10' })).settlements).toEqual([]);
});

test("a transfer that becomes an expense loses its destination's settlement", () => {
  const items = [buildItem({ ...TRANSFER, start: TODAY })];
  const settlements = [buildSettlement(), buildSettlement({ id: 'in', holderId: 'savings' })];
  const plan = saveItem(buildPlan({ accounts, items, settlements }), buildItem({ start: TODAY }));
  expect(listSettlements(plan)).toEqual(['account 2027-01-07']);
});

describe('when a bill moves from the 1st to the 3rd', () => {
  function rescheduleWithChange(fields) {
    const changes = [buildItemChange(fields)];
    const plan = buildPlan({ items: [buildItem()], itemChanges: changes });
    const [{ from, until }] = saveItem(plan, buildItem({ start: '2027-02-03' }), {
      changes,
    }).itemChanges;
    return [from, until].map(formatIsoDay);
  }

  it.each([{ type: 'pause' }, { type: 'amount', amount: '50.00' }])(
    'a one-day $type change follows its occurrence',
    (fields) => {
      const dates = rescheduleWithChange({ ...fields, from: '2027-03-01', until: '2027-03-01' });
      expect(dates).toEqual(['2027-03-03', '2027-03-03']);
    },
  );

  it('a longer change keeps its dates', () => {
    const dates = rescheduleWithChange({ from: '2027-03-01', until: '2027-03-31' });
    expect(dates).toEqual(['2027-03-01', '2027-03-31']);
  });

  it('a one-day change that covered no occurrence keeps its date', () => {
    const dates = rescheduleWithChange({ from: '2027-03-02', until: '2027-03-02' });
    expect(dates).toEqual(['2027-03-02', '2027-03-02']);
  });
});
