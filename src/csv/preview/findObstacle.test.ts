import { buildPlan } from '../../../test/builders';
import { buildAccountRow, buildCsv, previewCsv } from '../../../test/support/csv';
import { findObstacle } from './findObstacle';

it.each([
  ['only bad rows', 'replace', 'noUsableRows', buildAccountRow({ balance: 'lots' })],
  ['the same plan', 'replace', 'noChanges', buildAccountRow()],
  ['a changed record', 'merge', undefined, buildAccountRow({ name: 'Joint' })],
  [
    'a changed setting',
    'merge',
    undefined,
    { record: 'settings', formatVersion: '1', currency: '$' },
  ],
])('a file with %s, on %s, has the obstacle %s', (_, mode, expected, row) => {
  expect(findObstacle(previewCsv(buildCsv([row]), { plan: buildPlan(), mode }))).toBe(expected);
});
