import { buildAccount, buildOneOff, TODAY } from '../../../test/builders';
import { buildSavings, projectView } from '../../../test/support/figures';
import { getNetCashflow } from './view';

const accounts = [
  buildAccount({ overdraftLimit: '300.00' }),
  buildAccount({ id: 'joint', overdraftLimit: '200.00' }),
  buildAccount({ id: 'business', overdraftLimit: '900.00', includeInCombined: false }),
  buildAccount({ id: 'closed', overdraftLimit: '50.00', archived: true }),
  buildSavings({ target: '2000.00' }),
];

it('sums the limits of the included accounts, and has no target, when combined', () => {
  const { limitBalance, target } = projectView({ accounts });
  expect([limitBalance, target]).toEqual([-500_00, undefined]);
});

it('has the limit and target of the selected account', () => {
  const { limitBalance, target } = projectView({ accounts }, { accountId: 'savings' });
  expect([limitBalance, target]).toEqual([undefined, 2000_00]);
});

it('selects the combined view for an archived account', () => {
  expect(projectView({ accounts }, { accountId: 'closed' }).accountId).toBeUndefined();
});

it('has a net cashflow from its first day on', () => {
  const view = projectView({ items: [buildOneOff({ start: TODAY })] });
  const nets = [-1, 0, 1].map((offset) => getNetCashflow(view, TODAY + offset));
  expect(nets).toEqual([undefined, -200_00, 0]);
});
