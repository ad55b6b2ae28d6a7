import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { TODAY_ISO } from '../../test/builders';
import { buildAccountRow, buildCsv, buildItemRow, readFixture } from '../../test/support/csv';
import { replayFile } from './replayFile';

const directory = mkdtempSync(join(tmpdir(), 'replay-'));
afterAll(() => rmSync(directory, { recursive: true }));

function replayContent(content, ...args) {
  writeFileSync(join(directory, 'plan.csv'), content);
  return replayFile(['plan.csv', '--today', TODAY_ISO, ...args], directory);
}

it.each([
  ['renter', 'baseline'],
  ['freelancer', 'baseline'],
  ['family', 'baseline'],
  ['family', 'job'],
  ['family', 'kitchen'],
])('matches the reference figures of the %s under %s', (household, scenario) => {
  const args = scenario === 'baseline' ? [] : ['--scenario', scenario];
  const { stdout } = replayContent(readFixture(`cases/${household}.csv`), ...args);
  const expected = JSON.parse(readFixture(`cases/${household}.expected.json`));
  expect(JSON.parse(stdout)).toMatchObject(expected[scenario]);
});

it('prints each series from its own start through five years from today', () => {
  const { stdout } = replayContent(buildCsv([buildAccountRow({ balanceDate: '2032-01-06' })]));
  const { combined, account } = JSON.parse(stdout).balances;
  expect(Object.keys(combined)).toHaveLength(1827);
  expect(Object.keys(account)).toEqual(['2032-01-06', '2032-01-07']);
});

it('sorts ids as text', () => {
  const rows = ['b', '__proto__', '9', '10'].map((id) => buildAccountRow({ id }));
  const keys = replayContent(buildCsv(rows)).stdout.match(/\w+(?=":{"2027)/g);
  expect(keys).toEqual(['combined', '10', '9', '__proto__', 'b']);
});

it('leaves out archived accounts and budgets that have not started', () => {
  const budget = { record: 'budget', id: 'b', name: 'Food', accountId: 'account', amount: '9' };
  const rows = [
    buildAccountRow({ archived: 'true' }),
    { ...budget, period: 'week', start: '2027-01-08' },
  ];
  const { balances, budgets } = JSON.parse(replayContent(buildCsv(rows)).stdout);
  expect([Object.keys(balances), budgets]).toEqual([['combined'], {}]);
});

it('prints an export that replays to itself', () => {
  const { stdout } = replayContent(readFixture('cases/family.csv'), '--export');
  expect(stdout).toContain('\r\naccount,joint,Joint checking,current,4820.55,2027-01-07,');
  expect(replayContent(stdout, '--export')).toEqual({ exitCode: 0, stdout, stderr: '' });
});

it('takes the answer to a question as an option', () => {
  const content = buildCsv([buildAccountRow({ balanceDate: '03/04/2027' })]);
  const { stdout } = replayContent(content, '--export', '--day-order', 'monthFirst');
  expect(stdout).toContain('2027-03-04');
});

it('names unknown columns without failing', () => {
  expect(replayContent(buildCsv([buildAccountRow({ Bank: 'Ours' })]))).toMatchObject({
    exitCode: 0,
    stderr: 'Columns that Tideline does not use are ignored: Bank\n',
  });
});

it.each([
  [
    'Line 3, column low, “300”: Low cannot be more than the expected amount',
    [buildCsv([buildAccountRow(), buildItemRow({ low: '300' })])],
  ],
  [
    'Does the day or the month come first?',
    [buildCsv([buildAccountRow({ balanceDate: '03/04/2027' })])],
  ],
  ['Save the file as CSV UTF-8', [Buffer.from(readFixture('cases/renter.csv'), 'latin1')]],
  ['Unknown scenario: moon', [readFixture('cases/family.csv'), '--scenario', 'moon']],
  ['too large', [buildCsv([buildAccountRow({ balance: '-1000000', overdraftApr: '2000' })])]],
  ['Invalid --today: soon', ['', '--today', 'soon']],
  ['Usage:', ['', '--verbose']],
])('fails with "%s"', (message, args) => {
  const expected = { exitCode: 1, stdout: '', stderr: expect.stringContaining(message) };
  expect(replayContent(...args)).toEqual(expected);
});
