import { buildPlan } from '../builders';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.launch({ plan: buildPlan() });
  await app.openAccounts();
  await app.pressButton('Add account');
  await app.fillFields({ Name: 'Wallet' });
});

for (const [typedText, expectedAmount] of [
  ['12', '£12.00'],
  ['£1,234.50', '£1,234.50'],
  ['12,50', '£12.50'],
]) {
  test(`an amount typed as ${typedText} is saved as ${expectedAmount}`, async ({ app }) => {
    await app.fillFields({ Balance: typedText });
    await app.pressButton('Save');
    await expect(app.getRow(/^Wallet/)).toContainText(expectedAmount);
  });
}

test('a balance can be made negative without a minus key', async ({ app }) => {
  await app.fillFields({ Balance: '200' });
  await app.pressButton('Switch between plus and minus');
  await app.pressButton('Save');
  await expect(app.getRow(/^Wallet/)).toContainText('−£200.00');
});

test('invalid text stays in its field, with an error until it is corrected', async ({ app }) => {
  await app.fillFields({ Balance: '1o0' });
  await app.pressButton('Save');
  await expect(app.getByRole('alert')).toHaveText('This is not a number');
  await expect(app.getField('Balance')).toHaveValue('1o0');
  await app.fillFields({ Balance: '100' });
  await expect(app.getByRole('alert')).toHaveCount(0);
});

test('an error in a folded field unfolds its card', async ({ app }) => {
  await app.pressButton(/^More options/);
  await app.fillFields({ Balance: '1', 'Overdraft limit': '1.2345' });
  await app.pressButton(/^More options/);
  await app.pressButton('Save');
  await expect(app.getByRole('alert')).toHaveText('Use no more than two decimal places');
});

test('the date mask inserts separators between typed digits', async ({ app }) => {
  await app.getField('As of').clear();
  await app.getField('As of').pressSequentially('31032027');
  await expect(app.getField('As of')).toHaveValue('31/03/2027');
});

test('a date can be picked from a calendar', async ({ app }) => {
  await app.pressButton('Pick from a calendar: As of');
  await app.selectOption(/20 January 2027/);
  await expect(app.getField('As of')).toHaveValue('20/01/2027');
});

test('declining to discard unsaved edits keeps them', async ({ app }) => {
  await app.pressButton('Back');
  await app.pressButton('Keep editing');
  await expect(app.getField('Name')).toHaveValue('Wallet');
});

test('discarding unsaved edits leaves the editor without saving', async ({ app }) => {
  await app.pressButton('Back');
  await app.pressButton('Discard');
  await expect(app.getByRole('heading', 'Accounts')).toBeVisible();
  await expect(app.getRow(/^Wallet/)).toHaveCount(0);
});
