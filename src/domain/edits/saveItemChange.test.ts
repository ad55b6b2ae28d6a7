import { buildItemChange } from '../../../test/builders';
import { upsertChange } from './saveItemChange';

const buildAmountChange = (fields) =>
  buildItemChange({ type: 'amount', amount: '5.00', ...fields });

test('a change replaces the one with its id', () => {
  const edited = buildItemChange({ from: '2027-03-01' });
  expect(upsertChange([buildItemChange()], edited)).toEqual([edited]);
});

test('a change replaces a tied one that it covers', () => {
  const added = buildAmountChange({ id: 'a' });
  expect(upsertChange([buildAmountChange({ id: 'z', until: '2027-03-01' })], added)).toEqual([
    added,
  ]);
});

test('a change outranks a tied one that lasts longer', () => {
  const imported = buildAmountChange({ id: 'z' });
  const added = buildAmountChange({ id: 'a', until: '2027-02-01' });
  expect(upsertChange([imported], added)).toEqual([imported, { ...added, id: 'z-a' }]);
});

test("a scenario's change leaves the baseline's change of the same day", () => {
  const baseline = buildAmountChange({ id: 'z' });
  const added = buildAmountChange({ id: 'a', scenarioId: 'scenario' });
  expect(upsertChange([baseline], added)).toEqual([baseline, added]);
});
