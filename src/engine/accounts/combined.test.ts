import { buildAccount, buildSettlement, TODAY_ISO } from '../../../test/builders';
import {
  buildSavings,
  buildTransfer,
  projectView,
  readBalances,
  readLines,
} from '../../../test/support/figures';

function projectTransfer(savingsFields, records = {}) {
  const accounts = [buildAccount(), buildSavings(savingsFields)];
  return projectView({ accounts, items: [buildTransfer({ low: '20', high: '150' })], ...records });
}

it('cancels a transfer between included accounts in all three lines', () => {
  expect(readLines(projectTransfer({}), '2027-01-10')).toEqual(['1500.00', '1500.00', '1500.00']);
});

it.each([{ includeInCombined: false }, { archived: true }])(
  'falls by a transfer to an account with %j',
  (fields) => {
    expect(readLines(projectTransfer(fields), '2027-01-10')).toEqual([
      '850.00',
      '900.00',
      '980.00',
    ]);
  },
);

it('falls by the expected amount of a transfer that is settled only at its destination', () => {
  const settlements = [buildSettlement({ holderId: 'savings', date: '2027-01-10' })];
  const view = projectTransfer({}, { settlements });
  expect(readLines(view, '2027-01-10')).toEqual(['1400.00', '1400.00', '1400.00']);
});

it('steps up when an account starts', () => {
  const view = projectView({
    accounts: [buildAccount(), buildSavings({ balanceDate: '2027-02-01' })],
  });
  expect(readBalances(view, '2027-01-31', '2027-02-01')).toEqual(['1000.00', '1500.00']);
});

it('ignores an account that starts after five years', () => {
  const view = projectView({
    accounts: [buildAccount(), buildSavings({ balanceDate: '2199-12-31' })],
  });
  expect(readBalances(view, '2032-01-07')).toEqual(['1000.00']);
});

it('is zero for five years in an empty plan', () => {
  expect(readBalances(projectView({ accounts: [] }), TODAY_ISO, '2032-01-07')).toEqual([
    '0.00',
    '0.00',
  ]);
});
