import {
  buildAccount,
  buildBudget,
  buildDebt,
  buildItem,
  buildPlan,
  buildSettlement,
  buildSpend,
} from '../../../test/builders';
import { reassignAccount } from './reassignAccount';

function reassignToTarget(records) {
  const accounts = ['account', 'target', 'other'].map((id) => buildAccount({ id }));
  return reassignAccount('account', 'target')(buildPlan({ accounts, ...records }));
}

test.each([
  ['items', buildItem()],
  ['budgets', buildBudget()],
  ['spends', buildSpend()],
  ['debts', buildDebt()],
])('%s move to the target account', (collection, record) => {
  expect(reassignToTarget({ [collection]: [record] })[collection]).toEqual([
    { ...record, accountId: 'target' },
  ]);
});

test('a transfer into the account moves to the target', () => {
  const items = [buildItem({ kind: 'transfer', accountId: 'other', toAccountId: 'account' })];
  expect(reassignToTarget({ items }).items).toMatchObject([{ toAccountId: 'target' }]);
});

test('a transfer between the account and the target is deleted', () => {
  const items = [buildItem({ kind: 'transfer', toAccountId: 'target' })];
  expect(reassignToTarget({ items }).items).toEqual([]);
});

test('a settled posting stays settled', () => {
  const plan = reassignToTarget({ items: [buildItem()], settlements: [buildSettlement()] });
  expect(plan.settlements).toEqual([buildSettlement({ holderId: 'target' })]);
});

test('a settlement of the interest of the account is deleted', () => {
  const settlements = [buildSettlement({ sourceId: 'account' })];
  expect(reassignToTarget({ settlements }).settlements).toEqual([]);
});
