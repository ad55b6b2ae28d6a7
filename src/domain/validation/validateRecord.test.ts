import {
  buildAccount,
  buildBudget,
  buildDebt,
  buildDebtEvent,
  buildItem,
  buildItemChange,
} from '../../../test/builders';
import { validateRecord } from './validateRecord';

test.each([
  ['accounts', 'name', 'required', buildAccount({ name: undefined })],
  ['accounts', 'balance', 'amountTooLarge', buildAccount({ balance: '10000000000.00' })],
  ['accounts', 'interestPostDay', 'integerOutOfRange', buildAccount({ interestPostDay: 29 })],
  ['accounts', 'overdraftApr', 'rateTooLarge', buildAccount({ overdraftApr: '2000.01' })],
  ['items', 'expected', 'notPositive', buildItem({ expected: '0' })],
  ['items', 'low', 'lowAboveExpected', buildItem({ low: '200.01' })],
  ['items', 'end', 'endBeforeStart', buildItem({ end: '2027-01-31' })],
  [
    'items',
    'toAccountId',
    'transferToSelf',
    buildItem({ kind: 'transfer', toAccountId: 'account' }),
  ],
  ['items', 'scheduleUnit', 'conflictingField', buildItem({ kind: 'oneoff' })],
  ['items', 'scheduleWeekday', 'missingPartner', buildItem({ scheduleNth: 2 })],
  ['items', 'riseFrom', 'missingPartner', buildItem({ risePercent: '3' })],
  ['itemChanges', 'amount', 'missingPartner', buildItemChange({ type: 'amount' })],
  ['budgets', 'high', 'highBelowExpected', buildBudget({ high: '299.99' })],
  ['debts', 'balance', 'negative', buildDebt({ balance: '-0.01' })],
  ['debts', 'minPercent', 'conflictingField', buildDebt({ minPercent: '3' })],
  ['debtEvents', 'until', 'conflictingField', buildDebtEvent({ until: '2027-12-01' })],
])('%s: %s is reported as %s', (collection, field, reason, record) => {
  expect(validateRecord(collection, record)).toMatchObject([{ field, reason }]);
});

test('an item may have a low of 0 and a high equal to its expected amount', () => {
  expect(validateRecord('items', buildItem({ low: '0', high: '200.00' }))).toEqual([]);
});
