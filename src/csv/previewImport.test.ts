import {
  buildCategory,
  buildDebt,
  buildDebtEvent,
  buildItem,
  buildPlan,
  buildSettlement,
} from '../../test/builders';
import {
  buildAccountRow,
  buildCsv,
  buildItemRow,
  listProblems,
  previewCsv,
} from '../../test/support/csv';

const SETTINGS = { currency: '€', weekStart: 0, defaultHorizon: '1Y' };
const SETTLEMENT_ROW = {
  record: 'settlement',
  id: 'paid',
  holderId: 'account',
  sourceId: 'item',
  date: '2027-01-07',
};

const previewRows = (rows, plan, mode) => previewCsv(buildCsv(rows), { plan, mode });

describe('counts', () => {
  const plan = buildPlan({ items: [buildItem()], categories: [buildCategory()] });
  const rows = [
    buildAccountRow(),
    buildItemRow({ expected: '250' }),
    buildItemRow({ id: 'new' }),
    buildItemRow({ id: 'bad', expected: '' }),
  ];

  it('replace-all removes what the file lacks', () => {
    const preview = previewRows(rows, plan, 'replace');
    expect(preview.counts).toEqual({ added: 1, changed: 1, unchanged: 1, skipped: 1, removed: 1 });
    expect(preview.plan.categories).toEqual([]);
  });

  it('merge keeps what the file lacks', () => {
    const preview = previewRows(rows, plan, 'merge');
    expect(preview.counts).toEqual({ added: 1, changed: 1, unchanged: 1, skipped: 1, removed: 0 });
    expect(preview.plan.categories).toEqual([buildCategory()]);
  });

  it('replace-all counts an id that changes its kind as removed and added', () => {
    const { counts } = previewRows(
      [{ record: 'category', id: 'item', name: 'A' }],
      plan,
      'replace',
    );
    expect(counts).toEqual({ added: 1, changed: 0, unchanged: 0, skipped: 0, removed: 3 });
  });
});

describe('dependants of a bad row', () => {
  const rows = [
    { record: 'itemChange', id: 'change', itemId: 'item', type: 'pause', from: '2027-03-01' },
    buildItemRow(),
    buildAccountRow({ balance: 'lots' }),
  ];

  it.each(['replace', 'merge'])('are skipped on %s, each naming its parent line', (mode) => {
    expect(previewRows(rows, buildPlan(), mode).badRows.map(({ problems }) => problems)).toEqual([
      [{ column: 'itemId', reason: 'dependsOnBadRow', params: { otherLine: 3 } }],
      [{ column: 'accountId', reason: 'dependsOnBadRow', params: { otherLine: 4 } }],
      [{ column: 'balance', reason: 'notNumber' }],
    ]);
  });

  it('do not include rows that refer to the first of two equal ids', () => {
    const preview = previewCsv(buildCsv([buildAccountRow(), buildAccountRow(), buildItemRow()]));
    expect(listProblems(preview)).toEqual([[3, 'id', 'repeatedId']]);
  });
});

describe('merge', () => {
  const settledPlan = buildPlan({ items: [buildItem()], settlements: [buildSettlement()] });
  const listSettlementIds = (rows) =>
    previewRows(rows, settledPlan, 'merge').plan.settlements.map(({ id }) => id);

  it('replaces the whole record, clearing fields that the file leaves empty', () => {
    const plan = buildPlan({ items: [buildItem({ high: '300.00' })] });
    expect(previewRows([buildItemRow()], plan, 'merge').plan.items).toEqual([buildItem()]);
  });

  it('resolves references against the plan, which replace-all does not', () => {
    expect(listProblems(previewRows([buildItemRow()], buildPlan(), 'merge'))).toEqual([]);
    expect(listProblems(previewRows([buildItemRow()], buildPlan(), 'replace'))).toEqual([
      [2, 'accountId', 'danglingReference'],
    ]);
  });

  it.each([{ balance: '900' }, { balanceDate: '2027-01-06' }])(
    'removes the settlements of a balance replaced by %j',
    (change) => {
      const preview = previewRows([buildAccountRow(change)], settledPlan, 'merge');
      expect(preview.plan.settlements).toEqual([]);
      expect(preview.counts.removed).toBe(1);
    },
  );

  it("keeps the file's own settlements of a replaced balance", () => {
    expect(listSettlementIds([buildAccountRow({ balance: '9' }), SETTLEMENT_ROW])).toEqual([
      'paid',
    ]);
  });

  it('keeps the settlements of an account that is only renamed', () => {
    expect(listSettlementIds([buildAccountRow({ name: 'Joint' })])).toEqual(['settlement']);
  });

  it('keeps the settlements of an account whose row is skipped', () => {
    expect(listSettlementIds([buildAccountRow({ balance: '9', name: '' })])).toEqual([
      'settlement',
    ]);
  });

  it.each([
    buildAccountRow({ id: 'item' }),
    { record: 'scenario', id: 'item', name: 'Move', createdAt: '2027-01-07' },
  ])('skips a $record whose id belongs to another kind of record', (row) => {
    const preview = previewRows([row], settledPlan, 'merge');
    expect(listProblems(preview)).toEqual([[2, 'id', 'conflictsWithPlan']]);
    expect(preview.plan).toEqual(settledPlan);
  });

  it('skips a row that would invalidate a stored record', () => {
    const plan = buildPlan({
      debts: [buildDebt(), buildDebt({ id: 'other' })],
      debtEvents: [buildDebtEvent({ id: 'fee' })],
      settlements: [buildSettlement({ holderId: 'debt', sourceId: 'fee' })],
    });
    const fee = { record: 'debtEvent', id: 'fee', type: 'fee', date: '2027-01-07', amount: '5' };
    const preview = previewRows([{ ...fee, debtId: 'other' }], plan, 'merge');
    expect(listProblems(preview)).toEqual([[2, 'id', 'conflictsWithPlan']]);
  });
});

describe('settings', () => {
  const plan = buildPlan({ settings: SETTINGS });
  const settingsRow = { record: 'settings', formatVersion: '1', currency: '$' };

  it('are left alone by a file with no settings row', () => {
    expect(previewRows([buildAccountRow()], plan, 'replace').plan.settings).toEqual(SETTINGS);
  });

  it('change only where the row gives a value', () => {
    const preview = previewRows([settingsRow], plan, 'merge');
    expect(preview.plan.settings).toEqual({ ...SETTINGS, currency: '$' });
    expect(preview.changedSettings).toEqual(['currency']);
  });

  it('come from the first of two settings rows', () => {
    const preview = previewRows([settingsRow, { ...settingsRow, currency: '¥' }], plan, 'merge');
    expect(preview.plan.settings.currency).toBe('$');
    expect(listProblems(preview)).toEqual([[3, 'record', 'repeatedSettings']]);
  });
});

test('a currency symbol of more than five characters makes the settings row bad', () => {
  const text = buildCsv([{ record: 'settings', formatVersion: '1', currency: 'pounds' }]);
  expect(listProblems(previewCsv(text))).toEqual([[2, 'currency', 'textTooLong']]);
});
