import { buildAccount } from '../../../test/builders';
import { projectView } from '../../../test/support/figures';
import { t } from '../../../test/support/translator';
import { getCallouts } from '../../engine/views/callouts';
import { buildChartData } from './forecastChart';

function buildAccountChart(fields) {
  const view = projectView({ accounts: [buildAccount(fields)] }, { accountId: 'account' });
  return buildChartData(t, {
    view,
    horizon: '3M',
    lowPoint: getCallouts(view, '3M').lowest.expected,
  });
}

test('an overdraft limit and a target are reference lines', () => {
  expect(
    buildAccountChart({ overdraftLimit: '300.00', target: '2000.00' }).referenceLines,
  ).toMatchObject([
    { label: 'Overdraft limit', value: -300_00 },
    { label: 'Target', value: 2000_00 },
  ]);
});

test('a limit of zero adds no line to the zero line', () => {
  expect(buildAccountChart({ overdraftLimit: '0.00' }).referenceLines).toEqual([]);
});

test.each([
  [{ overdraftLimit: '300.00' }, -300_00],
  [{}, 0],
  [{ type: 'credit' }, undefined],
])('the line of an account with %j is red below %s', (fields, expectedThreshold) => {
  expect(buildAccountChart(fields).dangerThreshold).toBe(expectedThreshold);
});
